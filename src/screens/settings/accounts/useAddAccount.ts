import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useReferenceData} from '../../../context/BusinessContext';

/** Returns the function that opens the editor of a new account. `onAdd` receives the saved one's id. */
export function useAddAccount(onAdd: (accountId: number) => void): () => void {
  const navigation = useNavigation();
  const accountIds = [...useReferenceData().accounts.keys()];
  const [previousIds, setPreviousIds] = useState<number[] | null>(null);
  const addedId = previousIds && accountIds.find(id => !previousIds.includes(id));

  const reportAdded = useEffectEvent(onAdd);
  useEffect(() => {
    if (addedId) {
      reportAdded(addedId);
    }
  }, [addedId]);

  return () => {
    setPreviousIds(accountIds);
    navigation.navigate('AccountEditor', {});
  };
}
