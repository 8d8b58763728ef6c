import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {categories, rules, splitLines, transactions} from '../../database/schema';
import type {Category, SplitLine, TransactionRecord} from '../../types';
import {splitIntoChunks} from '../../utils/collections';
import {ProgressOptions, reportProgress} from '../../utils/progress';
import {loadTransactions} from '../transactions/loadTransactions';
import {storeTransactions} from '../transactions/storeTransactions';
import {NO_TAX, isTaxPostedFor} from '../transactions/tax';
import {applySuggestion} from '../transactions/transactionRecord';
import {ReferenceData, loadReferenceData} from './referenceData';
import {isIdInColumns, listReferringColumns} from './references';

const RECORDS_PER_CHUNK = 500;

type LineTax = Pick<SplitLine, 'taxCodeId' | 'taxAmount' | 'isTaxPosted'>;

/** Default categories have a fixed meaning, and the categories of invoices stay what they were. */
export async function isCategoryTypeFixed(session: Session, category: Category): Promise<boolean> {
  const changeableTables: unknown[] = [transactions, splitLines, rules];
  const invoiceColumns = listReferringColumns(categories).filter(
    column => !changeableTables.includes(column.table),
  );
  return category.key !== null || isIdInColumns(session, invoiceColumns, category.id);
}

/** A transfer has no tax. Otherwise the tax stays, and only whether it is reclaimable may change. */
function convertLineTax(
  {business}: ReferenceData,
  {taxCodeId, taxAmount, isTaxPosted}: LineTax,
  previousType: Category['type'],
  type: Category['type'],
): LineTax {
  if (type === 'transfer') {
    return {taxCodeId: null, taxAmount: 0, isTaxPosted: false};
  }
  const isPostedNow = isTaxPostedFor(business, type);
  const isTreatmentChanged = isPostedNow !== isTaxPostedFor(business, previousType);
  return {taxCodeId, taxAmount, isTaxPosted: isTreatmentChanged ? isPostedNow : isTaxPosted};
}

/** Posts the transactions of `previous` again, after the stored category has changed to `type`. */
export async function repostCategory(
  session: Session,
  previous: Category,
  type: Category['type'],
  options: ProgressOptions,
): Promise<void> {
  const reference = await loadReferenceData(session);

  function convertRecord(record: TransactionRecord): TransactionRecord {
    if (record.splits.length > 0) {
      const splits = record.splits.map(line =>
        line.categoryId === previous.id
          ? {...line, ...convertLineTax(reference, line, previous.type, type)}
          : line,
      );
      return {...record, splits};
    }
    const tax =
      type === 'transfer' ? NO_TAX : convertLineTax(reference, record, previous.type, type);
    // An AI suggestion may now run against the direction of the money, which needs a review.
    return record.status === 'suggested' && record.suggestion
      ? applySuggestion(reference, {...record, ...tax}, record.suggestion)
      : {...record, ...tax};
  }

  const rows = await selectRows(
    session,
    {id: transactions.id},
    sql`${transactions} where ${transactions.categoryId} = ${previous.id} or ${transactions.id} in
      (select ${splitLines.transactionId} from ${splitLines} where ${splitLines.categoryId} = ${previous.id})`,
  );
  const ids = rows.map(row => row.id);
  for (const [index, chunk] of splitIntoChunks(ids, RECORDS_PER_CHUNK).entries()) {
    await reportProgress(options, (index * RECORDS_PER_CHUNK) / ids.length);
    const records = await loadTransactions(session, chunk);
    await storeTransactions(session, reference, records.map(convertRecord));
  }
}
