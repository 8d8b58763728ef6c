import type {ReceiptValues} from '../../../src/services/receipts/receiptValues';
import {deleteReceipt, detachReceipt} from '../../../src/services/receipts/removeReceipt';
import {MatchTarget, matchReceipt, updateReceipt} from '../../../src/services/receipts/saveReceipt';
import {addTestReceipt} from '../testReceipts';
import {
  AMOUNTS,
  ActionContext,
  RandomAction,
  pickAccountId,
  pickBoolean,
  pickCandidate,
  pickDate,
  pickOptional,
  pickRecord,
} from './actionContext';

function pickValues(context: ActionContext): ReceiptValues {
  return {
    merchant: 'Paper Co',
    date: pickDate(context),
    total: context.random.pickItem(AMOUNTS),
    tax: pickOptional(context, [0, 57, 200]),
  };
}

function pickTarget(context: ActionContext): MatchTarget {
  return pickBoolean(context)
    ? {transactionId: pickRecord(context).id}
    : {accountId: pickAccountId(context)};
}

function pickReceiptId(context: ActionContext): number {
  return pickCandidate(context, context.state.receipts).id;
}

export const RECEIPT_ACTIONS: Record<string, RandomAction> = {
  saveReceipt: {
    weight: 3,
    movesMoney: true,
    run: context =>
      addTestReceipt(
        context.world.books,
        pickValues(context),
        pickBoolean(context) ? pickTarget(context) : undefined,
      ),
  },
  matchReceipt: {
    weight: 2,
    movesMoney: true,
    run: context => matchReceipt(context.database, pickReceiptId(context), pickTarget(context)),
  },
  updateReceipt: {
    weight: 1,
    run: context => updateReceipt(context.database, pickReceiptId(context), pickValues(context)),
  },
  detachReceipt: {
    weight: 1,
    run: context => detachReceipt(context.database, pickReceiptId(context)),
  },
  deleteReceipt: {
    weight: 1,
    run: context =>
      deleteReceipt(context.world.books, context.world.books.files, pickReceiptId(context)),
  },
};
