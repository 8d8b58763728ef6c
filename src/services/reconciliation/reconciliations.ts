import {and, desc, eq, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {postings, reconciliations} from '../../database/schema';
import {sumBy} from '../../utils/collections';
import type {IsoDate} from '../../utils/dates';
import {sumPostings} from '../ledger/ledgerTotals';
import {PostingFilter, createPostingCondition} from '../ledger/postingFilter';

export type Reconciliation = typeof reconciliations.$inferSelect;

/** An account's balance at the end of `date`, as the bank states it. */
export type StatementBalance = Pick<Reconciliation, 'accountId' | 'date' | 'balance'>;

export interface ReconciliationStatus extends Reconciliation {
  /** The statement's balance minus the books' today. Not 0 when the books changed afterwards. */
  difference: number;
}

export class BalanceMismatchError extends Error {
  constructor({accountId, date, balance}: StatementBalance, bookBalance: number) {
    super(`Account ${accountId} has the balance ${bookBalance} on ${date}, received ${balance}`);
  }
}

/** Returns the filter for the postings that make up an account's balance at the end of `date`. */
export function createBalanceFilter(accountId: number, date?: IsoDate): PostingFilter {
  return {basis: 'cash', ledgers: ['account'], accountIds: [accountId], to: date};
}

export function getBookBalance(
  session: Session,
  accountId: number,
  date: IsoDate,
): Promise<number> {
  return sumPostings(session, createBalanceFilter(accountId, date));
}

/** Lists an account's reconciliations, latest first, each compared with the books as they are. */
export async function listReconciliations(
  session: Session,
  accountId: number,
): Promise<ReconciliationStatus[]> {
  const rows = await session.db
    .select()
    .from(reconciliations)
    .where(eq(reconciliations.accountId, accountId))
    .orderBy(desc(reconciliations.date));
  if (!rows[0]) {
    return [];
  }
  const condition = createPostingCondition(createBalanceFilter(accountId, rows[0].date));
  const dailyTotals = await selectRows(
    session,
    {date: postings.date, amount: sql<number>`sum(${postings.amount})`},
    sql`${postings} where ${condition} group by ${postings.date}`,
  );
  return rows.map(row => ({
    ...row,
    difference: row.balance - sumBy(dailyTotals, day => (day.date <= row.date ? day.amount : 0)),
  }));
}

/** Marks the account as agreed up to the statement's date. The balances must be equal. */
export function markAccountAgreed(database: Database, statement: StatementBalance): Promise<void> {
  const {accountId, date, balance} = statement;
  return database.write(async session => {
    const bookBalance = await getBookBalance(session, accountId, date);
    if (bookBalance !== balance) {
      throw new BalanceMismatchError(statement, bookBalance);
    }
    await session.db
      .delete(reconciliations)
      .where(and(eq(reconciliations.accountId, accountId), eq(reconciliations.date, date)));
    await session.db
      .insert(reconciliations)
      .values({accountId, date, balance, createdAt: session.now});
  });
}

export function deleteReconciliation(database: Database, reconciliationId: number): Promise<void> {
  return database.write(async ({db}) => {
    await db.delete(reconciliations).where(eq(reconciliations.id, reconciliationId));
  });
}
