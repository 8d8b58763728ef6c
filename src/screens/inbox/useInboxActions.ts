import {useDatabase} from '../../context/BooksContext';
import {useReferenceData} from '../../context/BusinessContext';
import type {Action} from '../../context/useAction';
import {PayeeGroup, categorisePayeeGroup} from '../../services/inbox/payeeGroups';
import type {TransferProposal} from '../../services/inbox/transferProposals';
import {acceptTransfer} from '../../services/transactions/transfers';
import {useChangeAction} from '../transactions/useChangeAction';

/** Returns the action that files all of a payee's transactions under one category. */
export function useCategoriseGroup(group: PayeeGroup): Action<number> {
  const database = useDatabase();
  const {categories} = useReferenceData();
  const {normPayee, direction, displayPayee} = group;
  return useChangeAction(
    categoryId => categorisePayeeGroup(database, {normPayee, direction, categoryId}),
    {
      describeChange: (_, categoryId) =>
        `${displayPayee} filed under ${categories.get(categoryId)?.name}`,
    },
  );
}

export function useAcceptTransfer({outId, inId}: TransferProposal): Action<void> {
  const database = useDatabase();
  return useChangeAction(() => acceptTransfer(database, [outId, inId]), {
    describeChange: () => 'Linked as one transfer',
  });
}
