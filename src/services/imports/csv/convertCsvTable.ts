import type {IsoDate} from '../../../utils/dates';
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
  StatementAccount,
  StatementRow,
} from '../statement';
import {createAmountReader, parseAmountCell} from './amountReader';
import {sampleRecords} from './profileColumns';
import {CsvTable, getCell} from './readCsvTable';
import {createCurrencyReader, createTextReader, mergeSurplusCells} from './rowReaders';
import {BalanceEntry, MIN_AGREEMENT, fitRunningBalance} from './runningBalance';
import type {CsvRecord} from './tokeniseCsv';
import {findBalanceLabel, findUnbookedStatus} from './vocabulary';

interface DatedEntry extends BalanceEntry {
  date: IsoDate;
}

/** The balances that lines such as "Opening balance" state. */
type StatedBalances = Partial<Record<'opening' | 'closing' | 'other', number>>;

function describeRecord(cells: string[]): string {
  return cells.filter(Boolean).join(' ');
}

/** Derives the balances before and after the rows from a running balance or from balance lines. */
function summariseBalances(entries: DatedEntry[], stated: StatedBalances): StatementAccount {
  const fit = fitRunningBalance(entries);
  const isProven = fit.agreement >= MIN_AGREEMENT;
  const firstDate = entries[0]?.date ?? '';
  const lastDate = entries.at(-1)?.date ?? '';
  const isNewestFirst =
    isProven && firstDate === lastDate ? fit.isNewestFirst : firstDate > lastDate;
  const sign = isProven ? fit.sign : 1;

  let openingBalance: number | null = null;
  let closingAmount: number | null = null;
  let closingDate = '';
  let total = 0;
  for (const {date, amount, balance} of isNewestFirst ? [...entries].reverse() : entries) {
    total += amount;
    closingDate = date > closingDate ? date : closingDate;
    if (balance !== null) {
      closingAmount = sign * balance + 0;
      openingBalance ??= closingAmount - total;
    } else if (closingAmount !== null) {
      closingAmount += amount;
    }
  }
  closingAmount = stated.closing === undefined ? closingAmount : sign * stated.closing;
  return {
    label: '',
    openingBalance: stated.opening === undefined ? openingBalance : sign * stated.opening,
    closingBalance:
      closingAmount === null || closingDate === ''
        ? null
        : {date: closingDate, amount: closingAmount},
  };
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
  const entries: DatedEntry[] = [];
  const statedBalances: StatedBalances = {};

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
      statedBalances[label] = label === 'opening' ? (statedBalances.opening ?? balance) : balance;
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
    rows.push({
      lineNumber: record.lineNumber,
      accountIndex: 0,
      date,
      amount,
      payee,
      note,
      fitid: null,
    });
    if (columns.balance !== null) {
      entries.push({date, amount, balance: readBalance(cells)});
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

  const hasStatedBalances = Object.keys(statedBalances).length > 0;
  const balanceEntries =
    columns.balance === null && hasStatedBalances
      ? rows.map(({date, amount}) => ({date, amount, balance: null}))
      : entries;
  return {
    format: 'csv',
    accounts: [summariseBalances(balanceEntries, statedBalances)],
    rows,
    rejectedRows,
  };
}
