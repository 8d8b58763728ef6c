// Every printed amount is a candidate. Its labels and the receipt's arithmetic add to its score.
import {groupBy, sumBy} from '../../../utils/collections';
import {clampValue} from '../../../utils/geometry';
import {AmountRow, PrintedAmount, listValues} from './amountRows';
import {sumEvidence} from './evidence';
import type {AmountRole} from './labels';
import {TaxEntry, sumEntries} from './taxTable';
import type {ExtractedField} from './types';

const TOTAL_LABEL_SCORE = 3;
const LABEL_SCORES: Partial<Record<AmountRole, number>> = {
  due: 3.5,
  total: TOTAL_LABEL_SCORE,
  card: 2.5,
  cash: 1.5,
  subtotal: 1,
};
const CASH_LESS_CHANGE_SCORE = 3;
const SUM_SCORE = 2;
const REPETITION_SCORE = 0.4;
const MIN_SCORE = 1.4;
/** Cash rounding changes a total by at most this many minor units. */
const MAX_ROUNDING = 5;

interface Occurrence {
  amount: PrintedAmount;
  rowIndex: number;
  /** The role of the row, for its last amount only. */
  role: AmountRole | null;
}

interface Candidate {
  value: number;
  /** The occurrence with the strongest label. */
  source: Occurrence;
  lastRowIndex: number;
  score: number;
}

function getLabelScore({role}: Pick<Occurrence, 'role'>): number {
  return (role && LABEL_SCORES[role]) ?? 0;
}

function listOccurrences(rows: AmountRow[]): Occurrence[] {
  return rows.flatMap(({amounts, role}, rowIndex) => {
    // The sum row of a tax table has several amounts, of which only the largest can be the total.
    const isTableSum = role === 'total' && amounts.length > 1;
    const labelledValue = isTableSum
      ? Math.max(...amounts.map(({value}) => value))
      : amounts.at(-1)?.value;
    const labelledRole = isTableSum ? 'subtotal' : role;
    return amounts
      .filter(({value}) => value > 0)
      .map(amount => ({
        amount,
        rowIndex,
        role: amount.value === labelledValue ? labelledRole : null,
      }));
  });
}

/** Returns the amounts that can lie between a subtotal and the total: taxes, tips and both. */
function listSurcharges(rows: AmountRow[], taxEntries: TaxEntry[]): number[] {
  const taxValues = listValues(rows, 'tax');
  const tipValues = listValues(rows, 'tip');
  const taxSums = [0, ...taxValues, sumBy(taxValues, Number), sumEntries(taxEntries).taxValue];
  const tipSums = [0, ...tipValues, sumBy(tipValues, Number)];
  return [...new Set(taxSums.flatMap(tax => tipSums.map(tip => tax + tip)))].filter(Boolean);
}

/** Returns the sum of the item rows, which precede the first subtotal or total. */
function sumItems(rows: AmountRow[]): number {
  const endIndex = rows.findIndex(row => row.amounts.length > 0 && getLabelScore(row) > 0);
  return sumBy(rows.slice(0, Math.max(0, endIndex)), ({amounts, role}) => {
    const {value = 0, isNegative = false} = amounts.at(-1) ?? {};
    return isNegative || role === 'discount' ? -value : value;
  });
}

/** Returns the largest amount if it is the sum of the two before it, whatever their labels say. */
function findClosingSum(rows: AmountRow[]): number | undefined {
  const values = rows.flatMap(({amounts}) => amounts.slice(-1).map(({value}) => value));
  const largestValue = Math.max(...values);
  return values.find(
    (value, index) =>
      value === largestValue && value === (values[index - 1] ?? NaN) + (values[index - 2] ?? NaN),
  );
}

function scoreCandidates(rows: AmountRow[], taxEntries: TaxEntry[]): Candidate[] {
  const changeValues = listValues(rows, 'change');
  const paidValues = new Set(
    listValues(rows, 'cash', 'card').flatMap(paid => changeValues.map(change => paid - change)),
  );
  const surcharges = listSurcharges(rows, taxEntries);
  const sums = new Set(
    listValues(rows, 'net', 'subtotal', 'total').flatMap(base =>
      surcharges.map(surcharge => base + surcharge),
    ),
  );
  const roundings = [0, ...listValues(rows, 'rounding').flatMap(value => [value, -value])];
  const closingSum = findClosingSum(rows);
  const itemSum = sumItems(rows);
  const {grossValue} = sumEntries(taxEntries);

  const occurrencesByValue = groupBy(listOccurrences(rows), ({amount}) => amount.value);
  const largestValue = Math.max(...occurrencesByValue.keys());
  return [...occurrencesByValue].map(([value, occurrences]) => {
    const source = occurrences.reduce((best, occurrence) =>
      getLabelScore(occurrence) > getLabelScore(best) ? occurrence : best,
    );
    const roles = new Set(occurrences.map(({role}) => role));
    const isTendered = changeValues.some(change => occurrencesByValue.has(value - change));
    const getBestScore = (...group: AmountRole[]): number =>
      Math.max(0, ...group.filter(role => roles.has(role)).map(role => getLabelScore({role})));
    const paymentScore = isTendered ? 0 : getBestScore('card', 'cash');
    const isOtherFigure =
      roles.has('change') || (roles.has('tax') && !roles.has('due') && paymentScore === 0);
    const score =
      getBestScore('due', 'total', 'subtotal') +
      paymentScore +
      Math.min(3, occurrences.length - 1) * REPETITION_SCORE +
      sumEvidence([
        [paidValues.has(value), CASH_LESS_CHANGE_SCORE],
        [roundings.some(rounding => sums.has(value - rounding)), SUM_SCORE],
        [value === grossValue, SUM_SCORE],
        [value === itemSum, SUM_SCORE / 2],
        [value === closingSum && !isTendered, MIN_SCORE],
        [value === largestValue && occurrences.length > 2, MIN_SCORE / 2],
        [isOtherFigure, -1],
      ]);
    const lastRowIndex = Math.max(...occurrences.map(({rowIndex}) => rowIndex));
    return {value, source, lastRowIndex, score};
  });
}

/** Returns a test of whether a tip, tax, discount or rounding leads from one amount to a later one. */
function createSuccessorTest(
  rows: AmountRow[],
  taxEntries: TaxEntry[],
): (earlier: Candidate, later: Candidate) => boolean {
  const surcharges = listSurcharges(rows, taxEntries);
  const hasRounding = rows.some(({role}) => role === 'rounding');
  return (earlier, later) => {
    const difference = later.value - earlier.value;
    const isRounded =
      (hasRounding || (Math.abs(difference) < 3 && later.source.role === 'total')) &&
      Math.abs(difference) < MAX_ROUNDING &&
      later.value % MAX_ROUNDING === 0;
    const rowsBetween = rows.slice(earlier.source.rowIndex, later.source.rowIndex);
    const isDiscounted = listValues(rowsBetween, 'discount').includes(-difference);
    const isPrintedTotal =
      later.source.role === 'cash' ? isRounded : getLabelScore(later.source) > 1;
    return (
      difference !== 0 &&
      isPrintedTotal &&
      later.lastRowIndex > earlier.source.rowIndex &&
      (isRounded || isDiscounted || surcharges.includes(difference))
    );
  };
}

/** Returns the amount that was paid, with any tip. */
export function findTotal(
  rows: AmountRow[],
  taxEntries: TaxEntry[],
): ExtractedField<number> | null {
  const candidates = scoreCandidates(rows, taxEntries)
    .filter(({score}) => score >= MIN_SCORE)
    .sort((left, right) => right.score - left.score || right.value - left.value);
  const [leader] = candidates;
  if (!leader) {
    return null;
  }
  const isSuccessor = createSuccessorTest(rows, taxEntries);
  const chain = [leader];
  let total = leader;
  for (const candidate of [...candidates].sort(
    (left, right) => left.lastRowIndex - right.lastRowIndex,
  )) {
    if (isSuccessor(total, candidate)) {
      total = candidate;
      chain.push(candidate);
    }
  }
  const rival = candidates.find(
    candidate => !chain.includes(candidate) && !chain.some(link => isSuccessor(candidate, link)),
  );
  const margin = leader.score - Math.max(0, (rival?.score ?? 0) - 1);
  // Some tills print a payment as negative, but a negative total is a refund.
  const isRefund =
    total.source.amount.isNegative && getLabelScore(total.source) >= TOTAL_LABEL_SCORE;
  const confidence = clampValue(0.27 + 0.11 * margin, 0.2, isRefund ? 0.4 : 0.99);
  return {value: total.value, confidence, box: total.source.amount.getBox()};
}
