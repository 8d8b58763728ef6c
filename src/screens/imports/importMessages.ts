import type {ImportResult} from '../../services/imports/commitImport';
import {
  CurrencyMismatchError,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  UnreadableReason,
  UnreadableStatementError,
} from '../../services/imports/statementErrors';
import {formatCount} from '../../utils/text';

export interface FileProblem {
  title: string;
  message: string;
}

const EXPORT_ADVICE = 'In your online banking, export your transactions as CSV, OFX or QIF.';
const SPLIT_ADVICE = 'Export a shorter period from your bank, and import one period at a time.';

const FILE_PROBLEMS: Record<UnreadableReason, FileProblem> = {
  empty: {title: 'This file is empty', message: `The download may have failed. ${EXPORT_ADVICE}`},
  pdf: {
    title: 'This is a PDF',
    message: `A PDF statement can’t be read reliably. ${EXPORT_ADVICE}`,
  },
  spreadsheet: {
    title: 'This is a spreadsheet or a ZIP file',
    message: `Save the spreadsheet as CSV, or unzip the file. ${EXPORT_ADVICE}`,
  },
  image: {title: 'This is a picture', message: `For a receipt, use Scan receipt. ${EXPORT_ADVICE}`},
  binary: {title: 'This is not a text file', message: EXPORT_ADVICE},
  markup: {
    title: 'This is a web page or a data file',
    message: `HTML, XML and JSON can’t be imported. ${EXPORT_ADVICE}`,
  },
  truncated: {
    title: 'This file is cut off',
    message: 'It ends before the statement does. Download it from your bank again.',
  },
  tooLarge: {
    title: `This file is larger than ${MAX_FILE_BYTES / 1_000_000} MB`,
    message: SPLIT_ADVICE,
  },
  tooManyRows: {
    title: `This file has more than ${formatCount(MAX_ROW_COUNT, 'row')}`,
    message: SPLIT_ADVICE,
  },
  noTransactions: {
    title: 'No transactions in this file',
    message: `No line has both a date and an amount. Check the period you chose. ${EXPORT_ADVICE}`,
  },
};

/** Returns the user's words for an error that the file caused, or null for any other error. */
export function describeFileProblem(error: unknown): FileProblem | null {
  if (error instanceof CurrencyMismatchError) {
    return {
      title: `This statement is in ${error.fileCurrency}`,
      message: `Your books are in ${error.booksCurrency}, and Ledgerwren doesn’t convert currencies, so its amounts would be wrong. Choose a statement in ${error.booksCurrency}.`,
    };
  }
  return error instanceof UnreadableStatementError ? FILE_PROBLEMS[error.reason] : null;
}

export function describeImportResult(result: ImportResult): string {
  const {addedCount, matchedCount, paymentCount, receiptCount} = result;
  return [
    addedCount > 0 ? `Imported ${formatCount(addedCount, 'transaction')}` : 'Nothing new to import',
    matchedCount > 0 && `${formatCount(matchedCount, 'entry', 'entries')} matched`,
    paymentCount > 0 && `${formatCount(paymentCount, 'invoice payment')} recorded`,
    receiptCount > 0 && `${formatCount(receiptCount, 'receipt')} attached`,
  ]
    .filter(Boolean)
    .join(' · ');
}
