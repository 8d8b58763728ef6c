import {getNextId} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {transactions} from '../../database/schema';
import type {Suggestion, TransactionRecord} from '../../types';
import {recategoriseSimilarPayees} from '../categorisation/recategorise';
import {resolveDuplicateItems} from '../inbox/reviewItems';
import {linkReceipt, unlinkReceipt} from '../receipts/linkReceipt';
import {assertAccountOpen} from '../settings/accounts';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {flagPossibleDuplicate} from './addTransaction';
import {loadTransaction} from './loadTransactions';
import {LinkedPaymentError} from './removeTransactions';
import {storeTransactions} from './storeTransactions';
import {suggestCategory} from './suggestForDraft';
import {TransactionDraft, calculateDraftTax, setSplit} from './transactionDraft';
import {
  confirmRecord,
  createTransactionRecord,
  isAiSuggestion,
  isAutoApplied,
  isMovementChanged,
  setPayee,
} from './transactionRecord';
import {describeTransfer, storeTransfer, unlinkOtherSide} from './transfers';

/** Returns the stored or a new record with the draft's fields, apart from category and tax. */
async function applyDetails(
  session: Session,
  reference: ReferenceData,
  stored: TransactionRecord | null,
  draft: TransactionDraft,
): Promise<TransactionRecord> {
  const {accountId, date, amount, direction, allocation} = draft;
  const movement = {accountId, date, amount, direction};
  const note = draft.note.trim();
  const payee =
    draft.displayPayee.trim() === '' && allocation.kind === 'transfer'
      ? describeTransfer(reference, direction, allocation.accountId)
      : draft.displayPayee.trim();
  if (stored) {
    return {...setPayee(stored, payee, note), ...movement, editedAt: session.now};
  }
  const id = await getNextId(session, transactions);
  return createTransactionRecord({...movement, id, payee, note}, session.now);
}

/** The pipeline runs again because the editor's suggestion may lag behind the last keystroke. */
async function decideSuggestion(
  session: Session,
  reference: ReferenceData,
  record: TransactionRecord,
  {allocation, suggestion, id}: TransactionDraft,
): Promise<Suggestion | null> {
  if (record.status === 'confirmed') {
    return record.suggestion;
  }
  if (id !== undefined && allocation.kind !== 'automatic') {
    return suggestion;
  }
  const aiSuggestion = isAiSuggestion(suggestion) ? suggestion : null;
  return (await suggestCategory(session, reference, record)) ?? aiSuggestion;
}

function applyAllocation(
  {now}: Session,
  reference: ReferenceData,
  stored: TransactionRecord | null,
  record: TransactionRecord,
  draft: TransactionDraft,
): TransactionRecord {
  const {allocation} = draft;
  const {suggestion, direction} = record;
  const withCategory = (categoryId: number | null): TransactionRecord => ({
    ...record,
    ...calculateDraftTax(reference, stored, {...draft, categoryId}),
    categoryId,
    splits: [],
  });
  if (record.linkedAmount === record.amount) {
    return record;
  }
  if (allocation.kind === 'split') {
    return confirmRecord(setSplit(reference, record, allocation.lines), now);
  }
  if (allocation.kind === 'category') {
    // History follows the latest confirmations, so editing a note must not renew an old one.
    const isReconfirmed = stored?.categoryId === allocation.categoryId;
    const confirmedAt = (isReconfirmed ? stored.confirmedAt : null) ?? now;
    return confirmRecord(withCategory(allocation.categoryId), confirmedAt);
  }
  return suggestion && isAutoApplied(reference, suggestion, direction)
    ? {...withCategory(suggestion.categoryId), status: 'suggested', confirmedAt: null}
    : {...withCategory(null), status: 'uncategorised', confirmedAt: null};
}

/**
 * Creates or updates a transaction from the editor, and returns it as stored. Throws
 * `LinkedPaymentError` when the draft would make a deposit disagree with its invoice payments.
 */
export function saveTransaction(
  database: Database,
  draft: TransactionDraft,
): Promise<TransactionRecord> {
  return database.write(async session => {
    const reference = await loadReferenceData(session);
    const stored = draft.id === undefined ? null : await loadTransaction(session, draft.id);
    const isMoved = stored === null || isMovementChanged(stored, draft);
    if (stored && stored.linkedAmount > 0 && isMoved) {
      throw new LinkedPaymentError([stored.id]);
    }

    assertAccountOpen(reference, draft);
    const details = await applyDetails(session, reference, stored, draft);
    const suggestion = await decideSuggestion(session, reference, details, draft);
    const record = {...details, suggestion};
    if (draft.allocation.kind === 'transfer') {
      await storeTransfer(session, reference, record, draft.allocation.accountId);
    } else {
      await unlinkOtherSide(session, reference, record);
      const allocatedRecord = applyAllocation(session, reference, stored, record, draft);
      await storeTransactions(session, reference, [{...allocatedRecord, transferId: null}]);
    }

    if (draft.receiptId !== null && draft.receiptId !== record.receiptId) {
      await linkReceipt(session, reference, {receiptId: draft.receiptId, transactionId: record.id});
    } else if (draft.receiptId === null && record.receiptId !== null) {
      await unlinkReceipt(session, reference, record.receiptId);
    }
    if (isMoved) {
      await resolveDuplicateItems(session, [record.id]);
    }
    if (isMoved && !record.isBankLine) {
      await flagPossibleDuplicate(session, record);
    }
    if (draft.allocation.kind !== 'automatic') {
      await recategoriseSimilarPayees(session, reference, [record.normPayee]);
    }
    return loadTransaction(session, record.id);
  });
}
