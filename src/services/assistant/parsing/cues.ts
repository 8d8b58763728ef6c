// The phrases that carry meaning, in the notation of `indexPhrases`. The longest phrase wins, and a
// phrase that several lists contain gives all their cues.
import {indexPhrases} from './words';

const TAX = '(vat|tax|gst|hst|sales tax)';
const MOST_PAID = 'most (i|we) (|have) (|ever) (paid|spent)';
const PERIOD_UNIT = '(a|per|each|every|an average|a typical|a normal)';

/** Cues that say what is measured, or that any kind of question can have. */
const MEASURE_PHRASES = {
  spending: `spending(|s), things (i|we) spend, expense(|s), expensed, exp, (chuck|chucked|throw|threw|thrown) at, cost(|s|ing), outgoing(|s), expenditure(|s), overhead(|s), outlay(|s),
    outflow(|s), (money|cash) out, (go|goes|went|gone|going|come|comes|came|coming) out (|the door), (pay|paid|paying) out, set (me|us) back,
    (shell|shelled|shelling|fork|forked|forking|lay|laid|splash|splashed|dish|dished) out, (cough|coughed) up, blow(|n|ing), blew,
    (burn|burned|burnt|burning) (|through), splurge(|d), expensive, priciest, costliest, dearest, cheapest, cheaper, dearer, pricier, damage,
    money (go|goes|going|went|gone), (went|go|goes|gone) (on|towards), (left|leave|leaving) (the|my|our) (business|account|bank), (charge|charged|charging|bill|billed|invoice|invoiced) (me|us),
    (receive|received|get|gets|got|had|take|takes|took|taken|earn|earned|make|made) (from|off|out of) (me|us), (from|off) (me|us),
    (i|we) (was|were|been|have been|get|got) (charged|billed|invoiced), (was|were|am|are) (i|we) (|being) (charged|billed|invoiced), main (expenses|outgoings),
    debit(|s|ed), (eat|eats|eating|ate) (|up), burn rate, (rack|racked|run|ran) up, (get|got|gone|went|go) through, repay, repaid, so expensive, (sink|sunk|sank|pour|poured|plough|ploughed) (|money) into, (cost|costs|costing) (|me|us) to (keep|run), (lose|lost) (to|on|in), wast(e|ed|ing), part(|ed) with,
    invest(|ed) in, (put|puts) (towards|toward), (get|gets|got|getting) (most|the most|all) of (my|our) money, absorb(|s|ed), swallow(|s|ed), drain(|s|ed|ing), (getting|being) (billed|charged|invoiced), repayment(|s),
    overspen(d|t) on`,
  income: `income(|s), revenue(|s), turnover, takings, earn(|s|ed|t|ing|ings|er|ers), incoming(|s), inflow(|s), receipts, busiest, quietest, slowest,
    (come|comes|came|coming|bring|brings|brought|bringing|take|took|taken|taking|pull|pulled|rake|raked|get|got) in, (come|comes|came|coming|flow|flowed|brought) into,
    (bring|brings|brought|bringing), receive(|d|s), receiving, (turn|turned) over, (pay|pays|paid|paying|sent|given|gave) (|to) (me|us),
    (i|we) (get|got|been|was|were|have been) paid, (was|were) (i|we) paid, paid (into|in to), deposit(|s|ed), banked, grossed, (i|we) gross, busier, quieter, generate(|d|s),
    (spend|spends|spent) with (me|us), top line, sell, sold, selling, sale(|s), (i|we) (take|took|taken|have taken), borrow(|ed), (get|got|had) from, landed, intake, proceeds, gains, (money|cash) (earned|taken), (i|we) (|have) (got|get) in,
    payout(|s), (pay|pays|paid|paying) out to (me|us), (come|comes|came|coming) (|in) through the (door|doors|till), (i|we) (|have) (rung|rang|ring) up,
    (i|we) (|have) (put|pay|paid) (in|into) (the|my|our) (bank|account), (went|gone|go|goes) (in|into) (the|my|our) (bank|account), (money|cash) (hit|reached|entered) (the|my|our) (bank|account), credited, record sales month,
    did (i|we) bank`,
  sales: 'sale(|s), sell, sold, selling',
  profit: `profit(|s|able|ability), net (income|earnings|result), bottom line, loss(|es), lose, lost, losing, surplus, deficit, in the (black|red),
    (break|broke|breaking|broken) even, left over, leftover, clear(|ed), keep, kept, netted, (i|we) net, (come|came) out ahead, (|profit|net) margin(|s),
    (|left|left over|left with) after (|all) (|my|the|our) (expenses|costs|spending|outgoings|bills|everything), pocket(|ed), take home (profit|pay),
    (once|after|when) (|all) (|my|the|our) (costs|expenses|bills) (are|were|have been) (taken off|taken out|paid|deducted|covered), net of (costs|expenses), how far ahead,
    (cover|covered|covering) (|all) (my|our|the) (costs|expenses|overheads|outgoings),
    (my|our) (take|earnings|income|revenue|takings) after (|all) (expenses|costs), (made|make|earn|earned) after (|all) (expenses|costs),
    what (kind|sort) of (profit|loss)`,
  /** Money that moves from whoever is the subject of the verb. */
  pay: `pay(|s|ing), paid, payment(|s), spend(|s), spent, buy(|s|ing), bought, purchase(|s|d), purchasing, gave, given, (i|we) give,
    (hand|handed) over, (went|gone|go|goes) to, drop(|ped) (on|at), order(|ed|s), ${MOST_PAID}`,
  /** Money that moves to whoever is the subject of the verb. */
  charge: 'charge(|s|d), charging, bill(|s|ed), billing(|s)',
  invoice: 'invoice(|s|d), invoicing, per invoice',
  /** Means income only when nothing else says what is measured: "the most money in May". */
  moneyIn: '(money|cash) in',
  /** Asks for the amount that moved, which includes tax. */
  bankAmount: 'pay(|s), paid, payment(|s), (pay|pays|paid) (|to) (me|us), receive(|d)',
  /** Asks for a balance only when nothing else says what is measured. */
  holding:
    'how much (|money) (do i have|do we have|have i got|have we got), how much cash, (|all) (my|our) accounts, all accounts, (have|got) any money',
  /** Asks about unpaid invoices when it is said of a customer. */
  upToDate: 'up to date, caught up, all square',
  collect: 'collect(|s|ed|ing)',
  make: 'make(|s), made, making',
  entry: `transaction(|s), payment(|s), purchase(|s), expense(|s), deposit(|s), sale, charge(|s), bill(|s), invoice(|s), entry, entries, item(|s),
    (biggest|largest|smallest|last|latest) (check|cheque), thing(|s), order(|s), outgoing, outlay, debit(|s), single, individual, one off, in one go, at once, (largest|biggest|highest|smallest|lowest) (amount|amounts|sum|sums), times, visit(|s), trip(|s), ride(|s), journey(|s), lines, job(|s), recent (transactions|payments|purchases|deposits),
    per (transaction|payment|visit|trip|invoice|purchase|order|sale), ${MOST_PAID},
    final (payment|purchase|transaction|bill|charge),
    (each|every|per) time, at a time`,
  gross: `(including|incl|inc|with|inclusive of|plus|gross of) ${TAX}, ${TAX} (included|inclusive)`,
  net: `(excluding|excl|exc|ex|without|before|net of|exclusive of|not including|not counting|pre) ${TAX}, pretax, before (income|corporation) tax,
    (less|minus|after) (vat|gst|hst)`,
  accrual: 'accrual(|s) (|basis|accounting), accrued',
  cashBasis: 'cash (basis|accounting)',
  exclude: `exclud(e|es|ing), except (|for), (apart|aside) from, other than, without, besides, not (including|counting), (leave|leaving) out,
    ignor(e|ing), but (|not), excl`,
  and: 'and, plus, or, as well as, along with, together with',
  minus:
    'minus, less (|the|my|our) (expenses|costs|spending), take away, cover(|ed|s), exceed(|ed|s)',
  continuation: '(what|how) about, same (|thing|again) for, just, only, instead, same',
  /** May refer to the previous answer. */
  pronoun: 'that, those, it, them, they, he, she, her',
  vat: `vat, (vat|gst) (bill|return), gst, hst, sales tax, value added tax, (input|output) (vat|tax),
    vat (have|did) (i|we) (add|added) (to|on)`,
  input: 'input (vat|tax), reclaim(|ed|able), (claim|claimed|get) back, recover(|able)',
  output: `output (vat|tax),
    (vat|tax) (have|did) (i|we) (add|added) (to|on)`,
  subscription: 'subscription(|s), subs',
};

/** Cues that change the kind of answer. An intent applies only when it accounts for all of them. */
const SHAPE_PHRASES = {
  most: `most, ${MOST_PAID}, (biggest|largest) (check|cheque), top, biggest, largest, highest, main(|ly), best, greatest, leading, major, priciest, costliest, dearest, busiest, peak, strongest,
    heaviest, maximum, max, bulk, mostly, rank(|ed|ing), number one, most valuable, (largest|biggest|highest) (amount|amounts|sum|sums), (get|gets|got|getting) (most|the most|all) of (my|our) money, main (expenses|outgoings), large, big, (eat|eats|eating|ate) (|up),
    (highest|biggest|largest|most) to (lowest|smallest|least), high to low, descending, (in order of|by) (size|amount|value), record (month|sales month)`,
  least: `least, smallest, smallest (check|cheque), lowest, worst, cheapest, quietest, slowest, weakest, minimum, (smallest|lowest) (amount|sum),
    (lowest|smallest|least) to (highest|biggest|largest|most), low to high, ascending, (low|leanest|poorest) month`,
  remaining: 'left, remaining, remains',
  oldest: 'oldest, longest',
  categoryGroup: `categor(y|ies), area(|s), (type|types|kind|kinds|sort) of, head(|ing|ings), source(|s), stream(|s), things (i|we) spend, main (expenses|outgoings),
    (by|per|each|every) (category|type)`,
  payeeGroup: `supplier(|s), merchant(|s), vendor(|s), payee(|s), shop(|s), store(|s), retailer(|s), (which|what) company, companies, places, businesses,
    (by|per|each|every) (supplier|merchant|vendor|payee)`,
  customerGroup:
    'customer(|s), client(|s), payer(|s), buyer(|s), (by|per|each|every) (customer|client)',
  who: 'who, whom, whose',
  where: 'where',
  byMonth: `(by|which|what) month(|s), month (by|to) month, month, months, over time, trend(|s|ing), chart, graph, plot, (for|in) each month, each of,
    (record|low|leanest|poorest) month, record sales month, month (for|after) month,
    month (on|over) month`,
  average: `average(|s|d), averaging, avg, mean, typical(|ly), usual(|ly), normal(|ly), tend to, per (transaction|payment|visit|trip|invoice|purchase|order|sale), (an average|a typical|a normal) (day|week|month|quarter|year), burn rate,
    (each|every|per) time, at a time`,
  perDay: `${PERIOD_UNIT} day, daily`,
  perWeek: `${PERIOD_UNIT} week, weekly`,
  perMonth: `${PERIOD_UNIT} month, on a monthly basis, monthly`,
  perQuarter: `${PERIOD_UNIT} quarter, quarterly`,
  perYear: `${PERIOD_UNIT} year, yearly, annual(|ly), per annum`,
  count: 'how many, how often, number of, count',
  latest: `last, (last|latest) (check|cheque), last time, latest, most recent(|ly), newest, recent (transactions|payments|purchases|deposits),
    final (payment|purchase|transaction|bill|charge)`,
  /** No period, so it fits only the answers that choose one themselves. */
  recently: 'recent(|ly), lately',
  when: 'when',
  compare: `compar(e|es|ed|ing|ison), vs, v, versus, against, than, difference, gap, (differ|differs|different) (from|to|than), (stack|stacks|stacked) up, side by side, relative to,
    (up|down) (on|from), (than|vs|versus|to|with|against) last,    (month|year) (on|over) (month|year), yoy`,
  yearOnYear: 'year (on|over) year, yoy',
  movement: `differ(|s|ent), busier, quieter, tank(|ed), plummet(|ed), soar(|ed), skyrocket(|ed), balloon(|ed), more, less, higher, lower, bigger, smaller, better, worse, cheaper, dearer, pricier, (go|goes|gone|going|went) (up|down), up or down, (raised|raise|hiked|upped) (its|their|the) price(|s),
    (up|down) (on|from), increas(e|es|ed|ing), decreas(e|es|ed|ing), ris(e|es|en|ing), rose, fall(|s|en|ing), fell, drop(|s|ped|ping), jump(|s|ed),
    dip(|s|ped), spik(e|es|ed), surge(|d), grow(|s|n|ing|th), grew, shr(ink|ank|unk), declin(e|ed|ing), chang(e|es|ed|ing), improv(ed|ement), climb(|ed|ing),
    (shot|shoot|crept|creep|creeping) up, hike(|s|d), so (high|low|much|expensive|bad|good|big), slump(|ed),
    improv(e|es|ing), worsen(|ed), slip(|ped), slid(|e), shrunk, shrinking, reduced, doubled, halved, pick(|ed) up, slow(|ed) down, fluctuat(e|ed), var(y|ied), shift(|ed)`,
  /** Often part of a verb, as in "break it down". */
  upOrDown: 'up, down',
  why: `why, how come, caus(e|es|ed|ing), dr(ove|ive|ives|iving|iven|iver|ivers), reason(|s), what happened (to|with), what (|has) changed,
    (accounts|accounted) for, explains, responsible for, pushed, what made,
    (led|lead|leads|leading) to, contribut(ed|ing) to, (is|was) to blame for`,
  recurring: `recurring, recur(|s), reoccurring, regular(|ly|s), on a (regular|recurring) basis, repeat(|s|ed|ing), subscription(|s), subs, subscribed, direct debit(|s), standing order(|s), ongoing, membership(|s), (fixed|standing) (costs|charges|payments|expenses), auto (renew|renewing|renewals), automatic payments, (|on) (autopay|auto pay), keep(|s) (charging|billing) (me|us),
    automatic(|ally), on repeat, month in month out,
    fixed (monthly|regular) (costs|charges|payments|expenses|outgoings|bills), fixed (outgoings|bills|overheads)`,
  price: 'price(|s), pricing, (raised|raise|hiked|upped) (its|their|the) price(|s)',
  unusual: `unusual(|ly), (|i should|we should) (keep an eye on|look into|watch out for), odd(|ities), strange, weird, suspicious, unexpected(|ly), abnormal(|ly), anomal(y|ies|ous), outlier(|s), surpris(e|es|ing), irregular(|ities),
    out of (the ordinary|the norm|line|place|character), (stand|stands|stood|stick|sticks|jump|jumps) out, (look|looks|seem|seems) (off|wrong|funny), fishy, dodgy, atypical, red flags, spikes, (|i should|we should) (be worried|be concerned|worry) about, (worrying|alarming|concerning|peculiar|uncommon|exceptional|erratic), not normal, than (usual|normal),
    (does|do|did) not (look|seem) (right|normal), amiss, unexplained, bizarre, questionable, (look|looks|seem|seems) (high|excessive)`,
  summary: `summar(y|ise|ize|ised), overview, recap, rundown, run down, snapshot, roundup, round up, review, highlights, sum up, (big|overall) picture, at a glance, lowdown,
    how (am i|are we|is business|is the business|is my business|are things) (doing|going|looking|getting on), how did (i|we|business|the business|things) (do|go|get on),
    perform(|ed|ing|ance), pl, pnl, p and l, profit and loss, (key|headline) (figures|numbers), headlines, in and out, ins and outs, (bring|catch|fill) me (up|in), digest, health, what (happened|went on), (going|getting) on, far(e|ed|ing), verdict, wrap up, (do|doing|did) (well|ok|okay|badly), state of (play|the books), how (was|is) (business|trade),
    money in (and|vs|versus) (|money) out,
    in a nutshell, in (brief|short|numbers), synopsis, scorecard, report card,
    (|year|month|quarter) in review`,
  breakdown: `breakdown, (break|broken|breaking) (|it|that|this|them) down, break, itemi(se|ze|sed|zed), split, explain, (make|makes|made|making) up, makeup, consist(|s|ed), composed, composition,
    comprise(|s|d), (included|includes), (go|goes|went) into, calculated, worked out, arrive(|d) at, detail(|s|ed), (come|comes|came|coming) from, made of, (walk|talk|take) me through, (is|was|lies) behind the, distribut(ed|ion), divided, allocated, components,
    (by|per|each|every) (category|type|supplier|merchant|vendor|payee|customer|client),
    (detail|details|numbers|figures|transactions) behind,
    (drill|dig|dive|delve|zoom) (|down) (into|in on), unpack, dissect,
    (is|was|lies) behind (my|our)`,
  balance: `balance(|s), (|where) (do|did) (i|we) stand (cash|money) wise, at (|the) bank, in (|the|my|our) (checking|current account), (is|does) (the|my|our) (bank|account) look(|ing), in (the|my|our) (bank|account|accounts|bank account|bank accounts), (cash|money|funds) (do|have|did) (i|we) (have|got), cash, funds,
    on hand, available, to (play|work) with, in the (kitty|pot|coffers), liquidity, solvent, overdrawn, overdraft, sitting, (is|was) left in,
    (money|cash) (is there|is|do i have|do we have|have i got|have we got) in (the|my|our) (business|company),
    where is (my|our|the) (|bank) (account|balance) at, where is (my|our|the) balance,
    (|i|we) (|have) got in (the|my|our) (bank|account|accounts|bank account|business account|kitty|pot)`,
  owed: `owe(|s|d), open balance(|s), ar, owing, outstanding, unpaid, receivable(|s), accounts receivable, debtor(|s), aged, ageing, aging, unsettled, uncollected, open invoice(|s),
    (not|never) (|yet|been|yet been) (paid|settled) (|me|us), (yet|still|left|needs|need|has|have) to (pay|be paid|come in|collect|settle) (|me|us),
    (waiting|wait) (|on|for) (|to be paid|payment), awaiting (|payment), (|i need to|we need to|should i|should we|should i be) chas(e|ing) (|up), (|all) paid up, settled (|up), pending, (expecting|expect) (from|to receive|to be paid), (money|cash) (|still) to come, in debt to (me|us), (tied|locked) up, due (|in), still open,
    (outstanding|customer|unpaid|overdue) debts, (|not) (paid|settled|cleared) (their|his|her|its) (invoice|invoices|bill|bills|account) (|yet),
    (not|never) (|yet) (settled|paid|squared) up,
    (yet|still|left) to be (collected|received|settled), (yet|still|left) to receive,
    (i|we) should (chase|be chasing) (|up),
    (|still) need to (get|be) paid (|by), (|still) need to (collect|receive),
    not (|i|we) been paid by`,
  due: 'due (|in)',
  payable:
    '(i|we) (|still|currently) owe, payable, creditor(|s), liability, (i|we) (|need|have) to pay, (owed|due) to (hmrc|the taxman), (i|we) owe (|to) (hmrc|the taxman), (unpaid|outstanding|overdue) bills, (vat|gst|tax) bill',
  late: `late, dragging (their|his|her|its) (feet|heels), (|i need to|we need to|should i|should we|should i be) chas(e|ing) (|up), overdue, past due, past (the|their|its) due date(|s), behind, (|in) arrears, delinquent, slow payer(|s), slow (to pay|at paying|paying), (paying|pay|paid) on time, (gone|run) past (|their|the) due (|date), days late, missed (a|the|their) (|payment) (due date|deadline), missed (|a) payment(|s), past (the|their) deadline, not paid on time,
    overdue debts, should have (|been) paid (|by now|already), (was|were) (supposed|meant) to (be paid|pay) (|by now),
    (i|we) should (chase|be chasing) (|up)`,
  tax: `${TAX}, taxes, (vat|gst|tax) bill, (vat|gst) return, value added tax, (input|output) (vat|tax),
    (vat|tax) (have|did) (i|we) (add|added) (to|on)`,
  share:
    'percent(|age), per cent, %, share, proportion, fraction, portion, (|profit|net) margin(|s)',
};

/** Cues that end the parse with a fixed reply. */
const REFUSAL_PHRASES = {
  advice: `should, ought, advi(ce|se|sable), recommend(|ed|ation|ations), suggest(|ion|ions), deduct(|ible|ion|ions), allowable, claimable, write (|it) off,
    (can|could|may) (i|we) (claim|expense|put|afford|save|cut|reduce|avoid|take|charge|pay|spend|sue), afford, legal(|ly) to, legally, illegal, worth it, good idea, wise to,
    how (can|do|could) (i|we) (reduce|lower|cut|save|avoid|improve|increase|grow|file|make|get|pay), (need|have) to (register|file|declare|charge|make|earn|sell), (do|did) (i|we) need to spend, register(|ed),
    set aside, put aside, taxable, tips, best way, too (much|high|low), enough, threshold, loophole(|s), (do|would|will) (i|we) (need|have to), (vat|tax|gst) (rate|rates|rules|relief|allowance), worth (buying|getting|going|paying|hiring|it),
    what (can|could) (i|we) do, way(|s) to, how to, allowed, supposed to, required to, obliged, compliant, (is|are) (it|they|that) (ok|okay|normal|reasonable), overpaying, overspending, better (to|off),
    (minimum|living) wage`,
  forecast: `forecast(|s|ed), predict(|ion|ed), project(ed|ion|ions), will, next (week|month|quarter|year), tomorrow, future, expect(|ed), budget(|s|ed), going to (make|spend|earn|be), on track`,
  edit: `delete, remove, edit, undo, void, cancel, rename, merge, recategori(se|ze), categori(se|ze), create, add (a|an|new), record (a|an), log (a|an), mark,
    change (the|my|all|this|that), update (the|my), move, set up, send (a|an|the), email, remind (them|him|her), export, import, erase, wipe, raise (a|an)`,
  help: `help, what can (you do|i ask|you answer), who are you, how do you work, how does this work, examples, how are you,
    what (is|are) (a|an), mean(s|ing), definition, define, how (do|can) (i|we) (add|use|scan|enter|see|find)`,
  unsupported: `(after|post) (|income|corporation) tax, gross (profit|margin), cash flow, cashflow, balance sheet, net worth, refund(|s|ed), on bills, on charges,
    (in|by|with|using) cash, median, at least, for each (day|week|quarter|year), (money|got|paid|pay) back, left (on|to repay|of), (pay|pays|paid) late,
    how much (is|does|would) (a|an), how many (customers|clients|people), (second|third|next) (biggest|largest|highest|most|best), runway,
    debt(|s), bad (debt|debts|invoices|payers)`,
};

export type ShapeCue = keyof typeof SHAPE_PHRASES;
export type RefusalCue = keyof typeof REFUSAL_PHRASES;
export type Cue = keyof typeof MEASURE_PHRASES | ShapeCue | RefusalCue | 'neutral';

export const SHAPE_CUES = Object.keys(SHAPE_PHRASES) as ShapeCue[];

/** Phrases without meaning that contain a word with one. */
const NEUTRAL_PHRASES = `(add|adds|added|adding|tot|total|pull|bring|look|tally|end|ended) up, (add|added) together, add (it|them|it all|everything) up, (work|figure|find) out, help me, as a whole,
  (right|just) now, at the (moment|mo|minute), at present, as (of|at) now, as (it|things) (stands|stand), so far, to date, up to now, until now, all (in|told|in all), in all,
  (come|comes|came|amount|amounts|amounted) to, quick (one|q|question), (lost|losing|not keeping|not been keeping) track (|of), did (i|we) (send|book),
  (sorting|doing|going through) (|out) (my|the|our) (receipts|taxes|books|accounts) (|out), good (morning|afternoon|evening), thank you, let me know, just (wondering|curious|checking|want|need),
  (my|the|our) books, the course of, (run|running) the business, running total, for (me|us), business account(|s), bank account(|s), more or less how much, (the|my|our) company,
  (tell|show) me more, a bit, no worries, by the way, out of (interest|curiosity), at all, time (period|frame),
  how (big|large|high|heavy|steep), (adds|add|added) up to, as (of|at) today, (can|could) you help, (i|we) (|really|just) need (|to), need to (know|see), keep(|ing) track, on the road,
  for (a|my|the|our) (tax return|taxes|accountant|cpa|records|bookkeeper|self assessment|mortgage application|loan application|schedule c),
  for tax (purposes|time|season), (my|the|our) (accountant|bookkeeper|cpa|wife|husband|partner) (wants|needs|asked|is asking), any (idea|chance|clue),
  ball park, off the top, if you (can|could), (do|would) you mind, (crunch|run) the numbers, in (round|rough) (numbers|figures), (sum|grand) total, all together, and (all|everything),
  (worked|works) out (at|to), to hand, on (file|record), (filed|listed|logged|recorded|booked|categorised|categorized) (as|under), the whole lot, (i|we) should (know|be aware) (|about|of), thus far, (fall|falls|fell) (under|into), (wind|wound) up,
  a (sec|second|minute), real quick, for the record, (first|one more) (question|thing), give or take, or so, if (any|anything),
  (hang|hold) on, wait a (sec|second|minute), before i forget, while (you|we) are at it, (|no) i meant, never mind, (sorry|apologies) if this is (obvious|silly|a silly question), the deal with, excuse me, one (more|last|other) thing,
  (worried|concerned|nervous|confused) about, (sorry|apologies) for asking, if (it is|that is) (ok|okay|alright), if you do not mind, (thanks|thank you) in advance, moving on,
  next question, last question, on that note, speaking of, as a matter of (fact|interest), to be (honest|clear|sure), off hand, long story short,
  (can|do) not (remember|recall), not sure, no idea, double check, (head|mind) (round|around), keep (it|them) (short|simple|brief), when you (can|get a chance|have a moment),
    (did|have) (i|we) (place|placed), (i|we) placed,
    for (his|her|their) (work|services|time|help)`;

export const CUES_BY_PHRASE = indexPhrases<Cue>({
  ...MEASURE_PHRASES,
  ...SHAPE_PHRASES,
  ...REFUSAL_PHRASES,
  neutral: NEUTRAL_PHRASES,
});
