// The right figures, by plain arithmetic on the description of the books. Nothing here uses the app.
import {EVALUATION_BOOKS, TODAY} from './evaluationBooks';

/** The first and last date, compared as text, so "2027-02-31" ends February. */
export type Span = [from: string, to: string];

/**
 * A number must be the answer's first figure. A list must all be among its figures. Null means that
 * the question must be declined.
 */
export type Case = [question: string, expected: number | number[] | null];

interface Line {
  date: string;
  /** As in the books; `name` joins a merchant's branches. */
  payee: string;
  name: string;
  category: string;
  /** Money in is positive. */
  gross: number;
  net: number;
}

const INCOME_CATEGORIES = ['Sales', 'Other income'];
const TRANSFER_CATEGORIES = [
  "Owner's drawings",
  "Owner's contributions",
  'Loans',
  'Income tax',
  'VAT or sales tax payments',
];

const LINES: Line[] = [
  ...EVALUATION_BOOKS.transactions.map(({date, payee, category, amount, ratePermille}) => ({
    date,
    payee,
    name: payee.replace(/^SHELL .*/, 'Shell'),
    category,
    gross: amount,
    net: ratePermille ? (amount * 5) / 6 : amount,
  })),
  ...EVALUATION_BOOKS.invoices.flatMap(({customer, payments}) =>
    payments.map(({date, amount}) => ({
      date,
      payee: customer.name,
      name: customer.name,
      category: 'Sales',
      gross: amount,
      net: (amount * 5) / 6,
    })),
  ),
];

export function getMonths(first: string, last = first): Span {
  return [`${first}-01`, `${last}-31`];
}

export const ALL_TIME: Span = ['2000', '2100'];
export const MARCH = getMonths('2027-03');
export const FEBRUARY = getMonths('2027-02');
export const JANUARY = getMonths('2027-01');
export const DECEMBER = getMonths('2026-12');
export const THIS_QUARTER = getMonths('2027-01', '2027-03');
export const LAST_QUARTER = getMonths('2026-10', '2026-12');
export const THIS_YEAR = getMonths('2026-04', '2027-03');
export const LAST_YEAR = getMonths('2025-04', '2026-03');
export const YEAR_2026 = getMonths('2026-01', '2026-12');

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `topic` is a category or a payee. Without one, transfers are left out. */
function selectLines([from, to]: Span, side: 'in' | 'out', topic?: string): Line[] {
  return LINES.filter(({date, name, category, gross}) => {
    const isTransfer = TRANSFER_CATEGORIES.includes(category);
    const isMoneyIn = isTransfer ? gross > 0 : INCOME_CATEGORIES.includes(category);
    const isOnTopic = topic === undefined ? !isTransfer : topic === name || topic === category;
    return date >= from && date <= to && isOnTopic && isMoneyIn === (side === 'in');
  });
}

export function sumSpent(span: Span, topic?: string): number {
  return sumValues(selectLines(span, 'out', topic).map(line => -line.net));
}

export function sumPaid(span: Span, topic?: string): number {
  return sumValues(selectLines(span, 'out', topic).map(line => -line.gross));
}

export function sumEarned(span: Span, topic?: string): number {
  return sumValues(selectLines(span, 'in', topic).map(line => line.net));
}

export function sumReceived(span: Span, topic?: string): number {
  return sumValues(selectLines(span, 'in', topic).map(line => line.gross));
}

export function getProfit(span: Span): number {
  return sumEarned(span) - sumSpent(span);
}

export function sumVatCollected(span: Span): number {
  return sumReceived(span) - sumEarned(span);
}

export function sumVatPaid(span: Span): number {
  return sumPaid(span) - sumSpent(span);
}

/** Returns the net totals of the `count` largest categories or payees, largest first. */
export function listTopTotals(
  span: Span,
  side: 'in' | 'out',
  key: 'category' | 'payee',
  count = 1,
): number[] {
  const totals = new Map<string, number>();
  for (const line of selectLines(span, side)) {
    totals.set(line[key], (totals.get(line[key]) ?? 0) + (side === 'in' ? line.net : -line.net));
  }
  return [...totals.values()].sort((left, right) => right - left).slice(0, count);
}

/** Returns the gross amounts of single payments or deposits, largest first. */
export function listAmounts(span: Span, side: 'in' | 'out', topic?: string): number[] {
  return selectLines(span, side, topic)
    .map(line => (side === 'in' ? line.gross : -line.gross))
    .filter(amount => amount > 0)
    .sort((left, right) => right - left);
}

export function getLargest(span: Span, side: 'in' | 'out', topic?: string): number {
  return Math.max(...listAmounts(span, side, topic));
}

/** Returns one value for each month of 2026. */
export function listMonthly(calculate: (span: Span) => number): number[] {
  return Array.from({length: 12}, (_, index) =>
    calculate(getMonths(`2026-${String(index + 1).padStart(2, '0')}`)),
  );
}

export function getBalance(to = TODAY): number {
  return sumValues(LINES.filter(line => line.date <= to).map(line => line.gross));
}

/** Returns the gross amount of the invoices issued in `span`. */
export function sumInvoiced([from, to]: Span, name?: string): number {
  const invoices = EVALUATION_BOOKS.invoices.filter(
    ({issueDate, customer}) =>
      issueDate >= from && issueDate <= to && (name ?? customer.name) === customer.name,
  );
  return sumValues(invoices.map(({lines}) => (lines[0].unitPrice * 6) / 5));
}

export function sumOwed({
  name,
  dueBefore = '2100',
  asOf = TODAY,
}: {name?: string; dueBefore?: string; asOf?: string} = {}): number {
  const invoices = EVALUATION_BOOKS.invoices.filter(
    ({issueDate, dueDate, customer}) =>
      issueDate <= asOf && dueDate < dueBefore && (name ?? customer.name) === customer.name,
  );
  const payments = invoices.flatMap(invoice => invoice.payments).filter(({date}) => date <= asOf);
  return (
    sumValues(invoices.map(({lines}) => (lines[0].unitPrice * 6) / 5)) -
    sumValues(payments.map(payment => payment.amount))
  );
}

export const OWED = sumOwed();
export const OVERDUE = sumOwed({dueBefore: TODAY});
