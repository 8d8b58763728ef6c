// The bank statement of the demo business, an electrician in a harbour town.
import {unparse} from 'papaparse';
import type {CategoryKey} from '../../src/services/setup/defaultCategories';
import {DateRange, IsoDate, addDays} from '../../src/utils/dates';
import {formatDecimal} from '../../src/utils/money';
import {Random, createRandom} from './random';

interface DemoPayee {
  bankText: string;
  category: CategoryKey;
  /** The range of the signed amount in minor units. */
  amounts: [number, number];
  /** A monthly payment's day, or else the average number of days between payments. */
  dayOfMonth?: number;
  intervalDays?: number;
}

export const DEMO_PAYEES: DemoPayee[] = [
  {
    bankText: 'STANDING ORDER FROM MARINA HOLIDAY PARK',
    category: 'sales',
    amounts: [216000, 216000],
    dayOfMonth: 1,
  },
  {
    bankText: 'FASTER PAYMENT FROM ALDER LETTINGS REF #',
    category: 'sales',
    amounts: [42000, 132000],
    intervalDays: 11,
  },
  {
    bankText: 'FASTER PAYMENT FROM SEAVIEW COTTAGES REF #',
    category: 'sales',
    amounts: [24000, 96000],
    intervalDays: 14,
  },
  {bankText: 'CARDLINE PAYOUT #', category: 'sales', amounts: [18000, 74000], intervalDays: 4},
  {
    bankText: 'CARD PAYMENT TO EASTGATE TRADE SUPPLIES #',
    category: 'stock',
    amounts: [-38000, -4200],
    intervalDays: 6,
  },
  {
    bankText: 'CARD PAYMENT TO COASTAL CABLE CO #',
    category: 'stock',
    amounts: [-26000, -3000],
    intervalDays: 12,
  },
  {bankText: 'FUEL STOP 12', category: 'vehicle', amounts: [-8200, -5200], intervalDays: 7},
  {
    bankText: 'CARD PAYMENT TO QUAYSIDE TYRES #',
    category: 'vehicle',
    amounts: [-24000, -6000],
    intervalDays: 110,
  },
  {
    bankText: 'SQ *BRIDGE STREET BAKERY',
    category: 'meals',
    amounts: [-1450, -420],
    intervalDays: 8,
  },
  {
    bankText: 'CARD PAYMENT TO PAPER CO #',
    category: 'office',
    amounts: [-6400, -1200],
    intervalDays: 30,
  },
  {
    bankText: 'CARD PAYMENT TO TOOL DEPOT #',
    category: 'equipment',
    amounts: [-32000, -2500],
    intervalDays: 50,
  },
  {bankText: 'MOORLAND RAIL #', category: 'travel', amounts: [-8900, -1800], intervalDays: 55},
  {
    bankText: 'STANDING ORDER TO ESK VALLEY WORKSHOPS',
    category: 'rent',
    amounts: [-65000, -65000],
    dayOfMonth: 1,
  },
  {
    bankText: 'DD BEACON INSURANCE #',
    category: 'insurance',
    amounts: [-11840, -11840],
    dayOfMonth: 4,
  },
  {bankText: 'DD SKYLARK MOBILE #', category: 'phone', amounts: [-2299, -2299], dayOfMonth: 8},
  {bankText: 'DD NORTHERN POWER #', category: 'utilities', amounts: [-9800, -6100], dayOfMonth: 15},
  {
    bankText: 'PAYPAL *CERTWISE SOFTWARE',
    category: 'software',
    amounts: [-2400, -2400],
    dayOfMonth: 19,
  },
  {bankText: 'DD HMRC VAT #', category: 'taxPayments', amounts: [-108000, -108000], dayOfMonth: 22},
  {bankText: 'ACCOUNT FEE', category: 'bankFees', amounts: [-850, -850], dayOfMonth: 27},
  {
    bankText: 'STANDING ORDER TO J MARLOW DRAWINGS',
    category: 'drawings',
    amounts: [-420000, -420000],
    dayOfMonth: 25,
  },
];

/** Payees that the books have not met before, with how many days ago each was paid. */
const NEW_PAYEES = [
  {bankText: 'CARD PAYMENT TO NORTHGATE TRADE COUNTER', amount: -8640, daysAgo: 2},
  {bankText: 'CARD PAYMENT TO ESKDALE PRINT', amount: -4800, daysAgo: 1},
  {bankText: 'CARD PAYMENT TO BAYSIDE MOTORS', amount: -5485, daysAgo: 1},
  {bankText: 'SQ *THE LANTERN', amount: -1820, daysAgo: 2},
  {bankText: 'CARD PAYMENT TO R HOLT AND SONS', amount: -14500, daysAgo: 4},
];

export interface DemoScale {
  /** Multiplies every amount. */
  amountFactor: number;
  /** Is added to the name of each new payee. */
  nameSuffix: string;
}

function isPaidOn(payee: DemoPayee, date: IsoDate, random: Random): boolean {
  return payee.intervalDays
    ? random.nextInteger(1, payee.intervalDays) === 1
    : Number(date.slice(8)) === payee.dayOfMonth;
}

/** Returns a CSV statement for `range`. It is the same for the same arguments. */
export function createDemoStatement(
  range: DateRange,
  {amountFactor, nameSuffix}: DemoScale,
): string {
  const random = createRandom(2027);
  const rows: [IsoDate, string, number][] = [];
  for (let date = range.from; date <= range.to; date = addDays(date, 1)) {
    for (const payee of DEMO_PAYEES.filter(candidate => isPaidOn(candidate, date, random))) {
      const bankText = payee.bankText.replace('#', String(random.nextInteger(100_000, 999_999)));
      rows.push([date, bankText, random.nextInteger(...payee.amounts)]);
    }
    for (const payee of NEW_PAYEES.filter(({daysAgo}) => addDays(range.to, -daysAgo) === date)) {
      rows.push([date, payee.bankText + nameSuffix.toUpperCase(), payee.amount]);
    }
  }
  return unparse({
    fields: ['Date', 'Description', 'Amount'],
    data: rows.map(([date, bankText, amount]) => [
      date,
      bankText,
      formatDecimal(amount * amountFactor, 2),
    ]),
  });
}
