// Fifteen months of a VAT-registered joiner's books, in the format that `ask-assistant` reads.

export interface Entry {
  date: string;
  /** Includes tax; money in is positive. */
  amount: number;
  payee: string;
  category: string;
  ratePermille?: string;
}

export interface SalesInvoice {
  customer: {name: string; address: string};
  issueDate: string;
  dueDate: string;
  lines: [{description: string; qty: string; unitPrice: number; ratePermille: string}];
  payments: {date: string; amount: number}[];
}

export const TODAY = '2027-03-15';
const MONTHS = Array.from({length: 15}, (_, index) =>
  new Date(Date.UTC(2026, index)).toISOString().slice(0, 7),
);

/** Each row is [payee, category, days of the month, typical net amount, whether it has VAT]. */
const VARYING_ENTRIES: [string, string, number[], number, boolean][] = [
  ['Screwfix', 'Stock and materials', [3, 12, 24], -9000, true],
  ['Travis Perkins', 'Stock and materials', [9], -42000, true],
  ['SHELL LEEDS 4471', 'Vehicle', [2, 20], -5500, true],
  ['SHELL YORK 0093', 'Vehicle', [11], -4800, true],
  ['Costa Coffee', 'Meals', [4, 18], -900, false],
  ['Uber', 'Travel', [13], -1900, false],
  ['Uber Eats', 'Meals', [22], -2400, false],
  ['Trainline', 'Travel', [27], -7400, false],
  ['Paper Co', 'Office', [8], -2600, true],
  ['Royal Mail', 'Postage and shipping', [16], -1400, false],
  ['Google Ads', 'Advertising', [6], -12000, true],
  ['Octopus Energy', 'Utilities', [19], -11000, true],
  ['Smith Plumbing', 'Contractors', [25], -36000, false],
  ['Smith Roofing', 'Contractors', [10], -21000, false],
  ['Market stall', 'Sales', [7, 21], 190000, true],
  ['Bank interest', 'Other income', [28], 700, false],
  ['J Carver', "Owner's drawings", [14], -120000, false],
];

/** Each row is [payee, category, day of the month, amount]. */
const FIXED_ENTRIES: [string, string, number, number][] = [
  ['Wharf Estates', 'Rent', 1, -65000],
  ['Hiscox', 'Insurance', 5, -4250],
  ['O2', 'Phone and internet', 15, -3100],
  ['Starling', 'Bank fees', 26, -700],
];

const SINGLE_ENTRIES: Entry[] = [
  {date: '2027-02-08', amount: -96000, payee: 'Quayside Tyres', category: 'Vehicle'},
  {date: '2026-09-17', amount: -189000, payee: 'Axminster', category: 'Equipment'},
  {date: '2026-11-30', amount: -54000, payee: 'Finch & Partners', category: 'Professional fees'},
  {
    date: '2027-01-21',
    amount: 2400,
    payee: 'Screwfix',
    category: 'Stock and materials',
    ratePermille: '200',
  },
  {date: '2026-11-06', amount: -141200, payee: 'HMRC', category: 'VAT or sales tax payments'},
  {date: '2027-01-29', amount: -230000, payee: 'HMRC', category: 'Income tax'},
  {date: '2026-01-02', amount: 500000, payee: 'J Carver', category: "Owner's contributions"},
  {date: '2026-05-04', amount: 800000, payee: 'Funding Circle', category: 'Loans'},
  {date: '2026-12-04', amount: -75000, payee: 'Funding Circle', category: 'Loans'},
];

/** Varies `amount` by up to 40%, in multiples of 5 so that VAT at 20% needs no rounding. */
function varyAmount(amount: number, seed: number): number {
  return Math.round((amount * (600 + ((seed * 7919) % 801))) / 5000) * 5;
}

function listMonthEntries(month: string, monthIndex: number): Entry[] {
  const getDate = (day: number): string => `${month}-${String(day).padStart(2, '0')}`;
  const varyingEntries = VARYING_ENTRIES.flatMap(([payee, category, days, typicalAmount, hasVat]) =>
    days.map(day => {
      const net = varyAmount(typicalAmount, monthIndex * 31 + day);
      const tax = hasVat ? {amount: (net * 6) / 5, ratePermille: '200'} : {amount: net};
      return {date: getDate(day), payee, category, ...tax};
    }),
  );
  return [
    ...varyingEntries,
    ...FIXED_ENTRIES.map(([payee, category, day, amount]) => ({
      date: getDate(day),
      amount,
      payee,
      category,
    })),
    {
      date: getDate(9),
      amount: month < '2027-01' ? -1999 : -2499,
      payee: 'Adobe',
      category: 'Software',
    },
  ];
}

function createInvoice(
  name: string,
  issueDate: string,
  dueDate: string,
  net: number,
  ...payments: [date: string, amount: number][]
): SalesInvoice {
  return {
    customer: {name, address: '1 High Street, York'},
    issueDate,
    dueDate,
    lines: [{description: 'Joinery', qty: '1', unitPrice: net, ratePermille: '200'}],
    payments: payments.map(([date, amount]) => ({date, amount})),
  };
}

export const EVALUATION_BOOKS = {
  today: TODAY,
  business: {
    name: 'Carver Joinery',
    currency: 'GBP',
    country: 'GB',
    address: '4 Quay Street, Whitby',
    taxId: 'GB123456789',
    isTaxRegistered: true,
    fiscalStartMonth: 4,
  },
  transactions: [...MONTHS.flatMap(listMonthEntries), ...SINGLE_ENTRIES].filter(
    ({date}) => date <= TODAY,
  ),
  invoices: [
    createInvoice('Brook Café', '2026-03-10', '2026-04-09', 150000, ['2026-04-02', 180000]),
    createInvoice('Mill Pond Dental', '2026-06-15', '2026-07-15', 420000, ['2026-07-20', 504000]),
    createInvoice('Harbour Hotel', '2026-10-01', '2026-10-31', 260000, ['2026-11-12', 120000]),
    createInvoice('Brook Café', '2027-01-05', '2027-02-04', 90000, ['2027-02-02', 108000]),
    createInvoice('Mill Pond Dental', '2027-01-20', '2027-02-19', 105000),
    createInvoice('Brook Café', '2027-02-19', '2027-03-21', 55000, ['2027-03-02', 30000]),
    createInvoice('Oakfield School', '2027-03-08', '2027-04-07', 310000),
  ],
};
