import {useIsFocused} from '@react-navigation/native';
import {
  InfiniteData,
  UseInfiniteQueryResult,
  keepPreviousData,
  useInfiniteQuery,
} from '@tanstack/react-query';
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
export function useTransactionEntries(
  filter: TransactionFilter,
): UseInfiniteQueryResult<ListEntry[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ['transactionPages', filter],
    queryFn: ({pageParam}) =>
      database.read(session => listTransactions(session, filter, pageParam)),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: createEntries,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}
