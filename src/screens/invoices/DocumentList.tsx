import {useIsFocused} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, ViewStyle} from 'react-native';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {contentStyles} from '../../components/Screen';
import {useDatabase} from '../../context/BooksContext';
import {
  DOCUMENT_PAGE_SIZE,
  DocumentFilter,
  listDocuments,
} from '../../services/invoices/documentLists';
import {DocumentRow} from './DocumentRow';

interface DocumentListProps {
  filter: DocumentFilter;
  header?: ReactNode;
  /** Shown when there are no documents and no search. */
  emptyState: ReactElement;
  contentStyle?: ViewStyle;
}

/** A virtualised list of documents that loads a page at a time. */
export function DocumentList(props: DocumentListProps): ReactNode {
  const {filter, header, emptyState, contentStyle = contentStyles.list} = props;
  const database = useDatabase();
  const query = useInfiniteQuery({
    queryKey: ['documents', filter],
    queryFn: ({pageParam}) => database.read(session => listDocuments(session, filter, pageParam)),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === DOCUMENT_PAGE_SIZE ? offset + DOCUMENT_PAGE_SIZE : null,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  const items = query.error ? [] : (query.data?.pages.flat() ?? []);
  const noResults = (
    <EmptyState
      illustration="magnify"
      title="Nothing found"
      message="Try a customer’s name, a number, or a word from an item."
    />
  );

  return (
    <FlashList
      data={items}
      keyExtractor={item => String(item.id)}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <QueryView query={query}>{() => (filter.searchText ? noResults : emptyState)}</QueryView>
      }
      renderItem={({item, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <DocumentRow item={item} hidesCustomer={filter.customerId !== undefined} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingBottom: 12},
});
