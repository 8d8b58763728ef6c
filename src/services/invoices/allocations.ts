// Arithmetic on amounts that are divided by category and tax code.
import type {Allocation, DocumentLine} from '../../types/invoices';
import {groupBy, sumBy} from '../../utils/collections';
import {negateAmount, prorateAmount} from '../../utils/money';

/** Adds up the allocations of each category and tax code, and omits those that come to nothing. */
export function mergeAllocations(allocations: Allocation[]): Allocation[] {
  const groups = groupBy(allocations, ({categoryId, taxCodeId}) => `${categoryId} ${taxCodeId}`);
  return [...groups.values()]
    .map(group =>
      group.reduce((sum, {net, tax}) => ({...sum, net: sum.net + net, tax: sum.tax + tax})),
    )
    .filter(({net, tax}) => net !== 0 || tax !== 0);
}

export function allocateLines(lines: DocumentLine[]): Allocation[] {
  return mergeAllocations(
    lines.map(({categoryId, taxCodeId, lineNet, lineTax}) => ({
      categoryId,
      taxCodeId,
      net: lineNet,
      tax: lineTax,
    })),
  );
}

export function negateAllocations(allocations: Allocation[]): Allocation[] {
  return allocations.map(allocation => ({
    ...allocation,
    net: negateAmount(allocation.net),
    tax: negateAmount(allocation.tax),
  }));
}

export function sumAllocations(allocations: Allocation[]): number {
  return sumBy(allocations, ({net, tax}) => net + tax);
}

/**
 * Divides `amount` in proportion to `unsettled`. The running total is rounded, not each part, so the
 * parts add up to `amount`, and an amount that settles everything takes exactly what remains.
 */
export function allocateAmount(amount: number, unsettled: Allocation[]): Allocation[] {
  const unsettledTotal = sumAllocations(unsettled);
  let runningUnsettled = 0;
  let runningAllocated = 0;
  function takePart(unsettledPart: number): number {
    runningUnsettled += unsettledPart;
    const part = prorateAmount(runningUnsettled, amount, unsettledTotal) - runningAllocated;
    runningAllocated += part;
    return part;
  }
  return unsettled.map(allocation => ({
    ...allocation,
    net: takePart(allocation.net),
    tax: takePart(allocation.tax),
  }));
}
