import type {Session} from '../../src/database/database';
import {listBackupTables} from '../../src/services/backup/backupTables';
import {getAccountBalances, getProfit, sumPostings} from '../../src/services/ledger/ledgerTotals';

/** Returns the row counts and the main figures, which no later version may change in old books. */
export async function summariseFixture(session: Session): Promise<object> {
  const tables = await listBackupTables(session.connection);
  const rowCounts: Record<string, unknown> = {};
  for (const {name} of tables.filter(table => table.name !== 'sqlite_sequence')) {
    const {results} = await session.connection.execute(`select count(*) as count from "${name}"`);
    rowCounts[name] = results[0]?.count;
  }
  return {
    rowCounts,
    cashProfit: await getProfit(session, 'cash'),
    accrualProfit: await getProfit(session, 'accrual'),
    accountBalances: Object.fromEntries(await getAccountBalances(session)),
    receivables: await sumPostings(session, {basis: 'accrual', ledgers: ['receivables']}),
    tax: await sumPostings(session, {basis: 'accrual', ledgers: ['tax']}),
  };
}
