// The staged import: what committing would do with each row, and the user's changes to that.
import type {Account, Suggestion} from '../../types';
import type {DateRange, IsoDate} from '../../utils/dates';
import type {PayeeNames} from '../../utils/payee';
import type {RejectedRow, StatementAccount, StatementFormat, StatementRow} from './statement';

/** A transaction in the books that a row resembles. */
export interface BookMatch {
  /**
   * `duplicate`: the same transaction. `repeat`: it looks the same, but the evidence says that it is
   * another purchase. `entry`: a typed payment or transfer that the row's text names.
   * `possibleEntry`: a typed payment or transfer that matches only in account, amount and date.
   */
  kind: 'duplicate' | 'repeat' | 'entry' | 'possibleEntry';
  transactionId: number;
  date: IsoDate;
  displayPayee: string;
  isBankLine: boolean;
}

export interface InvoiceLink {
  kind: 'invoice';
  invoiceId: number;
  invoiceNumber: string;
  amount: number;
}

/** Has no other side for a card repayment whose bank account is not imported yet. */
export interface TransferLink {
  kind: 'transfer';
  otherAccountId?: number;
  /** The other side, when it is in the books. */
  otherTransactionId?: number;
  /** The other side, when it is in the same file. */
  otherRowIndex?: number;
}

export interface PreviewRow {
  /** The index into `ImportPreview.rows`. */
  index: number;
  source: StatementRow;
  accountId: number;
  names: PayeeNames;
  /** Dated in the locked period, so it cannot be included. */
  isLocked: boolean;
  match: BookMatch | null;
  link: InvoiceLink | TransferLink | null;
  suggestion: Suggestion | null;
}

export interface PreviewAccount {
  account: Account;
  statement: StatementAccount;
  /** In file order. */
  rows: PreviewRow[];
  range: DateRange;
  hasTransactions: boolean;
  /** The books' balance on the statement's closing date, before this import. */
  bookBalance: number;
}

export interface ImportPreview {
  format: StatementFormat;
  accounts: PreviewAccount[];
  /** In file order. */
  rows: PreviewRow[];
  rejectedRows: RejectedRow[];
}

/** The user's departures from the preview's defaults. */
export interface ImportChoices {
  /** By row index. */
  includeOverrides: ReadonlyMap<number, boolean>;
  /** The rows whose invoice or transfer link is declined. */
  declinedLinks: ReadonlySet<number>;
  /** By account id: the balance before the file's rows, or null to leave the account's. */
  openingBalances: ReadonlyMap<number, number | null>;
}

export const DEFAULT_CHOICES: ImportChoices = {
  includeOverrides: new Map(),
  declinedLinks: new Set(),
  openingBalances: new Map(),
};

export function isIncludedByDefault({isLocked, match, source}: PreviewRow): boolean {
  return !isLocked && !source.isOpeningBalance && (match === null || match.kind === 'repeat');
}

export function isRowIncluded(row: PreviewRow, {includeOverrides}: ImportChoices): boolean {
  return !row.isLocked && (includeOverrides.get(row.index) ?? isIncludedByDefault(row));
}

export function listIncludedRows(rows: PreviewRow[], choices: ImportChoices): PreviewRow[] {
  return rows.filter(row => isRowIncluded(row, choices));
}

/** Returns the link that committing makes. A transfer within the file needs both of its rows. */
export function getAcceptedLink(
  {rows}: ImportPreview,
  row: PreviewRow,
  choices: ImportChoices,
): PreviewRow['link'] {
  const {link} = row;
  if (link === null || choices.declinedLinks.has(row.index)) {
    return null;
  }
  const otherRow = link.kind === 'transfer' ? rows[link.otherRowIndex ?? -1] : undefined;
  const isOtherRowAccepted =
    !otherRow || (isRowIncluded(otherRow, choices) && !choices.declinedLinks.has(otherRow.index));
  return isOtherRowAccepted ? link : null;
}

/** Lists the rows about which the user must say whether they are an entry that was typed. */
export function listUndecidedRows({rows}: ImportPreview, choices: ImportChoices): PreviewRow[] {
  return rows.filter(
    ({match, index, isLocked}) =>
      match?.kind === 'possibleEntry' && !isLocked && !choices.includeOverrides.has(index),
  );
}

export function setRowsIncluded(
  choices: ImportChoices,
  rows: PreviewRow[],
  isIncluded: boolean,
): ImportChoices {
  const includeOverrides = new Map(choices.includeOverrides);
  rows.forEach(row => includeOverrides.set(row.index, isIncluded));
  return {...choices, includeOverrides};
}

/** Accepts or declines the row's link, for both rows of a transfer within the file. */
export function setLinkAccepted(
  choices: ImportChoices,
  {index, link}: PreviewRow,
  isAccepted: boolean,
): ImportChoices {
  const declinedLinks = new Set(choices.declinedLinks);
  const otherRowIndex = link?.kind === 'transfer' ? link.otherRowIndex : undefined;
  for (const rowIndex of [index, otherRowIndex ?? index]) {
    if (isAccepted) {
      declinedLinks.delete(rowIndex);
    } else {
      declinedLinks.add(rowIndex);
    }
  }
  return {...choices, declinedLinks};
}

export function setOpeningBalance(
  choices: ImportChoices,
  accountId: number,
  amount: number | null,
): ImportChoices {
  return {...choices, openingBalances: new Map(choices.openingBalances).set(accountId, amount)};
}
