// Monthly bank statements of a simulated business, with the category that its owner would choose.
import type {CategoryKey} from '../../src/services/setup/defaultCategories';
import {IsoDate, addDays} from '../../src/utils/dates';
import type {Random} from '../demo/random';

export interface SimulatedLine {
  date: IsoDate;
  description: string;
  /** Money in is positive. */
  amount: number;
  category: CategoryKey;
}

interface Payee {
  name: string;
  /** One is drawn for each purchase, so a payee with several is never fully predictable. */
  categories: CategoryKey[];
}

const MONTHLY_BILLS: [string, CategoryKey][] = [
  ['QUAYSIDE UNITS', 'rent'],
  ['SKYLARK MOBILE', 'phone'],
  ['NORTHERN ENERGY', 'utilities'],
  ['TRADECOVER', 'insurance'],
  ['JOBSHEET APP', 'software'],
  ['ACCOUNT FEE', 'bankFees'],
  ['R OKAFOR', 'wages'],
  ['J HARBOUR', 'drawings'],
];
const TRADES: [string, CategoryKey][] = [
  ['TIMBER', 'stock'],
  ['WHOLESALE', 'stock'],
  ['SERVICE STATION', 'vehicle'],
  ['MOTORS', 'vehicle'],
  ['CAFE', 'meals'],
  ['ARMS', 'meals'],
  ['TAXIS', 'travel'],
  ['PRINT', 'office'],
  ['TOOLS', 'equipment'],
  ['COURIERS', 'postage'],
  ['LETTINGS', 'sales'],
  ['DENTAL', 'sales'],
  ['AND SONS', 'sales'],
];
const MARKETPLACE: Payee = {
  name: 'AMZN MKTP',
  categories: ['office', 'office', 'office', 'equipment', 'stock'],
};
const NAME_STARTS =
  'ASH BRAM CAL DUN EL FAIR GRAN HOL KIRK LANG MAR NOR OAK RED STAN THORN WIN'.split(' ');
const NAME_ENDS = 'BY COMBE DEN FIELD FORD HAM LEY MORE STEAD TON WELL WICK WOOD'.split(' ');
const TOWNS = ['WHITBY', 'YORK', 'LEEDS'];
const PURCHASE_COUNT = 90;
const INITIAL_PAYEE_COUNT = 30;

function createPayee(random: Random): Payee {
  const [trade, category] = random.pickItem(TRADES);
  const name = `${random.pickItem(NAME_STARTS)}${random.pickItem(NAME_ENDS)} ${trade}`;
  return {name, categories: [category]};
}

/** References, dates and store numbers vary, and so does the way that one payee is paid. */
function createDescription(random: Random, {name, categories}: Payee, date: IsoDate): string {
  const reference = random.nextInteger(1000, 999_999);
  const town = TOWNS[name.length % TOWNS.length];
  return categories.includes('sales')
    ? random.pickItem([`FASTER PAYMENT FROM ${name} REF ${reference}`, `BGC ${name} ${reference}`])
    : random.pickItem([
        `CARD PAYMENT TO ${name} ON ${date.slice(8)}-${date.slice(5, 7)}`,
        `${name} ${reference} ${town}`,
        `SQ *${name}`,
      ]);
}

/**
 * Returns a function that generates the lines of the next month. `newPayeePercent` of the purchases
 * and sales involve a new payee; the others favour the payees that have been known longest.
 */
export function createStatementGenerator(
  random: Random,
  newPayeePercent: number,
): (firstDate: IsoDate) => SimulatedLine[] {
  const payees = Array.from({length: INITIAL_PAYEE_COUNT}, () => createPayee(random));
  payees.splice(4, 0, MARKETPLACE);

  function pickPayee(): Payee {
    if (random.nextInteger(1, 100) <= newPayeePercent) {
      const payee = createPayee(random);
      payees.push(payee);
      return payee;
    }
    const index = Math.floor(payees.length * (random.nextInteger(0, 999) / 1000) ** 2);
    return payees[index] ?? MARKETPLACE;
  }

  return firstDate => {
    const bills = MONTHLY_BILLS.map(([name, category], index) => ({
      date: addDays(firstDate, index * 3),
      description: `DD ${name} ${random.nextInteger(1000, 999_999)}`,
      amount: -random.nextInteger(1000, 90_000),
      category,
    }));
    const purchases = Array.from({length: PURCHASE_COUNT}, () => {
      const payee = pickPayee();
      const date = addDays(firstDate, random.nextInteger(0, 27));
      const category = random.pickItem(payee.categories);
      const amount = random.nextInteger(300, 40_000) * (category === 'sales' ? 6 : -1);
      return {date, description: createDescription(random, payee, date), amount, category};
    });
    return [...bills, ...purchases].sort((left, right) => left.date.localeCompare(right.date));
  };
}
