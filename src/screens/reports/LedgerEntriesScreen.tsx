import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {ReactNode} from 'react';
import {CategoryAvatar, IconAvatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {QueryScreen} from '../../components/QueryScreen';
import {Screen} from '../../components/Screen';
import {useDatabase} from '../../context/BooksContext';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {
  LedgerEntry,
  listLedgerEntries,
  summariseLedgerEntries,
} from '../../services/ledger/ledgerEntries';
import type {PostingFilter} from '../../services/ledger/postingFilter';
import {SOURCE_LABELS} from '../../services/ledger/sourceLabels';
import {BASIS_LABELS} from '../../services/reports/buildReport';
import type {Formatter} from '../../utils/formatter';
import {PALETTE} from '../../utils/palette';
import {formatCount} from '../../utils/text';
import {EntryList} from './EntryList';

const PAGE_SIZE = 100;

function describeDates({from, to}: PostingFilter, formatter: Formatter): string {
  if (from === undefined) {
    return to === undefined ? 'All time' : `Up to ${formatter.formatDate(to)}`;
  }
  return to === undefined
    ? `From ${formatter.formatDate(from)}`
    : formatter.formatDateRange({from, to});
}

function EntryRow({entry, sign}: {entry: LedgerEntry; sign: 1 | -1}): ReactNode {
  const navigation = useNavigation();
  const {accounts, categories} = useReferenceData();
  const {formatDate} = useFormatter();
  const {source, sourceId, invoiceId, categoryId, isUncategorised} = entry;
  const accountName = accounts.get(entry.accountId ?? 0)?.name ?? '';
  const description =
    source === 'transaction'
      ? (categories.get(categoryId ?? 0)?.name ??
        (isUncategorised ? 'Needs a category' : accountName))
      : `${SOURCE_LABELS[source]} ${entry.invoiceNumber ?? ''}`.trim();

  function openEntry(): void {
    if (invoiceId !== null) {
      navigation.navigate('InvoiceDetail', {invoiceId});
    } else if (source === 'openingBalance') {
      navigation.navigate('AccountEditor', {accountId: sourceId});
    } else {
      navigation.navigate('TransactionEditor', {transactionId: sourceId});
    }
  }

  return (
    <ListRow
      title={entry.name || accountName}
      subtitle={`${formatDate(entry.date)} · ${description}`}
      leading={
        source === 'transaction' && (categoryId !== null || isUncategorised) ? (
          <CategoryAvatar categoryId={categoryId} />
        ) : (
          <IconAvatar
            icon={invoiceId === null ? 'bank-outline' : 'file-document-outline'}
            color={PALETTE.blue}
          />
        )
      }
      trailing={<MoneyText amount={sign * entry.amount} />}
      onPress={openEntry}
    />
  );
}

/** The entries that add up to one figure, newest first. */
export function LedgerEntriesScreen({route}: ScreenProps<'LedgerEntries'>): ReactNode {
  const {title, filter, sign = 1} = route.params;
  const database = useDatabase();
  const formatter = useFormatter();
  const summary = useBooksQuery(['ledgerEntrySummary', filter], session =>
    summariseLedgerEntries(session, filter),
  );
  const pages = useInfiniteQuery({
    queryKey: ['ledgerEntries', filter],
    queryFn: ({pageParam: offset}) =>
      database.read(session => listLedgerEntries(session, filter, {limit: PAGE_SIZE, offset})),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : null),
    enabled: useIsFocused(),
  });
  const query = {
    data: summary.data && pages.data && {...summary.data, entries: pages.data.pages.flat()},
    error: summary.error ?? pages.error,
    refetch: () => Promise.all([summary.refetch(), pages.refetch()]),
  };
  return (
    <QueryScreen title={title} query={query}>
      {({amount, entryCount, entries}) => (
        <Screen title={title}>
          <EntryList
            total={sign * amount}
            caption={[
              formatCount(entryCount, 'entry', 'entries'),
              describeDates(filter, formatter),
              BASIS_LABELS[filter.basis],
            ].join(' · ')}
            entries={entries}
            getKey={entry => `${entry.source} ${entry.sourceId}`}
            renderEntry={entry => <EntryRow entry={entry} sign={sign} />}
            onEndReached={() => pages.hasNextPage && pages.fetchNextPage({cancelRefetch: false})}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
