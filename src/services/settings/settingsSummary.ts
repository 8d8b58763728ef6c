// Figures that the settings screens show beside their rows.
import {and, count, eq, lte} from 'drizzle-orm';
import type {Session} from '../../database/database';
import {accounts, transactions} from '../../database/schema';
import type {Account} from '../../types';
import {sumBy} from '../../utils/collections';
import type {IsoDate} from '../../utils/dates';
import {getAccountBalances} from '../ledger/ledgerTotals';
import {ReconciliationStatus, listReconciliations} from '../reconciliation/reconciliations';

export interface AccountSummary extends Account {
  /** The balance at the end of today. */
  balance: number;
  /** Latest first. */
  reconciliations: ReconciliationStatus[];
}

export async function listAccountSummaries(session: Session): Promise<AccountSummary[]> {
  const balances = await getAccountBalances(session, session.today);
  const summaries: AccountSummary[] = [];
  for (const account of await session.db.select().from(accounts)) {
    summaries.push({
      ...account,
      balance: balances.get(account.id) ?? 0,
      reconciliations: await listReconciliations(session, account.id),
    });
  }
  return summaries;
}

export function sumBalances(summaries: AccountSummary[]): number {
  return sumBy(summaries, summary => summary.balance);
}

/** Counts the transactions that a lock on `lockDate` would leave without a category. */
export async function countUncategorisedUpTo(session: Session, lockDate: IsoDate): Promise<number> {
  const [row] = await session.db
    .select({rowCount: count()})
    .from(transactions)
    .where(and(eq(transactions.status, 'uncategorised'), lte(transactions.date, lockDate)));
  return row?.rowCount ?? 0;
}
