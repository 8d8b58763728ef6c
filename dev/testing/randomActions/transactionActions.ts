import assert from 'node:assert/strict';
import type {InboxItem, InboxItemOf} from '../../../src/services/inbox/loadInbox';
import {acceptAllSuggestions, categorisePayeeGroup} from '../../../src/services/inbox/payeeGroups';
import {keepDuplicates, mergeDuplicates} from '../../../src/services/inbox/resolveDuplicate';
import {
  categoriseTransactions,
  confirmTransactions,
  deleteTransactions,
} from '../../../src/services/transactions/bulkActions';
import {saveTransaction} from '../../../src/services/transactions/saveTransaction';
import {
  Allocation,
  TransactionDraft,
  getTaxOverride,
} from '../../../src/services/transactions/transactionDraft';
import {acceptTransfer} from '../../../src/services/transactions/transfers';
import {Change, undoChange} from '../../../src/services/transactions/undoChange';
import type {TransactionRecord} from '../../../src/types';
import {
  AMOUNTS,
  ActionContext,
  PAYEES,
  RandomAction,
  offerUndo,
  pickAccountId,
  pickBoolean,
  pickCandidate,
  pickCategory,
  pickDate,
  pickOptional,
  pickRecord,
  pickTaxCodeId,
} from './actionContext';
import {loadBooksState} from './booksState';

type Movement = Pick<TransactionDraft, 'accountId' | 'date' | 'amount' | 'direction'>;

function pickMovement(context: ActionContext): Movement {
  return {
    accountId: pickAccountId(context),
    date: pickDate(context),
    amount: context.random.pickItem(AMOUNTS),
    direction: context.random.pickItem(['in', 'out']),
  };
}

function pickAllocation(context: ActionContext, accountId: number, amount: number): Allocation {
  const kind = context.random.pickItem(['automatic', 'category', 'split', 'transfer'] as const);
  if (kind === 'transfer') {
    const accountIds = [...context.state.reference.accounts.keys()].filter(id => id !== accountId);
    return {kind, accountId: pickCandidate(context, accountIds)};
  }
  if (kind === 'split') {
    const firstAmount = context.random.pickItem([-150, 1, 499]);
    const lines = [firstAmount, amount - firstAmount]
      .filter(lineAmount => lineAmount !== 0)
      .map(lineAmount => ({
        amount: lineAmount,
        categoryId: pickCategory(context).id,
        taxCodeId: pickTaxCodeId(context),
      }));
    return {kind, lines};
  }
  return kind === 'category' ? {kind, categoryId: pickCategory(context).id} : {kind};
}

function typeTransaction(
  context: ActionContext,
  {accountId, date, amount, direction}: Movement,
  displayPayee: string,
): Promise<TransactionRecord> {
  const userTax = {taxCodeId: pickTaxCodeId(context), taxAmount: 7, taxSource: 'user'} as const;
  return saveTransaction(context.database, {
    ...{accountId, date, amount, direction, displayPayee},
    note: '',
    receiptId: null,
    allocation: pickAllocation(context, accountId, amount),
    taxOverride: pickOptional(context, [userTax]),
    suggestion: null,
  });
}

function editTransaction(
  context: ActionContext,
  changes: Partial<Movement>,
): Promise<TransactionRecord> {
  const stored = pickRecord(context);
  const record = {...stored, ...changes};
  const otherSide = context.state.records.find(({id}) => id === stored.transferId);
  const isTransferKept = otherSide && otherSide.accountId !== record.accountId;
  return saveTransaction(context.database, {
    ...record,
    allocation:
      isTransferKept && pickBoolean(context)
        ? {kind: 'transfer', accountId: otherSide.accountId}
        : pickAllocation(context, record.accountId, record.amount - record.linkedAmount),
    taxOverride: getTaxOverride(context.state.reference, stored),
  });
}

function pickIds(context: ActionContext): number[] {
  return [...new Set([pickRecord(context).id, pickRecord(context).id])];
}

function pickInboxItem<Kind extends InboxItem['kind']>(
  context: ActionContext,
  kind: Kind,
): InboxItemOf<Kind> {
  const {inboxItems} = context.state;
  return pickCandidate(
    context,
    inboxItems.filter((item): item is InboxItemOf<Kind> => item.kind === kind),
  );
}

/** Presses Undo at once and expects the earlier state, or leaves it for a later action. */
function createUndoableAction(
  perform: (context: ActionContext) => Promise<Change>,
  properties: Omit<RandomAction, 'run'>,
): RandomAction {
  async function run(context: ActionContext): Promise<void> {
    const {database, state, random} = context;
    const change = await perform(context);
    if (random.nextInteger(1, 4) === 1) {
      await undoChange(database, change);
      assert.deepEqual(await database.read(loadBooksState), state);
    } else {
      offerUndo(context, () => undoChange(database, change));
    }
  }
  return {...properties, run};
}

export const TRANSACTION_ACTIONS: Record<string, RandomAction> = {
  typeTransaction: {
    weight: 5,
    movesMoney: true,
    run: context =>
      typeTransaction(context, pickMovement(context), context.random.pickItem(PAYEES)),
  },
  typeDuplicate: {
    weight: 4,
    movesMoney: true,
    run(context) {
      const record = pickRecord(context);
      return typeTransaction(context, record, record.displayPayee);
    },
  },
  typeOppositeAmount: {
    weight: 2,
    movesMoney: true,
    run(context) {
      const record = pickRecord(context);
      const direction = record.direction === 'in' ? 'out' : 'in';
      const movement = {...record, direction, accountId: pickAccountId(context)} as const;
      return typeTransaction(context, movement, 'Cash machine');
    },
  },
  editAllocation: {weight: 4, movesMoney: true, run: context => editTransaction(context, {})},
  editMovement: {
    weight: 3,
    movesMoney: true,
    run(context) {
      const field = context.random.pickItem(['accountId', 'date', 'amount', 'direction'] as const);
      return editTransaction(context, {[field]: pickMovement(context)[field]});
    },
  },
  deleteTransactions: createUndoableAction(
    context => deleteTransactions(context.database, pickIds(context)),
    {weight: 2, movesMoney: true, removesTransactions: true},
  ),
  confirmTransactions: createUndoableAction(
    context => confirmTransactions(context.database, pickIds(context)),
    {weight: 1},
  ),
  categoriseTransactions: createUndoableAction(
    context =>
      categoriseTransactions(context.database, {
        ids: pickIds(context),
        categoryId: pickCategory(context).id,
      }),
    {weight: 2},
  ),
  categorisePayeeGroup: createUndoableAction(
    context =>
      categorisePayeeGroup(context.database, {
        ...pickInboxItem(context, 'category'),
        categoryId: pickCategory(context).id,
      }),
    {weight: 1},
  ),
  acceptAllSuggestions: createUndoableAction(({database}) => acceptAllSuggestions(database), {
    weight: 1,
  }),
  acceptTransfer: createUndoableAction(
    context => {
      const {outId, inId} = pickInboxItem(context, 'transfer');
      return acceptTransfer(context.database, [outId, inId]);
    },
    {weight: 2},
  ),
  mergeDuplicates: createUndoableAction(
    context => mergeDuplicates(context.database, pickInboxItem(context, 'duplicate').ids),
    {weight: 3, movesMoney: true, removesTransactions: true},
  ),
  keepDuplicates: createUndoableAction(
    context => keepDuplicates(context.database, pickInboxItem(context, 'duplicate').itemId),
    {weight: 1},
  ),
  pressEarlierUndo: {
    weight: 5,
    movesMoney: true,
    removesTransactions: true,
    run(context) {
      const {world} = context;
      const undo = pickCandidate(context, world.undoCallbacks);
      world.undoCallbacks = world.undoCallbacks.filter(callback => callback !== undo);
      return undo();
    },
  },
};
