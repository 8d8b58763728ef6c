import {desc, getTableColumns, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {importBatches, importStatements} from '../../database/schema';
import type {ImportBatch} from '../../types';
import type {DateRange} from '../../utils/dates';

export interface ImportHistoryEntry extends ImportBatch {
  statements: (DateRange & {accountId: number})[];
}

/** Lists every import, latest first. */
export function listImports(session: Session): Promise<ImportHistoryEntry[]> {
  const {accountId, firstDate, lastDate, importBatchId} = importStatements;
  const statements = sql<ImportHistoryEntry['statements']>`json((
    select json_group_array(json_object('accountId', ${accountId}, 'from', ${firstDate}, 'to', ${lastDate}))
    from ${importStatements} where ${importBatchId} = ${importBatches.id}))`;
  return selectRows(
    session,
    {...getTableColumns(importBatches), statements},
    sql`${importBatches} order by ${desc(importBatches.id)}`,
  );
}

/** Returns the account into which each account label of a file was last imported. */
export async function loadAccountIdsByLabel(session: Session): Promise<Map<string, number>> {
  const {accountLabel, accountId, id} = importStatements;
  const rows = await selectRows(
    session,
    {accountLabel, accountId},
    sql`${importStatements} where ${accountLabel} <> '' order by ${id}`,
  );
  return new Map(rows.map(row => [row.accountLabel, row.accountId]));
}
