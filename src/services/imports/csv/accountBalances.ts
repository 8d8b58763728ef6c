import type {StatementAccount, StatementRow} from '../statement';
import {BalanceEntry, MIN_AGREEMENT, fitRunningBalance} from './runningBalance';

export interface RowEntry extends BalanceEntry {
  row: StatementRow;
}

/** The balances that lines such as "Opening balance" state. */
export type StatedBalances = Partial<Record<'opening' | 'closing' | 'other', number>>;

/**
 * Returns the rows that leave the running balance unchanged, as card authorisations do, provided
 * that the balance follows every other row exactly.
 */
export function findUnbookedRows(entries: RowEntry[]): Set<StatementRow> {
  const hasRepeatedBalance = entries.some(
    ({balance}, index) => balance !== null && balance === entries[index - 1]?.balance,
  );
  if (!hasRepeatedBalance) {
    return new Set();
  }
  const ordered = fitRunningBalance(entries).isNewestFirst ? [...entries].reverse() : entries;
  // Nothing confirms the first balance, which may be that of the end of its day.
  const unbooked = new Set(
    ordered.filter(
      ({balance}, index) =>
        balance !== null &&
        balance !== ordered[0]?.balance &&
        balance === ordered[index - 1]?.balance,
    ),
  );
  const {agreement} = fitRunningBalance(entries.filter(entry => !unbooked.has(entry)));
  return new Set(agreement === 1 ? [...unbooked].map(({row}) => row) : []);
}

/** Derives the balances before and after the rows from a running balance or from balance lines. */
export function summariseBalances(
  entries: RowEntry[],
  stated: StatedBalances,
): Omit<StatementAccount, 'label'> {
  const fit = fitRunningBalance(entries);
  const isProven = fit.agreement >= MIN_AGREEMENT;
  const firstDate = entries[0]?.row.date ?? '';
  const lastDate = entries.at(-1)?.row.date ?? '';
  const isNewestFirst =
    isProven && firstDate === lastDate ? fit.isNewestFirst : firstDate > lastDate;
  const sign = isProven ? fit.sign : 1;

  let openingBalance: number | null = null;
  let closingAmount: number | null = null;
  let closingDate = '';
  let total = 0;
  for (const {row, amount, balance} of isNewestFirst ? [...entries].reverse() : entries) {
    total += amount;
    closingDate = row.date > closingDate ? row.date : closingDate;
    if (balance !== null) {
      closingAmount = sign * balance + 0;
      openingBalance ??= closingAmount - total;
    } else if (closingAmount !== null) {
      closingAmount += amount;
    }
  }
  closingAmount = stated.closing === undefined ? closingAmount : sign * stated.closing;
  return {
    openingBalance: stated.opening === undefined ? openingBalance : sign * stated.opening,
    closingBalance:
      closingAmount === null || closingDate === ''
        ? null
        : {date: closingDate, amount: closingAmount},
  };
}
