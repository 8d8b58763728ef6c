import {and, desc, eq, isNotNull, isNull} from 'drizzle-orm';
import type {Session} from '../../database/database';
import {importBatches, importStatements} from '../../database/schema';
import type {IsoDate} from '../../utils/dates';

export interface StatementBalance {
  /** The balance is that at the end of this day. */
  date: IsoDate;
  /** Minor units; negative when money is owed. */
  balance: number;
  fileName: string;
}

/** Returns the latest closing balance that an import into `accountId`, not since undone, stated. */
export async function findLatestStatementBalance(
  session: Session,
  accountId: number,
): Promise<StatementBalance | null> {
  const {closingDate, closingBalance} = importStatements;
  const [row] = await session.db
    .select({date: closingDate, balance: closingBalance, fileName: importBatches.fileName})
    .from(importStatements)
    .innerJoin(importBatches, eq(importBatches.id, importStatements.importBatchId))
    .where(
      and(
        eq(importStatements.accountId, accountId),
        isNotNull(closingDate),
        isNull(importBatches.undoneAt),
      ),
    )
    .orderBy(desc(closingDate), desc(importStatements.id))
    .limit(1);
  return row?.date && row.balance !== null
    ? {date: row.date, balance: row.balance, fileName: row.fileName}
    : null;
}
