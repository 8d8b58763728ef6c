import {useChoiceSheet} from '../../components/sheets/ChoiceSheet';
import {listAccountOptions} from '../../components/sheets/referenceOptions';
import {showToast} from '../../components/toast';
import {useDatabase} from '../../context/BooksContext';
import {useReferenceData} from '../../context/BusinessContext';
import {useAction} from '../../context/useAction';
import {navigationRef} from '../../navigation/navigationRef';
import {detachReceipt} from '../../services/receipts/removeReceipt';
import type {MatchTarget} from '../../services/receipts/saveReceipt';
import type {Receipt} from '../../types';

interface MatchActions {
  /** Resolves the account for a new transaction, and asks when there are several. */
  chooseAccount: () => Promise<number | undefined>;
  /** Says what has happened to `receipt`, with a way to undo or inspect it. */
  announceMatch: (receipt: Receipt, target: MatchTarget) => void;
}

export function useMatchActions(): MatchActions {
  const database = useDatabase();
  const options = listAccountOptions(useReferenceData());
  const chooseOption = useChoiceSheet();
  const detach = useAction((receiptId: number) => detachReceipt(database, receiptId), {
    onSuccess: () => showToast('The receipt is waiting in your Inbox'),
  });

  return {
    chooseAccount: async () =>
      options.length === 1 ? options[0]?.value : chooseOption({title: 'Paid from', options}),
    announceMatch({id, transactionId}, target) {
      if ('transactionId' in target) {
        showToast('Receipt attached', {title: 'Undo', onPress: () => detach.run(id)});
      } else if (transactionId !== null) {
        const onPress = (): void => navigationRef.navigate('TransactionEditor', {transactionId});
        showToast('Transaction created', {title: 'View', onPress});
      }
    },
  };
}
