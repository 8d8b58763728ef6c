// Turns the included rows of a preview into transaction records.
import type {SplitLine, TransactionRecord} from '../../types';
import {sumBy} from '../../utils/collections';
import {foldText} from '../../utils/text';
import {ReferenceData, getCategoryByKey, listActive} from '../settings/referenceData';
import {calculateCategoryTax} from '../transactions/tax';
import {
  applySuggestion,
  confirmRecord,
  createTransactionRecord,
  setCategory,
} from '../transactions/transactionRecord';
import type {PreviewRow} from './preview';
import type {StatementRow} from './statement';

/** Returns a QIF row's splits when they add up and each names one of the books' categories. */
export function resolveSplitLines(
  reference: ReferenceData,
  {splits, amount}: StatementRow,
): SplitLine[] | null {
  if (!splits || splits.length < 2 || sumBy(splits, split => split.amount) !== amount) {
    return null;
  }
  const categories = listActive(reference.categories);
  const lines = splits.flatMap(split => {
    // QIF writes a subcategory as "Vehicle:Fuel", and a class after a slash.
    const names = foldText(split.categoryName).split(/[:/]/);
    const category = categories.find(({name}) => names.includes(foldText(name)));
    if (!category || split.amount === 0) {
      return [];
    }
    const sign = Math.sign(split.amount * amount);
    const magnitude = Math.abs(split.amount);
    const {taxCodeId, taxAmount, isTaxPosted} = calculateCategoryTax(
      reference,
      category,
      magnitude,
    );
    return {
      amount: sign * magnitude,
      categoryId: category.id,
      taxCodeId,
      taxAmount: sign * taxAmount + 0,
      isTaxPosted,
    };
  });
  return lines.length === splits.length ? lines : null;
}

export function createImportedRecord(
  reference: ReferenceData,
  row: PreviewRow,
  {id, importBatchId, now}: {id: number; importBatchId: number; now: string},
): TransactionRecord {
  const {date, amount, payee, note, fitid} = row.source;
  const record = createTransactionRecord(
    {
      id,
      accountId: row.accountId,
      date,
      amount: Math.abs(amount),
      direction: amount > 0 ? 'in' : 'out',
      payee,
      note,
      bankLine: {importBatchId, fitid, names: row.names},
    },
    now,
  );
  const splits = resolveSplitLines(reference, row.source);
  if (splits) {
    return confirmRecord({...record, splits}, now);
  }
  return row.suggestion ? applySuggestion(reference, record, row.suggestion) : record;
}

/** Makes `record` one side of a transfer. A side that is already confirmed as one keeps its date of confirmation. */
export function convertToTransfer(
  reference: ReferenceData,
  record: TransactionRecord,
  transferId: number | null,
  now: string,
): TransactionRecord {
  const categoryId = getCategoryByKey(reference, 'transfer').id;
  const isConfirmed = record.status === 'confirmed' && record.categoryId === categoryId;
  const side = isConfirmed
    ? record
    : confirmRecord(setCategory(reference, record, categoryId), now);
  return {...side, transferId};
}
