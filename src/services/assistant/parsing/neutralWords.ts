import {createWordSet} from './words';

/**
 * Words that cannot change which figure a question asks for. Any other word must be a cue, a
 * period or a name, so that a qualifier that is not understood is never dropped.
 */
export const NEUTRAL_WORDS = createWordSet(`
  - a an the my our your their its his her this these some any all every each both whole entire
  i we me us you u he she mine ours anyone anybody someone somebody everyone everybody
  people anything something everything stuff one ones there here
  am is are was were be been being do does did done doing have has had having get gets got gotten getting then
  can could would may might shall go goes went gone going come comes came take takes took taken put
  what which how much whether if as so also too yet still already again ever even well
  about across at by during for from in into of off on onto out over under through throughout to toward
  towards with within via between among amongst re regarding back
  please pls plz thanks thx ta cheers hi hiya hello hey ok okay right yes yeah oh um hmm sorry mate kindly
  assistant ledgerwren question quick quickly simple simply brief briefly short little
  tell show give list display find fetch see view look looks looked looking check checking know let lets
  want wanted wants like love wonder wondering wondered curious interested ask asking
  say says remind remember recall confirm provide calculate compute sum tally run ran running work
  think idea trying try able possible understand spot notice noticed flag identify highlight name names
  total totals totalled totaled totalling altogether overall combined together grand full complete
  amount amounts figure figures number numbers value values size worth level position status situation
  report reports result results stats info information data record records recorded logged booked ledger
  money finances owner financial financially
  business company firm trade trading operating general related wise net gross
  roughly approximately approx exactly exact precisely actual actually really basically generally
  currently current now presently nowadays far lot such very
  account accounts bank side line period terms way
  manage managed end ended use used using incur incurred happen happened happening stand standing
  issue issued raise raised sent send visited shopped shopping
  hold holding held closing final good bad high low turn turned aware worry attention
  ballpark rough estimate gist sense crunch dig grab pull tot reckon guess suppose anyway btw asap fast
  greetings appreciate grateful telling showing giving keeping cumulative aggregate accumulated
  sums lump spanning covering concerning relating attributed
  belongs belong associated linked marked classed classified labelled tagged filed counted according
  ultimately honestly seriously literally essentially effectively specifically
  particular particularly definitely alright sure maybe perhaps possibly likely
  whereabouts whatever thus hence therefore though although anyhow seem seems seemed appear
  appears appeared detect detected discover reveal outline describe state present update
  activity activities become became becoming
  entered shows shown listed lists gives told finding seeing seen knowing asked
  checked calculated calculating summed tallied works worked working handle handled involved
  involving runs sits sit sat lies reach reached hit achieve achieved amassed
  accumulate tracked track keen eager hoping hope tried wish unsure forget forgot
  bother trouble great cool nice fine awesome lovely brilliant rather quite fairly pretty bit
  various specific relevant key important notable significant
  answer updated live straight plain english
  yo howdy heya dear buddy pal folks lol ugh oops wow yikes huh eh erm er uh yep yup ah fyi tbh
  gimme lemme wanna gotta lookin doin goin ya ur thank ty tia need needs needed feel feels felt
  honest speaking frankly truly obviously apparently probably hopefully ideally urgently finally
  totally completely entirely collectively approximate somehow somewhere anywhere kinda sorta
  ton tons loads heaps lots fortune earth heck hell bloody damn flipping blooming
  verify clarify determine establish learn hear read print spit
  apologies dough dosh dumb silly stupid daft basic random another
  mind happy glad kind quickest accurate accurately proper properly
  precise true truth clearly certainly surely indeed merely purely officially eventually
  somewhat whichever wherever whenever anymore sorted arranged
  summarising adding counting tallying reviewing pulling fetching thinking guessing reminding remembering
  kindest regards madam sir pleased wonderful perfect excellent
  finish finished finishes conclude concluded wrapped grouped grouping organised organized presented
  displayed reported noted captured documented stated indicated
  indicate indicates represent represents represented reflect reflects reflected equal equals
  equalled equate equates equated amounting resulted resulting turning turns
  stood stands lie lay occur occurred occurs happens
  arise arose arisen experienced encountered faced sustained attained secured obtained
  managing manages succeeded proved proven proves considered consider considering regard
  believe assume imagine recollect mention mentioned illustrate demonstrate
  examine inspect analyse analyze assess evaluate measure measured quantify gauge locate
  retrieve lookup query enquire inquire investigate explore compile gather prepare produce outlined
  inform informed enlighten needing wanting desperate dying itching anxious
  devoted dedicated committed directed attributable pertaining respect relation connection
  successfully physically technically practically virtually realistically
  broadly loosely crudely naturally evidently presumably supposedly admittedly
  additionally furthermore moreover however nevertheless regardless nonetheless
  straightforward easy clearer handy helpful useful interesting noteworthy remarkable noticeable
  outright respective respectively said saying
  crop cropped pop popped tab tabs lowkey anyways meanwhile
`);

/** The neutral words that can follow "on", "at" and the like without naming what was bought. */
export const GENERIC_OBJECTS = createWordSet(`
  me us you everything anything something stuff total business company money what which how in on for at
  from during over so overall altogether please now currently right exactly roughly this these whole
  entire period account accounts figure figures number amount report each every out if to thanks
  and again generally do did is was i we records people everyone anyone of - net gross earth
  honestly actually really basically approximately then here
`);

/**
 * The neutral words that a misspelling may be corrected to. A corrected word is ignored, so a longer
 * list would lose real qualifiers: "mid" is one letter from "mind".
 */
export const CORRECTABLE_WORDS = createWordSet(`the what which how much have has did does was were
  been from with about during between this that please thanks show tell give list total totals amount
  amounts altogether overall money business company account figure figures number report currently
  current everything anything anyone could would there their still know want calculate and for you`);

/** Words before a name that leave its meaning whole. Capitalised, they may be part of another name. */
export const NAME_PREFIXES = createWordSet(`new work general assorted various misc miscellaneous
  sundry everyday routine ordinary external outside good old`);

/** Words after a name that leave its meaning whole. */
export const NAME_SUFFIXES = createWordSet(`ticket tickets service services contract contracts plan
  plans policy policies package packages booking bookings campaign campaigns usage work works product
  products top ups renewal renewals habit front department bucket pot section alone itself etc`);

export const DETERMINERS = createWordSet('a an the my our your their its his her all any some');

/** The everyday names of a currency. Those of another currency would ask for a conversion. */
export const CURRENCY_WORDS: Record<string, string[]> = {
  GBP: ['pounds', 'quid', 'sterling', '£'],
  EUR: ['euros', '€'],
  ...Object.fromEntries(
    ['USD', 'CAD', 'AUD', 'NZD'].map(code => [code, ['dollars', 'bucks', '$']]),
  ),
};
