import {useNavigation} from '@react-navigation/native';
import {FlashList, FlashListRef} from '@shopify/flash-list';
import {ReactElement, ReactNode, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardSegment} from '../../components/Card';
import {QueryView} from '../../components/QueryView';
import {useReferenceData} from '../../context/BusinessContext';
import {isDateLocked} from '../../services/settings/lockDate';
import type {TransactionListItem} from '../../services/transactions/listTransactions';
import type {TransactionFilter} from '../../services/transactions/transactionFilter';
import {sizes} from '../../theme';
import {DayHeader} from './DayHeader';
import {SelectionBar} from './SelectionBar';
import {OpenRowRef, SwipeAction, SwipeActions} from './SwipeActions';
import {TransactionRow} from './TransactionRow';
import {useBulkActions} from './useBulkActions';
import type {Selection} from './useSelection';
import {ListEntry, useTransactionEntries} from './useTransactionEntries';

interface TransactionListProps {
  filter: TransactionFilter;
  selection: Selection;
  /** Scrolls with the rows. */
  header?: ReactElement;
  emptyState: ReactNode;
  /** Shows a day's money in and money out in place of their difference. */
  showsInAndOut?: boolean;
}

/** The transactions that match `filter`, by day, with swipe actions and multiple selection. */
export function TransactionList(props: TransactionListProps): ReactNode {
  const {filter, selection, header, emptyState, showsInAndOut} = props;
  const navigation = useNavigation();
  const {business} = useReferenceData();
  const {query, requestNextPage} = useTransactionEntries(filter);
  const {remove} = useBulkActions();
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const openRowRef: OpenRowRef = useRef(null);
  const filterKey = JSON.stringify(filter);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false, skipFirstItemOffset: true});
  }, [filterKey]);

  function openEditor(transactionId: number): void {
    navigation.navigate('TransactionEditor', {transactionId});
  }

  function listSwipeActions({id, date}: TransactionListItem): SwipeAction[] {
    if (selection.ids || isDateLocked(business, date)) {
      return [];
    }
    return [
      {title: 'Edit', icon: 'pencil-outline', fill: 'primary', onPress: () => openEditor(id)},
      {title: 'Delete', icon: 'trash-can-outline', fill: 'danger', onPress: () => remove.run([id])},
    ];
  }

  function renderEntry({item: entry}: {item: ListEntry}): ReactElement {
    if (entry.type === 'day') {
      return <DayHeader totals={entry.totals} showsInAndOut={showsInAndOut} />;
    }
    const {id} = entry.item;
    return (
      <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
        <SwipeActions rowId={id} actions={listSwipeActions(entry.item)} openRowRef={openRowRef}>
          <TransactionRow
            item={entry.item}
            isSelected={selection.ids?.has(id)}
            onPress={() => (selection.ids ? selection.toggle(id) : openEditor(id))}
            onLongPress={() => selection.toggle(id)}
          />
        </SwipeActions>
      </CardSegment>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={query.error ? [] : query.data}
        renderItem={renderEntry}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        onEndReached={requestNextPage}
        onEndReachedThreshold={2}
        onScrollBeginDrag={() => openRowRef.current?.closeRow()}
        // A new transaction at the top is to be seen, not scrolled past.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <QueryView query={query}>{() => emptyState}</QueryView>
          </View>
        }
      />
      {selection.ids && <SelectionBar selection={selection} filter={filter} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: sizes.screenMargin, paddingBottom: sizes.addButtonClearance},
  placeholder: {paddingTop: 12},
});
