import {resolveSplitLines} from '../../services/imports/createRecords';
import type {PreviewRow} from '../../services/imports/preview';
import type {ReferenceData} from '../../services/settings/referenceData';
import {isAutoApplied} from '../../services/transactions/transactionRecord';
import type {Tone} from '../../theme/tokens';
import type {Formatter} from '../../utils/formatter';

interface RowFlag {
  label: string;
  explanation: string;
  tone: Tone;
}

/** Returns why a row needs a second look, or null for an ordinary row. */
export function describeFlag(
  {match, isLocked, source}: PreviewRow,
  {formatDate}: Formatter,
): RowFlag | null {
  if (match) {
    const date = formatDate(match.date, 'short');
    const subject = `“${match.displayPayee}” of ${formatDate(match.date)}`;
    if (match.kind === 'repeat') {
      return {
        label: `Looks like another, ${date}`,
        explanation: `${subject} has the same amount, but this appears to be a separate transaction.`,
        tone: 'neutral',
      };
    }
    return {
      label:
        match.kind === 'duplicate' ? `Already in your books, ${date}` : `You entered this, ${date}`,
      explanation: `Your books have ${subject} for the same amount. Include this row only if it is a different transaction.`,
      tone: 'warning',
    };
  }
  if (isLocked) {
    return {
      label: `Locked period, ${formatDate(source.date, 'short')}`,
      explanation:
        'Your books are locked on this date. Unlock them in Settings to import this row.',
      tone: 'neutral',
    };
  }
  return source.isOpeningBalance
    ? {
        label: 'Opening balance',
        explanation: 'This is the account’s starting balance, not income or spending.',
        tone: 'neutral',
      }
    : null;
}

export function describeLink(
  {source}: PreviewRow,
  link: NonNullable<PreviewRow['link']>,
  {accounts}: ReferenceData,
): string {
  if (link.kind === 'invoice') {
    return `Pays ${link.invoiceNumber}`;
  }
  const otherAccount = accounts.get(link.otherAccountId ?? -1);
  return otherAccount
    ? `Transfer ${source.amount > 0 ? 'from' : 'to'} ${otherAccount.name}`
    : 'Card repayment';
}

/** Returns the category that importing gives the row without review, or null. */
export function describeCategory(
  {source, suggestion}: PreviewRow,
  reference: ReferenceData,
): string | null {
  if (resolveSplitLines(reference, source)) {
    return 'Split';
  }
  const isApplied =
    suggestion && isAutoApplied(reference, suggestion, source.amount > 0 ? 'in' : 'out');
  return (isApplied && reference.categories.get(suggestion.categoryId)?.name) || null;
}
