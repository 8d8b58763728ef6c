import type {CategoryKey} from '../../setup/defaultCategories';
import {indexPhrases} from './words';

const OWNER_TAKES =
  '(take|took|taken|taking|draw|drew|drawn|drawing|pull|pulled|withdraw|withdrew|withdrawn)';

/** Everyday words for the default categories. A word under two categories makes the assistant ask. */
export const CATEGORY_KEYS_BY_SYNONYM = indexPhrases<CategoryKey>({
  otherIncome: '(misc|miscellaneous|sundry) income',
  stock: `stock, material(|s), (raw|building) materials, inventory, parts, goods, cost of (sales|goods|goods sold), cogs, merchandise, supplies,
    ingredients, materials and stock, stock (purchases|supplies),
    restock(|ing)`,
  contractors:
    'labo(r|ur), subcontract(or|ors|ing), sub contractor(|s), subbie(|s), freelance(|r|rs), contract (labour|labor|work), outsourcing',
  advertising:
    '(|online) (ads|adverts|advertising|marketing), ad, advert, advertisement(|s), promotion(|s), promo, publicity, advertising and marketing, marketing and advertising',
  bankFees: `(bank|banking|account|card|transaction|overdraft) (charge|charges|fee|fees), banking, fees,
    (|the|my|our) bank (charge|charged|charging) (|me|us) (|in fees)`,
  equipment:
    'tool(|s), kit, gear, machine(|s|ry), hardware, computer(|s), laptop(|s), camera(|s), tools and equipment',
  insurance: `(|insurance) premium(|s), (business|liability|public liability) insurance, insuring, insurance (cover|policy|policies)`,
  meals: `food, lunch(|es), dinner(|s), breakfast(|s), coffee(|s), restaurant(|s), eating out, dining (|out), meals out, snack(|s), takeaway(|s), subsistence,
    food and drink(|s), drinks, refreshments, (meals and|client|) (entertainment|entertaining),
    (staff|employee|team|client) (meals|lunch|lunches|dinners)`,
  office:
    'stationery, stationary, office (supplies|stationery|stuff), printing, printer ink, supplies',
  phone: `phone(|s), mobile(|s), (mobile|cell) phone(|s), telephone(|s), cellphone, internet, broadband, wifi, wi fi, telecom(|s), landline, communications,
    (phone|mobile) (contract|plan|and broadband), internet and phone`,
  postage: `postage, post, shipping, courier(|s), deliver(y|ies), stamps, parcel(|s), freight, mail(|ing), postal, shipping and postage, (post|postage) and (packing|packaging),
    (posting|sending|mailing|shipping) (parcels|packages|orders|letters), posting`,
  professionalFees: `accountan(t|ts|cy), accounting, bookkeep(er|ing), lawyer(|s), solicitor(|s), attorney(|s), legal, professional services,
    (legal|accountant|accountancy|accounting|legal and accounting) fees, fees`,
  rent: '(office|workshop|shop|unit|studio|premises) (rent|rental), rent(al|ing), (yard|storage|warehouse) (rent|rental), coworking, co working, lease, landlord, premises',
  repairs: `maintenance, repair(|ing), repairs and maintenance, fix(es|ing), upkeep,
    repaired, (get|got|getting|have|had|having) (things|stuff) (repaired|fixed|mended)`,
  software:
    'app(|s), saas, software (subs|subscription|subscriptions|licences|licenses|tools), hosting, cloud services',
  taxesAndLicences:
    'licen(ce|ces|se|ses|sing), permit(|s), business rates, taxes and licenses, on tax(|es)',
  training: `course(|s), education, class(|es), training course(|s), seminar(|s), tuition, cpd, learning, professional development,
    (staff|employee|team) (training|courses|development)`,
  travel: `travel(ling|ing|s), train(|s), (train|rail|plane|bus) (ticket|tickets|fare|fares|travel), rail, flight(|s), airfare(|s), hotel(|s), accommodation, taxi(|s), cab(|s),
    (|public) transport, transportation, fares, business trips, lodging, getting (around|about), commuting, buses, trips,
    (staff|employee|team) travel,
    bus`,
  utilities: `electric(|ity), energy, power, water, heating, gas and (electric|electricity), (electric|electricity) and (gas|water), utility, leccy,
    (heat|heating) and (light|lighting), (light|lighting) and (heat|heating)`,
  vehicle: `van(|s), car(|s), truck(|s), fuel(|ling|ing), petrol, diesel, gasoline, motor(|ing), auto, mileage, parking, tyres, tires, (fill|filling|filled) up, motor vehicle(|s),
    (|i|we) put (in|into) the (van|car|truck|tank)`,
  wages:
    'payroll, labo(r|ur), salar(y|ies), staff(|ing), employee(|s), staff (wages|pay|salaries), wages and salaries, my team',
  transfer: 'transferred',
  taxPayments: '(vat|gst|sales tax) payment(|s), on tax(|es)',
  loans: 'loan (repayment|repayments|payments), borrowing(|s)',
  contributions: `contribut(e|ed|ion|ions), (put|i paid|i pay|invested|invest|injected) (in|into) (the|my|our) (business|company), (i|we) (put|have put) in, capital (|introduced),
    (my|our) own money`,
  drawings: `drawing(|s), (|owner) distributions, (wages|salary|pay) (for|to) (myself|ourselves), my own (wages|salary), draw(|s|n), drew, owner (draw|draws|pay|withdrawals), (pay|paid|paying) (myself|ourselves), ${OWNER_TAKES} (|money|cash) out,
    ${OWNER_TAKES} (|money|cash) (out of|from) (the|my|our) (business|company), ${OWNER_TAKES} (|out) for (myself|ourselves), withdr(aw|awn|ew), personal (withdrawals|drawings|use),
    (pay|paid) (|to) (|the) owner, (take|took|taken) home, (i|we) (|have) ${OWNER_TAKES} (|money|cash) out, myself, ourselves, (transfer|transferred|move|moved) to (myself|ourselves), my (own pay|take),
    we (pay|paid) me,
    (|i|we) (|have) ${OWNER_TAKES} (|out) (personally|privately|for personal use)`,
  incomeTax: 'corporation tax, estimated (tax|taxes), self assessment, on tax(|es)',
});

/** Returns what "gas" means: fuel in North America, and the heating bill elsewhere. */
export function getGasCategoryKey(country: string): CategoryKey {
  return country === 'US' || country === 'CA' ? 'vehicle' : 'utilities';
}
