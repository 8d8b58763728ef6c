import {calculateOverlapCoefficient, getPayeeTokens} from '../../utils/payee';

/** Duplicates are dated at most this many days apart. */
export const DUPLICATE_DAY_WINDOW = 3;

const MIN_PAYEE_OVERLAP = 0.8;

/** Returns whether two payees are similar enough for their transactions to be duplicates. */
export function isDuplicatePayee(leftNormPayee: string, rightNormPayee: string): boolean {
  return (
    leftNormPayee === rightNormPayee ||
    calculateOverlapCoefficient(getPayeeTokens(leftNormPayee), getPayeeTokens(rightNormPayee)) >=
      MIN_PAYEE_OVERLAP
  );
}
