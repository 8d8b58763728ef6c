// What a statement's balances say about its rows and about the account's opening balance.
import type {Account} from '../../types';
import {sumBy} from '../../utils/collections';
import type {IsoDate} from '../../utils/dates';
import {getRowRange} from './createPreview';
import {
  ImportChoices,
  ImportPreview,
  PreviewAccount,
  PreviewRow,
  listIncludedRows,
} from './preview';

export interface OpeningProposal {
  /**
   * `required`: the rows start before the account's opening balance, which already counts them.
   * `stated`: the account is empty, and the file states its balance before the rows.
   * `derived`: the account is empty, and that balance follows from the file's closing balance.
   */
  kind: 'required' | 'stated' | 'derived';
  /** The date of the first row outside the locked period; `amount` is the balance at its start. */
  date: IsoDate;
  amount: number;
}

function sumRows(rows: PreviewRow[]): number {
  return sumBy(rows, row => row.source.amount);
}

/** Returns by how much the file's closing balance exceeds its opening balance plus its rows. */
function measureFileDifference({statement, rows}: PreviewAccount): number | null {
  const {openingBalance, closingBalance} = statement;
  return openingBalance === null || closingBalance === null
    ? null
    : closingBalance.amount - openingBalance - sumRows(rows);
}

function proposeForEmptyAccount(
  previewAccount: PreviewAccount,
  includedRows: PreviewRow[],
): Omit<OpeningProposal, 'date'> | null {
  const {statement, rows} = previewAccount;
  const openingRow = rows.find(row => row.source.isOpeningBalance && !includedRows.includes(row));
  if (openingRow) {
    return {kind: 'stated', amount: openingRow.source.amount};
  }
  if (statement.openingBalance !== null) {
    const kind = measureFileDifference(previewAccount) === 0 ? 'stated' : 'derived';
    return {kind, amount: statement.openingBalance};
  }
  const {closingBalance} = statement;
  const countedRows = rows.filter(row => row.source.date <= (closingBalance?.date ?? ''));
  return closingBalance && {kind: 'derived', amount: closingBalance.amount - sumRows(countedRows)};
}

export function proposeOpeningBalance(
  previewAccount: PreviewAccount,
  choices: ImportChoices,
): OpeningProposal | null {
  const {account, rows, range, hasTransactions} = previewAccount;
  const includedRows = listIncludedRows(rows, choices);
  if (includedRows.length === 0) {
    return null;
  }
  const date = getRowRange(rows.filter(row => !row.isLocked)).from;
  if (account.openingBalance !== 0) {
    const earlierRows = includedRows.filter(row => row.source.date < account.openingDate);
    const statedAmount = date === range.from ? previewAccount.statement.openingBalance : null;
    const amount = statedAmount ?? account.openingBalance - sumRows(earlierRows);
    return earlierRows.length > 0 ? {kind: 'required', date, amount} : null;
  }
  if (hasTransactions || rows.some(row => row.isLocked)) {
    return null;
  }
  const proposal = proposeForEmptyAccount(previewAccount, includedRows);
  return proposal && proposal.amount !== 0 ? {...proposal, date} : null;
}

/** Returns the opening balance that committing sets, or null when it keeps the account's own. */
export function getChosenOpeningBalance(
  {account}: PreviewAccount,
  proposal: OpeningProposal | null,
  choices: ImportChoices,
): number | null {
  if (proposal === null) {
    return null;
  }
  const choice = choices.openingBalances.get(account.id);
  const defaultAmount = proposal.kind === 'stated' ? proposal.amount : null;
  return choice === undefined ? defaultAmount : choice;
}

/**
 * Returns by how much the bank's closing balance exceeds what the rows add up to. Without an opening
 * balance in the file, the rows are added to the books. Null when there is nothing to compare.
 */
export function measureBalanceDifference(
  previewAccount: PreviewAccount,
  choices: ImportChoices,
): number | null {
  const {account, statement, rows, hasTransactions, bookBalance} = previewAccount;
  const {openingBalance, closingBalance} = statement;
  if (openingBalance !== null || closingBalance === null) {
    // A single balance cannot disagree with itself.
    return rows.length > 1 ? measureFileDifference(previewAccount) : null;
  }
  const proposal = proposeOpeningBalance(previewAccount, choices);
  if (!hasTransactions && account.openingBalance === 0 && proposal) {
    return null;
  }
  const chosenOpening = getChosenOpeningBalance(previewAccount, proposal, choices);
  const countedOpening = account.openingDate <= closingBalance.date ? account.openingBalance : 0;
  const openingChange = chosenOpening === null ? 0 : chosenOpening - countedOpening;
  const countedRows = listIncludedRows(rows, choices).filter(
    row => row.source.date <= closingBalance.date,
  );
  return closingBalance.amount - (bookBalance + openingChange + sumRows(countedRows));
}

/** Returns the first account whose earlier opening balance the user has yet to give. */
export function findOpeningQuestion(
  {accounts}: ImportPreview,
  choices: ImportChoices,
): {account: Account; proposal: OpeningProposal} | null {
  for (const previewAccount of accounts) {
    const {account} = previewAccount;
    const isUnanswered = account.openingBalance !== 0 && !choices.openingBalances.has(account.id);
    const proposal = isUnanswered ? proposeOpeningBalance(previewAccount, choices) : null;
    if (proposal) {
      return {account, proposal};
    }
  }
  return null;
}
