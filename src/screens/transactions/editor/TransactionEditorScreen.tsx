import {ReactNode} from 'react';
import {EmptyState} from '../../../components/EmptyState';
import {QueryScreen} from '../../../components/QueryScreen';
import {ScrollScreen} from '../../../components/Screen';
import {useToday} from '../../../context/PlatformContext';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import {loadEditorData} from '../../../services/transactions/loadEditorData';
import {TransactionForm} from './TransactionForm';

export function TransactionEditorScreen({route}: ScreenProps<'TransactionEditor'>): ReactNode {
  const {transactionId, date} = route.params;
  const today = useToday();
  const query = useBooksQuery(['transactionEditor', transactionId], session =>
    loadEditorData(session, transactionId),
  );
  return (
    <QueryScreen
      title={transactionId === undefined ? 'New transaction' : 'Transaction'}
      query={query}>
      {data =>
        transactionId !== undefined && !data.record ? (
          <ScrollScreen title="Transaction">
            <EmptyState illustration="trash-can-outline" title="This transaction was deleted" />
          </ScrollScreen>
        ) : (
          <TransactionForm key={transactionId} data={data} defaultDate={date ?? today} />
        )
      }
    </QueryScreen>
  );
}
