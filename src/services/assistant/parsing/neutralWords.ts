import {createWordSet} from './words';

/**
 * Words that cannot change which figure a question asks for. Any other word must be a cue, a
 * period or a name, so that a qualifier that is not understood is never dropped.
 */
export const NEUTRAL_WORDS = createWordSet(`
  - a an the my our your their its his her this these some any all every each both whole entire
  i we me us you u he she myself ourselves mine ours anyone anybody someone somebody everyone everybody
  people anything something everything stuff one ones there here
  am is are was were be been being do does did done doing have has had having get gets got gotten getting
  can could would may might shall go goes went gone going come comes came take takes took taken put
  what which how much whether if as so but also too yet still already again ever even well
  about across at by during for from in into of off on onto out over per through throughout to toward
  towards with within via around among amongst re regarding back
  please pls plz thanks thx ta cheers hi hiya hello hey ok okay right yes yeah oh um hmm sorry mate kindly
  assistant ledgerwren question quick quickly simple simply brief briefly short little
  tell show give list display find fetch see view look looks looked looking check checking know let lets
  want wanted wants need needed like love wonder wondering wondered curious interested ask asking
  say says remind remember recall confirm provide calculate compute sum tally run ran running work
  think idea trying try able possible understand spot notice noticed flag identify highlight name names
  total totals totalled totaled totalling altogether overall combined together grand full complete
  amount amounts figure figures number numbers value values size worth level position status situation
  report reports result results stats info information data record records recorded logged booked ledger
  money pounds quid dollars bucks euros finances financial financially
  business company firm trade trading operating general related wise net gross
  roughly approximately approx exactly exact precisely actual actually really basically generally
  currently current now presently nowadays far lot such very
  account accounts bank side line period terms way rate
  manage managed end ended use used using incur incurred happen happened happening stand standing
  issue issued raise raised sent send visited shopped shopping left remaining remain remains
  hold holding held closing final new due good bad high low turn turned aware worry attention
`);

/** The neutral words that can follow "on", "at" and the like without naming what was bought. */
export const GENERIC_OBJECTS = createWordSet(`
  me us you everything anything something stuff total business company money what which how in on for at
  from during over so overall altogether please now currently right exactly roughly this these whole
  entire period account accounts bank figure figures number amount report each every out if to thanks
  and again generally do did is was i we records people everyone anyone of - net gross
`);

export const DETERMINERS = createWordSet('a an the my our all any some new');
