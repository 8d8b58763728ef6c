// OFX and QIF name each field, so both are tokenised to one shape and converted by the same code.
import {getMinorDigits} from '../../../utils/money';
import {isBoilerplateOnly} from '../../../utils/payee';
import type {ProgressOptions} from '../../../utils/progress';
import {findBalanceLabel} from './vocabulary';
import {visitWithProgress} from '../iteration';
import type {ParseSettings, Rejection, Statement, StatementRow} from '../statement';
import {isOtherCurrency} from './currencies';
import {AmountTokeniser, convertToMinorUnits} from './parseAmounts';
import type {DateReader} from './parseDates';
import {rejectAmount, rejectDate} from './rejections';

export interface SourceRecord {
  lineNumber: number;
  accountIndex: number;
  dateText: string;
  amountText: string;
  payee: string;
  note: string;
  fitid: string | null;
  /** The code of the amount's currency, where the file states it. */
  currency: string | null;
  splits: {categoryName: string; amountText: string}[];
  isOpeningBalance?: boolean;
  /** Set when the record is not a booked bank transaction. */
  rejection?: Rejection;
}

export interface SourceAccount {
  label: string;
  isCard: boolean;
  balanceText: string;
  balanceDateText: string;
}

export interface RecordSource {
  format: 'ofx' | 'qif';
  accounts: SourceAccount[];
  records: SourceRecord[];
  /** Whether the file has transactions of a debit type and yet no negative amount. */
  hasUnsignedDebits: boolean;
  readDate: DateReader;
  tokeniseAmount: AmountTokeniser;
}

/** Returns a record's payee and note. The memo names the payee when the name does not. */
export function combineNameAndMemo(name: string, memo: string): {payee: string; note: string} {
  if (name === '' || memo === '' || memo === name) {
    return {payee: name || memo, note: ''};
  }
  return isBoilerplateOnly(name)
    ? {payee: memo.includes(name) ? memo : `${name} ${memo}`, note: ''}
    : {payee: name, note: memo};
}

export async function convertRecords(
  source: RecordSource,
  settings: ParseSettings,
  currency: string,
  options: ProgressOptions,
): Promise<Statement> {
  const minorDigits = getMinorDigits(currency);

  function parseAmount(text: string): number | null {
    const token = source.tokeniseAmount(text);
    const amount = token && convertToMinorUnits(token, settings.decimalSeparator, minorDigits);
    return amount !== null && settings.isSignInverted ? 0 - amount : amount;
  }

  function convertRecord(record: SourceRecord): StatementRow | Rejection {
    const {lineNumber, accountIndex, payee, note, fitid, isOpeningBalance} = record;
    if (record.rejection) {
      return record.rejection;
    }
    if (!isOpeningBalance && findBalanceLabel(payee)) {
      return {reason: 'balanceLine', value: payee};
    }
    if (isOtherCurrency(record.currency, currency)) {
      return {reason: 'otherCurrency', value: record.currency};
    }
    const date = source.readDate(record.dateText)?.[settings.dateOrder];
    if (!date) {
      return rejectDate(record.dateText);
    }
    const amount = parseAmount(record.amountText);
    if (!amount) {
      return amount === 0 ? {reason: 'zeroAmount', value: payee} : rejectAmount(record.amountText);
    }
    const splits = record.splits.map(({categoryName, amountText}) => ({
      categoryName,
      amount: parseAmount(amountText) ?? 0,
    }));
    return {lineNumber, accountIndex, date, amount, payee, note, fitid, splits, isOpeningBalance};
  }

  const statement: Statement = {format: source.format, accounts: [], rows: [], rejectedRows: []};
  const lastDates: string[] = [];
  await visitWithProgress(source.records, options, record => {
    const result = convertRecord(record);
    if ('reason' in result) {
      statement.rejectedRows.push({...result, lineNumber: record.lineNumber});
      return;
    }
    statement.rows.push(result);
    if (result.date > (lastDates[result.accountIndex] ?? '')) {
      lastDates[result.accountIndex] = result.date;
    }
  });
  statement.accounts = source.accounts.map(({label, balanceText, balanceDateText}, index) => {
    const amount = parseAmount(balanceText);
    const date = source.readDate(balanceDateText)?.YMD ?? lastDates[index];
    const closingBalance = amount !== null && date ? {date, amount} : null;
    return {label, openingBalance: null, closingBalance};
  });
  return statement;
}
