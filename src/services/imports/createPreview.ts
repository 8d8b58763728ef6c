import type {Database, Session} from '../../database/database';
import {transactions} from '../../database/schema';
import {groupBy, requireValue} from '../../utils/collections';
import {DateRange, IsoDate, getDayNumber} from '../../utils/dates';
import {createPayeeParser} from '../../utils/payee';
import {ProgressOptions, createPhaseOptions} from '../../utils/progress';
import {createCategoriser} from '../categorisation/categoriser';
import {matchDepositsToInvoices} from '../invoices/matchDeposits';
import {sumPostings} from '../ledger/ledgerTotals';
import {getAccount} from '../settings/accounts';
import {isDateLocked} from '../settings/lockDate';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {isIdInColumns} from '../settings/references';
import {memoise} from '../../utils/memoise';
import {visitWithProgress} from './iteration';
import type {DatedRow} from './matching/loadCandidates';
import {matchRowsToBooks} from './matching/matchBooks';
import {linkTransfers} from './matching/matchTransfers';
import {ImportPreview, PreviewAccount, PreviewRow, isIncludedByDefault} from './preview';
import type {Statement, StatementAccount} from './statement';

const UNKNOWN_PAYEE = 'No description';
const NO_BALANCES: StatementAccount = {label: '', openingBalance: null, closingBalance: null};

/** Returns the period of `rows`, of which there is at least one. */
export function getRowRange(rows: PreviewRow[]): DateRange {
  let from = requireValue(rows[0], 'The first row').source.date;
  let to = from;
  for (const {source} of rows) {
    from = source.date < from ? source.date : from;
    to = source.date > to ? source.date : to;
  }
  return {from, to};
}

async function stageRows(
  {business}: ReferenceData,
  statement: Statement,
  accountIds: (number | null)[],
  options: ProgressOptions,
): Promise<DatedRow[]> {
  const getNames = createPayeeParser();
  const getRowDayNumber = memoise(getDayNumber);
  const datedRows: DatedRow[] = [];
  await visitWithProgress(statement.rows, options, statementRow => {
    const accountId = accountIds[statementRow.accountIndex];
    if (typeof accountId === 'number') {
      const source =
        statementRow.payee === '' ? {...statementRow, payee: UNKNOWN_PAYEE} : statementRow;
      const row: PreviewRow = {
        index: datedRows.length,
        source,
        accountId,
        names: getNames(source.payee),
        isLocked: isDateLocked(business, source.date),
        match: null,
        link: null,
        suggestion: null,
      };
      datedRows.push({row, dayNumber: getRowDayNumber(source.date)});
    }
  });
  return datedRows;
}

function loadBookBalance(session: Session, accountId: number, date: IsoDate): Promise<number> {
  return sumPostings(session, {
    basis: 'cash',
    ledgers: ['account'],
    accountIds: [accountId],
    to: date,
  });
}

async function describeAccount(
  session: Session,
  reference: ReferenceData,
  statement: Statement,
  {accountId, rows}: {accountId: number; rows: PreviewRow[]},
): Promise<PreviewAccount> {
  const [accountIndex = 0, ...otherIndexes] = new Set(rows.map(row => row.source.accountIndex));
  // The balances of several of the file's accounts say nothing about the one that combines them.
  const fileAccount =
    (otherIndexes.length === 0 && statement.accounts[accountIndex]) || NO_BALANCES;
  const {openingBalance, closingBalance} = fileAccount;
  const needsBookBalance = closingBalance !== null && openingBalance === null;
  return {
    account: getAccount(reference, accountId),
    statement: fileAccount,
    rows,
    range: getRowRange(rows),
    hasTransactions: await isIdInColumns(session, [transactions.accountId], accountId),
    bookBalance: needsBookBalance
      ? await loadBookBalance(session, accountId, closingBalance.date)
      : 0,
  };
}

async function linkInvoices(session: Session, rows: PreviewRow[]): Promise<void> {
  const depositRows = rows.filter(row => row.source.amount > 0 && row.link === null);
  const deposits = depositRows.map(({source: {date, amount, payee, note}}) => ({
    date,
    amount,
    payee: note === '' ? payee : `${payee} ${note}`,
  }));
  const matches = await matchDepositsToInvoices(session, deposits);
  depositRows.forEach((row, index) => {
    const match = matches[index];
    row.link = match ? {kind: 'invoice', ...match} : null;
  });
}

async function suggestCategories(
  session: Session,
  reference: ReferenceData,
  rows: PreviewRow[],
  options: ProgressOptions,
): Promise<void> {
  const categorise = await createCategoriser(
    session,
    reference,
    rows.map(row => row.names.normPayee),
  );
  await visitWithProgress(rows, options, row => {
    const {payee, note, amount} = row.source;
    row.suggestion = categorise({
      payee,
      note,
      normPayee: row.names.normPayee,
      amount: Math.abs(amount),
    });
  });
}

/**
 * Compares a statement with the books, and writes nothing. `accountIds` has the destination of each
 * of the statement's accounts, or null to skip it.
 */
export function createImportPreview(
  database: Database,
  statement: Statement,
  accountIds: (number | null)[],
  options: ProgressOptions = {},
): Promise<ImportPreview> {
  return database.read(async session => {
    const reference = await loadReferenceData(session);
    const datedRows = await stageRows(
      reference,
      statement,
      accountIds,
      createPhaseOptions(options, 0, 0.5),
    );
    const rows = datedRows.map(({row}) => row);

    const accounts: PreviewAccount[] = [];
    const groups = groupBy(datedRows, ({row}) => row.accountId);
    for (const [accountId, group] of groups) {
      const start = 0.5 + (0.3 * accounts.length) / groups.size;
      const phase = createPhaseOptions(options, start, start + 0.3 / groups.size);
      const accountRows = group.map(({row}) => row);
      const account = await describeAccount(session, reference, statement, {
        accountId,
        rows: accountRows,
      });
      await matchRowsToBooks(session, reference, group, {accountId, range: account.range}, phase);
      accounts.push(account);
    }

    const newRows = datedRows.filter(({row}) => isIncludedByDefault(row));
    const scopes = accounts.map(({account, range}) => ({accountId: account.id, range}));
    await linkTransfers(session, reference, newRows, scopes);
    await linkInvoices(
      session,
      newRows.map(({row}) => row),
    );
    await suggestCategories(session, reference, rows, createPhaseOptions(options, 0.8, 1));
    return {format: statement.format, accounts, rows, rejectedRows: statement.rejectedRows};
  });
}
