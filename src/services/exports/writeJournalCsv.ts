import type {Session} from '../../database/database';
import type {FileStore} from '../../platform/files';
import type {ProgressOptions} from '../../utils/progress';
import {getLedgerAccount} from '../ledger/ledgerAccounts';
import {loadReferenceData} from '../settings/referenceData';
import {BYTE_ORDER_MARK, CsvRow, formatCsvRows} from './csv';
import {
  JOURNAL_ID_QUERY,
  JournalLine,
  getEntryDescription,
  getEntryReference,
  isSameEntry,
  loadJournalLines,
} from './journalLines';
import {createExportFormatter, writeInChunks} from './writeInChunks';

const COLUMNS = [
  'Journal number',
  'Date',
  'Reference',
  'Description',
  'Ledger code',
  'Account',
  'Debit',
  'Credit',
  'Tax code',
  'Currency',
];

/**
 * Writes the accrual journal with one row a posting. Accounting packages read it, so it has commas
 * and a decimal point in every locale.
 */
export async function writeJournalCsv(
  session: Session,
  files: FileStore,
  path: string,
  options: ProgressOptions = {},
): Promise<void> {
  const reference = await loadReferenceData(session);
  const formatter = createExportFormatter(reference);
  let previousLine: JournalLine | undefined;
  let journalNumber = 0;

  function createRow(line: JournalLine): CsvRow {
    journalNumber += isSameEntry(line, previousLine) ? 0 : 1;
    previousLine = line;
    const account = getLedgerAccount(reference, line);
    const magnitude = formatter.formatAmountInput(Math.abs(line.amount));
    return [
      journalNumber,
      line.date,
      getEntryReference(line),
      getEntryDescription(line),
      account.code,
      account.name,
      line.amount >= 0 ? magnitude : '',
      line.amount < 0 ? magnitude : '',
      reference.taxCodes.get(line.taxCodeId ?? 0)?.code ?? '',
      reference.business.currency,
    ];
  }

  async function formatChunk(ids: number[]): Promise<string> {
    return formatCsvRows((await loadJournalLines(session, ids)).map(createRow), formatter);
  }

  const header = BYTE_ORDER_MARK + formatCsvRows([COLUMNS], formatter);
  const content = {header, idQuery: JOURNAL_ID_QUERY, formatChunk};
  await writeInChunks(session, files, path, content, options);
}
