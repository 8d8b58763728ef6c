import {useIsFocused} from '@react-navigation/native';
import {
  InfiniteData,
  UseInfiniteQueryResult,
  keepPreviousData,
  useInfiniteQuery,
} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useDatabase} from '../../context/BooksContext';
import {
  DayTotals,
  PageCursor,
  TransactionListItem,
  TransactionPage,
  listTransactions,
} from '../../services/transactions/listTransactions';
import type {TransactionFilter} from '../../services/transactions/transactionFilter';
import {groupBy, requireValue} from '../../utils/collections';

export type ListEntry = {key: string} & (
  | {type: 'day'; totals: DayTotals}
  | {type: 'row'; item: TransactionListItem; isFirst: boolean; isLast: boolean}
);

function createEntries({pages}: InfiniteData<TransactionPage>): ListEntry[] {
  const totalsByDate = new Map(pages.flatMap(page => page.dayTotals).map(day => [day.date, day]));
  const itemsByDate = groupBy(
    pages.flatMap(page => page.items),
    item => item.date,
  );
  return [...itemsByDate].flatMap(([date, items]): ListEntry[] => [
    {key: date, type: 'day', totals: requireValue(totalsByDate.get(date), `Totals of ${date}`)},
    ...items.map((item, index) => ({
      key: String(item.id),
      type: 'row' as const,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

/** Pages through the transactions that match `filter`, as day headings and their rows. */
export function useTransactionEntries(filter: TransactionFilter): {
  query: UseInfiniteQueryResult<ListEntry[]>;
  requestNextPage: () => void;
} {
  const database = useDatabase();
  const query = useInfiniteQuery({
    queryKey: ['transactionPages', filter],
    queryFn: ({pageParam}) =>
      database.read(session => listTransactions(session, filter, pageParam)),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: createEntries,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });

  // The list reports its end only once, so a request that arrives during a fetch waits for it.
  const [isNextPageRequested, setIsNextPageRequested] = useState(false);
  const {isFetching, hasNextPage, fetchNextPage} = query;
  useEffect(() => {
    if (isNextPageRequested && !isFetching) {
      setIsNextPageRequested(false);
      if (hasNextPage) {
        fetchNextPage();
      }
    }
  }, [isNextPageRequested, isFetching, hasNextPage, fetchNextPage]);

  return {query, requestNextPage: () => setIsNextPageRequested(true)};
}
