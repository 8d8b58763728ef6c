export interface BalanceEntry {
  amount: number;
  /** The balance after this entry; null where the file leaves it blank. */
  balance: number | null;
}

/** How a column of balances follows a column of amounts. */
export interface BalanceFit {
  /** The share of the steps between two balances that the amounts explain, 0 to 1. */
  agreement: number;
  isNewestFirst: boolean;
  /** -1 when the balance rises as the amounts fall, as a card's amount owed does. */
  sign: 1 | -1;
}

/** A lower agreement than this may be chance. */
export const MIN_AGREEMENT = 0.6;

function measureAgreement(entries: BalanceEntry[], sign: 1 | -1): number {
  let previousBalance: number | null = null;
  let change = 0;
  let stepCount = 0;
  let agreedCount = 0;
  for (const {amount, balance} of entries) {
    change += sign * amount;
    if (balance !== null) {
      // An unchanged balance with no amount proves nothing.
      if (previousBalance !== null && (change !== 0 || balance !== previousBalance)) {
        stepCount++;
        agreedCount += balance === previousBalance + change ? 1 : 0;
      }
      previousBalance = balance;
      change = 0;
    }
  }
  return stepCount === 0 ? 0 : agreedCount / stepCount;
}

/** Tries both row orders and both signs on `entries`, which are in file order. */
export function fitRunningBalance(entries: BalanceEntry[]): BalanceFit {
  const reversedEntries = [...entries].reverse();
  let best: BalanceFit = {agreement: 0, isNewestFirst: false, sign: 1};
  for (const sign of [1, -1] as const) {
    for (const isNewestFirst of [false, true]) {
      const agreement = measureAgreement(isNewestFirst ? reversedEntries : entries, sign);
      best = agreement > best.agreement ? {agreement, isNewestFirst, sign} : best;
    }
  }
  return best;
}
