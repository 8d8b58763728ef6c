import type {Session} from '../../database/database';
import type {FileStore} from '../../platform/files';
import {formatDecimal, getMinorDigits} from '../../utils/money';
import type {ProgressOptions} from '../../utils/progress';
import {LedgerAccount, getLedgerAccount} from '../ledger/ledgerAccounts';
import {TAX_DISCLAIMER} from '../reports/taxDisclaimer';
import {loadReferenceData} from '../settings/referenceData';
import {
  JOURNAL_ID_QUERY,
  JournalLine,
  getEntryDescription,
  getEntryReference,
  isSameEntry,
  loadJournalLines,
} from './journalLines';
import {writeInChunks} from './writeInChunks';

const ACCOUNT_COLUMN_WIDTH = 44;
const AMOUNT_COLUMN_WIDTH = 12;

/** A line break ends a field, two spaces end an account name, and ";" starts a comment. */
function sanitiseText(text: string): string {
  return text.replace(/[\s\p{Cc};]+/gu, ' ').trim();
}

/** Returns a name such as "expenses:6250 Office". A colon in the user's text would nest it. */
export function formatJournalAccount({accountClass, code, name}: LedgerAccount): string {
  return `${accountClass}:${sanitiseText(`${code} ${name}`.replaceAll(':', ' '))}`;
}

/** The code in parentheses keeps a description that starts with "*", "!" or "(" as text. */
function formatEntryHeader(line: JournalLine): string {
  const code = sanitiseText(getEntryReference(line).replace(/[()]/g, ' '));
  return `\n${line.date} (${code}) ${sanitiseText(getEntryDescription(line))}\n`;
}

/** Writes the accrual journal in the plain-text format of hledger. */
export async function writeJournalText(
  session: Session,
  files: FileStore,
  path: string,
  options: ProgressOptions = {},
): Promise<void> {
  const reference = await loadReferenceData(session);
  const {currency, name: businessName} = reference.business;
  const minorDigits = getMinorDigits(currency);
  const accountNames = new Map<string, string>();
  let previousLine: JournalLine | undefined;

  function getAccountName(line: JournalLine): string {
    const key = `${line.ledger} ${line.accountId} ${line.categoryId}`;
    const name = accountNames.get(key) ?? formatJournalAccount(getLedgerAccount(reference, line));
    accountNames.set(key, name);
    return name;
  }

  function formatLine(line: JournalLine): string {
    const entryHeader = isSameEntry(line, previousLine) ? '' : formatEntryHeader(line);
    previousLine = line;
    const account = getAccountName(line).padEnd(ACCOUNT_COLUMN_WIDTH);
    const amount = formatDecimal(line.amount, minorDigits).padStart(AMOUNT_COLUMN_WIDTH);
    return `${entryHeader}    ${account}  ${amount} ${currency}\n`;
  }

  async function formatChunk(ids: number[]): Promise<string> {
    return (await loadJournalLines(session, ids)).map(formatLine).join('');
  }

  const header = [
    `; ${sanitiseText(businessName)}, accrual basis, exported ${session.today}`,
    `; ${TAX_DISCLAIMER}`,
    '',
    // Declares the decimal point, without which 1.000 KWD could be read as one thousand.
    `commodity 1000.${'0'.repeat(minorDigits)} ${currency}`,
    '',
  ].join('\n');
  const content = {header, idQuery: JOURNAL_ID_QUERY, formatChunk};
  await writeInChunks(session, files, path, content, options);
}
