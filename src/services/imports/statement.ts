// The format-independent result of reading a bank statement.
import type {ImportBatch} from '../../types';
import type {IsoDate} from '../../utils/dates';

export type StatementFormat = ImportBatch['format'];
export type FileDateOrder = 'DMY' | 'MDY' | 'YMD';
export type DecimalSeparator = '.' | ',';

/** A question that the file cannot answer, so that the user must. */
export type RequiredInput = 'columns' | 'dateOrder' | 'sign';

/** Zero-based column indexes of a CSV file; null where the file has no such column. */
export interface ColumnMapping {
  date: number | null;
  /** The single amount column. It excludes `debit` and `credit`. */
  amount: number | null;
  debit: number | null;
  credit: number | null;
  /** Says whether an unsigned `amount` is money in or out. */
  direction: number | null;
  /** A charge that leaves the account in addition to `amount`. */
  fee: number | null;
  balance: number | null;
  /** The first of these that is filled names the payee. */
  counterparties: number[];
  /** Joined, they are the payee of a row without a counterparty, and otherwise part of its note. */
  descriptions: number[];
  notes: number[];
}

/** The decisions that turn a file's text into dates and amounts. */
export interface ParseSettings {
  /** Null for OFX and QIF. */
  columns: ColumnMapping | null;
  dateOrder: FileDateOrder;
  decimalSeparator: DecimalSeparator;
  /** Whether the file writes money out as positive amounts. */
  isSignInverted: boolean;
}

export interface StatementSplit {
  categoryName: string;
  amount: number;
}

export interface StatementRow {
  lineNumber: number;
  /** The index into `Statement.accounts`. */
  accountIndex: number;
  date: IsoDate;
  /** Minor units, money in positive; never zero. */
  amount: number;
  payee: string;
  note: string;
  fitid: string | null;
  splits?: StatementSplit[];
  /** Set on the record with which a QIF file states an account's starting balance. */
  isOpeningBalance?: boolean;
}

export type RejectionReason =
  | 'missingDate'
  | 'invalidDate'
  | 'missingAmount'
  | 'invalidAmount'
  | 'zeroAmount'
  | 'unknownDirection'
  | 'otherCurrency'
  | 'pending'
  | 'cancelled'
  | 'balanceLine'
  | 'notTransaction'
  | 'extraColumns'
  | 'incompleteLine';

export interface Rejection {
  reason: RejectionReason;
  /** The text that caused the rejection. */
  value: string;
}

export interface RejectedRow extends Rejection {
  lineNumber: number;
}

export interface DatedBalance {
  date: IsoDate;
  /** Negative when money is owed. */
  amount: number;
}

export interface StatementAccount {
  /** The account's name or number in the file; empty when it has none. */
  label: string;
  /** The balance before the first row. */
  openingBalance: number | null;
  closingBalance: DatedBalance | null;
}

export interface Statement {
  format: StatementFormat;
  accounts: StatementAccount[];
  /** In file order. */
  rows: StatementRow[];
  rejectedRows: RejectedRow[];
}
