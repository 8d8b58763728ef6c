import {eq} from 'drizzle-orm';
import type {Books} from '../../database/booksDirectory';
import {getNextId} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {receipts} from '../../database/schema';
import type {FileStore} from '../../platform/files';
import type {Receipt} from '../../types';
import {openReviewItems} from '../inbox/reviewItems';
import {loadReferenceData} from '../settings/referenceData';
import {insertTransaction} from '../transactions/addTransaction';
import {linkReceipt} from './linkReceipt';
import {loadReceipt} from './loadReceipts';
import {ReceiptValues, listFieldConfidences, receiptValuesSchema} from './receiptValues';
import type {Scan} from './scanReceipt';

export const RECEIPTS_DIRECTORY = 'receipts';

/** An existing transaction, or the account in which to create one from the receipt. */
export type MatchTarget = {transactionId: number} | {accountId: number};

export interface NewReceipt {
  scan: Scan;
  values: ReceiptValues;
  /** Without one, the receipt waits in the inbox. */
  target?: MatchTarget;
}

async function linkToTarget(
  session: Session,
  receiptId: number,
  target: MatchTarget,
): Promise<void> {
  const reference = await loadReferenceData(session);
  if ('transactionId' in target) {
    return linkReceipt(session, reference, {receiptId, ...target});
  }
  const {merchant, date, total} = await loadReceipt(session, receiptId);
  const input = {...target, date, amount: total, direction: 'out', payee: merchant} as const;
  const {id} = await insertTransaction(session, reference, input);
  return linkReceipt(session, reference, {receiptId, transactionId: id});
}

/** Stores a scanned receipt with its image. When it fails, nothing is stored and `scan` stays valid. */
export async function saveReceipt(
  {database, directory}: Books,
  files: FileStore,
  {scan, target, ...input}: NewReceipt,
): Promise<Receipt> {
  const values = receiptValuesSchema.parse(input.values);
  const imagePath = `${RECEIPTS_DIRECTORY}/${values.date}-${scan.image.path.split('/').at(-1)}`;
  return database.write(async session => {
    const id = await getNextId(session, receipts);
    await session.db.insert(receipts).values({
      ...values,
      id,
      imagePath,
      // A value that the user changed no longer comes from its box.
      fieldConf: listFieldConfidences(scan.fields).filter(
        ({field}) => scan.fields[field]?.value === values[field],
      ),
      status: 'unmatched',
      createdAt: session.now,
    });
    await (target
      ? linkToTarget(session, id, target)
      : openReviewItems(session, 'receiptMatch', [id]));
    await files.copy(scan.image.path, `${directory}/${imagePath}`);
    return loadReceipt(session, id);
  });
}

/** Attaches a saved receipt to `target`, and returns the receipt. */
export function matchReceipt(
  database: Database,
  receiptId: number,
  target: MatchTarget,
): Promise<Receipt> {
  return database.write(async session => {
    await linkToTarget(session, receiptId, target);
    return loadReceipt(session, receiptId);
  });
}

/** Corrects a saved receipt. Its transaction follows a change of tax. */
export async function updateReceipt(
  database: Database,
  receiptId: number,
  input: ReceiptValues,
): Promise<void> {
  const values = receiptValuesSchema.parse(input);
  await database.write(async session => {
    const receipt = await loadReceipt(session, receiptId);
    const fieldConf = receipt.fieldConf.filter(({field}) => receipt[field] === values[field]);
    await session.db
      .update(receipts)
      .set({...values, fieldConf})
      .where(eq(receipts.id, receiptId));
    if (receipt.transactionId !== null) {
      await linkToTarget(session, receiptId, {transactionId: receipt.transactionId});
    }
  });
}
