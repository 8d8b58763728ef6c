import {getMinorDigits} from '../../../utils/money';
import type {ProgressOptions} from '../../../utils/progress';
import {memoise} from '../../../utils/memoise';
import {visitWithProgress} from '../iteration';
import {isOtherCurrency} from '../parsing/currencies';
import {detectDecimalSeparator} from '../parsing/parseAmounts';
import {rejectDate} from '../parsing/rejections';
import type {
  ColumnMapping,
  ParseSettings,
  RejectedRow,
  Rejection,
  Statement,
  StatementRow,
} from '../statement';
import {RowEntry, StatedBalances, findUnbookedRows, summariseBalances} from './accountBalances';
import {createAmountReader, parseAmountCell} from './amountReader';
import {sampleRecords} from './profileColumns';
import {CsvTable, getCell} from './readCsvTable';
import {createCurrencyReader, createTextReader, mergeSurplusCells} from './rowReaders';
import type {CsvRecord} from './tokeniseCsv';
import {findBalanceLabel, findUnbookedStatus} from '../parsing/vocabulary';

function describeRecord(cells: string[]): string {
  return cells.filter(Boolean).join(' ');
}

/** A file without headings can state its balances in short first and last lines without text. */
function isUnlabelledBalance({headings, records}: CsvTable, record: CsvRecord): boolean {
  return (
    (record === records[0] || record === records.at(-1)) &&
    record.cells.length < headings.length &&
    !headings.some(Boolean)
  );
}

export async function convertCsvTable(
  table: CsvTable,
  settings: ParseSettings & {columns: ColumnMapping},
  currency: string,
  options: ProgressOptions,
): Promise<Statement> {
  const {columns, dateOrder, decimalSeparator, isSignInverted} = settings;
  const minorDigits = getMinorDigits(currency);
  const readAmount = createAmountReader(table, table.records, columns, {
    decimalSeparator,
    minorDigits,
  });
  const readText = createTextReader(table, columns);
  const readCurrency = createCurrencyReader(table, columns, currency);
  const getUnbookedStatus = memoise(findUnbookedStatus);
  const statusColumn = table.roles.indexOf('status');
  const balanceTokens = sampleRecords(table.records).map(({cells}) =>
    table.tokeniseAmount(getCell(cells, columns.balance)),
  );
  const balanceFormat = {...detectDecimalSeparator(balanceTokens, minorDigits), minorDigits};

  const rows: StatementRow[] = [];
  const rejectedRows: RejectedRow[] = [];
  const entries: RowEntry[] = [];
  const statedBalances = table.accountLabels.map((): StatedBalances => ({}));

  function readBalance(cells: string[]): number | null {
    return columns.balance === null
      ? null
      : parseAmountCell(table, getCell(cells, columns.balance), balanceFormat);
  }

  function rejectUndatedRow(cells: string[], hasAmount: boolean): Rejection {
    const dateText = getCell(cells, columns.date);
    const status = getUnbookedStatus(dateText);
    if (status) {
      return {reason: status, value: readText(cells).payee};
    }
    const isDamagedRow = /\d/.test(dateText)
      ? hasAmount || table.readDate(dateText)
      : hasAmount && readText(cells).payee;
    return isDamagedRow
      ? rejectDate(dateText)
      : {reason: 'notTransaction', value: describeRecord(cells)};
  }

  /** Adds the record's row, or returns why it has none. */
  function convertRecord(record: CsvRecord): Rejection | null {
    const {lineNumber, accountIndex = 0, rejectionReason} = record;
    if (rejectionReason) {
      return {reason: rejectionReason, value: describeRecord(record.cells)};
    }
    const cells = mergeSurplusCells(table, columns, record.cells);
    if (cells === null || record === table.incompleteRecord) {
      return {
        reason: cells ? 'incompleteLine' : 'extraColumns',
        value: describeRecord(record.cells),
      };
    }
    const date = table.readDate(getCell(cells, columns.date))?.[dateOrder];
    const writtenAmount = readAmount(cells);
    const hasAmount = typeof writtenAmount === 'number';
    const {payee, note} = readText(cells);

    const label =
      date && payee ? findBalanceLabel(payee) : cells.map(findBalanceLabel).find(Boolean);
    if (label) {
      const balance = readBalance(cells) ?? (hasAmount ? writtenAmount : undefined);
      const stated = statedBalances[accountIndex] ?? {};
      stated[label] = label === 'opening' ? (stated.opening ?? balance) : balance;
      return {reason: 'balanceLine', value: describeRecord(cells)};
    }
    if (date && payee === '' && isUnlabelledBalance(table, record)) {
      return {reason: 'balanceLine', value: describeRecord(cells)};
    }
    const status = statusColumn === -1 ? null : getUnbookedStatus(getCell(cells, statusColumn));
    if (status) {
      return {reason: status, value: payee};
    }
    if (!date) {
      return rejectUndatedRow(cells, hasAmount);
    }
    const currencyMark = readCurrency(cells);
    if (isOtherCurrency(currencyMark, currency)) {
      return {reason: 'otherCurrency', value: currencyMark};
    }
    if (!hasAmount) {
      return writtenAmount;
    }
    if (writtenAmount === 0) {
      return {reason: 'zeroAmount', value: payee};
    }
    const amount = isSignInverted ? -writtenAmount : writtenAmount;
    const row: StatementRow = {lineNumber, accountIndex, date, amount, payee, note, fitid: null};
    rows.push(row);
    if (columns.balance !== null) {
      entries.push({row, amount, balance: readBalance(cells)});
    }
    return null;
  }

  // Titles are not listed, except one that has the form of a transaction.
  for (const {lineNumber, cells} of table.titleRecords) {
    if (table.isDateText(getCell(cells, columns.date)) && typeof readAmount(cells) === 'number') {
      rejectedRows.push({lineNumber, reason: 'notTransaction', value: describeRecord(cells)});
    }
  }
  await visitWithProgress(table.records, options, record => {
    const rejection = convertRecord(record);
    if (rejection) {
      rejectedRows.push({...rejection, lineNumber: record.lineNumber});
    }
  });

  const unbookedRows = findUnbookedRows(entries);
  for (const {lineNumber, payee} of unbookedRows) {
    rejectedRows.push({lineNumber, reason: 'pending', value: payee});
  }
  const hasOnlyStatedBalances =
    columns.balance === null && statedBalances.some(stated => Object.keys(stated).length > 0);
  const balanceEntries = hasOnlyStatedBalances
    ? rows.map(row => ({row, amount: row.amount, balance: null}))
    : entries.filter(({row}) => !unbookedRows.has(row));
  return {
    format: 'csv',
    accounts: table.accountLabels.map((label, index) => ({
      label,
      ...summariseBalances(
        balanceEntries.filter(({row}) => row.accountIndex === index),
        statedBalances[index] ?? {},
      ),
    })),
    rows: unbookedRows.size === 0 ? rows : rows.filter(row => !unbookedRows.has(row)),
    rejectedRows: rejectedRows.sort((left, right) => left.lineNumber - right.lineNumber),
  };
}
