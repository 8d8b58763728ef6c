import {useNavigation} from '@react-navigation/native';
import {ReactNode, useState} from 'react';
import {View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {RowCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {ScrollScreen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {SectionHeader} from '../../components/SectionHeader';
import {useDatabase} from '../../context/BooksContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {TransactionMatch, findMatchingTransactions} from '../../services/receipts/findMatches';
import {MatchTarget, matchReceipt} from '../../services/receipts/saveReceipt';
import type {Receipt} from '../../types';
import {MatchRow} from './MatchRow';
import {ReceiptQueryScreen} from './ReceiptQueryScreen';
import {ReceiptRow} from './ReceiptRow';
import {useDeleteReceipt} from './useDeleteReceipt';
import {useMatchActions} from './useMatchActions';

interface MatchListProps {
  matches: TransactionMatch[];
  isSearching: boolean;
  onChoose: (transactionId: number) => void;
}

const TITLE = 'Match receipt';

function MatchList({matches, isSearching, onChoose}: MatchListProps): ReactNode {
  if (matches.length === 0) {
    return isSearching ? (
      <EmptyState
        illustration="magnify"
        title="No transactions found"
        message="Try another payee or note."
      />
    ) : (
      <EmptyState
        illustration="receipt-text-clock-outline"
        title="No transaction to match yet"
        message="The receipt waits in your Inbox until you import your statement. If you paid cash, create the transaction."
      />
    );
  }
  const sections = [
    {title: 'Likely matches', items: matches.filter(({isLikely}) => isLikely)},
    {title: 'Other transactions', items: matches.filter(({isLikely}) => !isLikely)},
  ];
  return sections
    .filter(({items}) => items.length > 0)
    .map(({title, items}) => (
      <View key={title}>
        <SectionHeader title={title} />
        <RowCard>
          {items.map(match => (
            <MatchRow key={match.id} match={match} onPress={() => onChoose(match.id)} />
          ))}
        </RowCard>
      </View>
    ));
}

function MatchPicker({receipt}: {receipt: Receipt}): ReactNode {
  const database = useDatabase();
  const navigation = useNavigation();
  const {chooseAccount, announceMatch} = useMatchActions();
  const confirmDeletion = useDeleteReceipt(receipt, navigation.goBack);
  const [searchText, setSearchText] = useState('');
  const query = useBooksQuery(
    ['receiptMatches', receipt, searchText],
    session => findMatchingTransactions(session, receipt, searchText),
    {keepsPreviousData: true},
  );
  const match = useAction((target: MatchTarget) => matchReceipt(database, receipt.id, target), {
    onSuccess: (matchedReceipt, target) => {
      announceMatch(matchedReceipt, target);
      navigation.goBack();
    },
  });

  async function createTransaction(): Promise<void> {
    const accountId = await chooseAccount();
    if (accountId !== undefined) {
      await match.run({accountId});
    }
  }

  return (
    <ScrollScreen
      title={TITLE}
      actions={[{icon: 'delete-outline', label: 'Delete receipt', onPress: confirmDeletion}]}
      footer={
        <>
          <AppButton kind="secondary" title="Match later" onPress={navigation.goBack} />
          <AppButton
            title="Create transaction"
            isBusy={match.isPending}
            onPress={createTransaction}
          />
        </>
      }>
      <RowCard>
        <ReceiptRow
          receipt={receipt}
          onPress={() => navigation.navigate('ReceiptDetail', {receiptId: receipt.id}, {pop: true})}
        />
      </RowCard>
      <SearchField placeholder="Search transactions" value={searchText} onChange={setSearchText} />
      <QueryView query={query}>
        {matches => (
          <MatchList
            matches={matches}
            isSearching={searchText.trim() !== ''}
            onChoose={transactionId => match.run({transactionId})}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}

export function ReceiptMatchScreen({route}: ScreenProps<'ReceiptMatch'>): ReactNode {
  return (
    <ReceiptQueryScreen title={TITLE} receiptId={route.params.receiptId}>
      {receipt => <MatchPicker receipt={receipt} />}
    </ReceiptQueryScreen>
  );
}
