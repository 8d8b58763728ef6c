import type {Transaction} from '../../types';
import type {TransactionTotals} from './listTransactions';

/** Returns the part of `amount` that pays no invoice. `stored` is null for a new transaction. */
export function getUnlinkedAmount(
  amount: number,
  stored: Pick<Transaction, 'linkedAmount'> | null,
): number {
  return amount - (stored?.linkedAmount ?? 0);
}

export function getNetAmount({moneyIn, moneyOut}: TransactionTotals): number {
  return moneyIn - moneyOut;
}
