import {sumBy} from '../../../utils/collections';
import {clampValue, uniteBoxes} from '../../../utils/geometry';
import {AmountRow, MAX_TAX_RATIO, PrintedAmount, listValues} from './amountRows';
import {TaxEntry, isTaxAtRate, sumEntries} from './taxTable';
import type {ExtractedField} from './types';

interface Candidate {
  value: number;
  /** The printed amounts that add up to `value`. */
  parts: PrintedAmount[];
  score: number;
}

const TABLE_SCORE = 3;
const LABEL_SCORE = 2;
const DIFFERENCE_SCORE = 2.5;
const RATE_SCORE = 1.5;
/** A tax table's gross amount can differ from the total by cash rounding. */
const MAX_ROUNDING = 4;

/** Returns the tax rows' amounts one by one and, since each can be one rate, their sum. */
function listLabelledCandidates(rows: AmountRow[], maxValue: number): Candidate[] {
  const amounts = rows
    .filter(({role}) => role === 'tax')
    .flatMap(row => row.amounts.filter(({value}) => value <= maxValue).slice(-1));
  const candidates = amounts.map(amount => ({
    value: amount.value,
    parts: [amount],
    score: amount.value > 0 ? LABEL_SCORE : LABEL_SCORE - 0.5,
  }));
  const parts = amounts.filter(({value}) => value > 0);
  const distinctParts = [...new Map(parts.map(part => [part.value, part])).values()];
  const createSum = (addends: PrintedAmount[], score: number): Candidate[] =>
    addends.length > 1 ? [{value: sumBy(addends, ({value}) => value), parts: addends, score}] : [];
  // When the largest amount is the sum of the others, it is the total tax and not one more rate.
  const largestValue = Math.max(...parts.map(({value}) => value));
  const hasSumRow = sumBy(distinctParts, ({value}) => value) === 2 * largestValue;
  return [
    ...candidates.sort((left, right) => right.value - left.value),
    ...(hasSumRow ? [] : createSum(distinctParts, LABEL_SCORE + 0.2)),
    ...createSum(parts, LABEL_SCORE - 1),
  ];
}

/** Returns the amounts near a tax label. They count only when arithmetic confirms them. */
function listUnlabelledCandidates(rows: AmountRow[]): Candidate[] {
  return rows
    .filter(({isNearTaxLabel, rates}) => isNearTaxLabel || rates.length > 0)
    .filter(({role}) => role === null || role === 'total' || role === 'net' || role === 'tax')
    .flatMap(({amounts}) =>
      amounts.map(amount => ({value: amount.value, parts: [amount], score: 0})),
    );
}

/** Returns the sum of the tax at all rates. */
export function findTax(
  rows: AmountRow[],
  taxEntries: TaxEntry[],
  total: number | null,
): ExtractedField<number> | null {
  const printedValues = new Set(rows.flatMap(({amounts}) => amounts.map(({value}) => value)));
  const paidValue = total ?? Math.max(...printedValues);
  const maxValue = (paidValue * MAX_TAX_RATIO) / (1 + MAX_TAX_RATIO);
  const adjustments = [
    ...listValues(rows, 'tip'),
    ...listValues(rows, 'rounding').flatMap(value => [value, -value]),
  ];
  const grossValues = [paidValue, ...adjustments.map(value => paidValue - value)];
  const rates = rows.flatMap(row =>
    row.role === 'tip' || row.role === 'discount' ? [] : row.rates,
  );

  function scoreArithmetic({value}: Candidate): number {
    const netValues = value > 0 ? grossValues.map(grossValue => grossValue - value) : [];
    const isDifference = netValues.some(netValue => printedValues.has(netValue));
    const isAtRate = netValues.some(netValue =>
      rates.some(rate => isTaxAtRate(value, netValue, rate)),
    );
    return (isDifference ? DIFFERENCE_SCORE : 0) + (isAtRate ? RATE_SCORE : 0);
  }

  const table = sumEntries(taxEntries);
  const isTableComplete = grossValues.some(
    grossValue => Math.abs(grossValue - table.grossValue) <= MAX_ROUNDING,
  );
  const tableCandidate = {
    value: table.taxValue,
    parts: taxEntries.map(({tax}) => tax),
    score: TABLE_SCORE + (isTableComplete ? DIFFERENCE_SCORE : 0),
  };
  const [best] = [
    ...(taxEntries.length > 0 ? [tableCandidate] : []),
    ...listLabelledCandidates(rows, maxValue),
    ...listUnlabelledCandidates(rows),
  ]
    .filter(({value}) => value <= maxValue)
    .map(candidate => ({...candidate, score: candidate.score + scoreArithmetic(candidate)}))
    .sort((left, right) => right.score - left.score);
  if (!best || best.score < RATE_SCORE) {
    return null;
  }
  return {
    value: best.value,
    confidence: clampValue(0.24 + 0.15 * best.score, 0, 0.98),
    box: uniteBoxes(best.parts.map(part => part.getBox())),
  };
}
