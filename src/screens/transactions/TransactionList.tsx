import {useNavigation} from '@react-navigation/native';
import {FlashList, FlashListRef} from '@shopify/flash-list';
import {ReactElement, ReactNode, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardSegment} from '../../components/Card';
import {MoneyText} from '../../components/MoneyText';
import {QueryView} from '../../components/QueryView';
import {SectionHeader} from '../../components/SectionHeader';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import {isDateLocked} from '../../services/settings/lockDate';
import {getNetAmount} from '../../services/transactions/amounts';
import type {DayTotals, TransactionListItem} from '../../services/transactions/listTransactions';
import type {TransactionFilter} from '../../services/transactions/transactionFilter';
import {sizes} from '../../theme';
import {addDays} from '../../utils/dates';
import {InOutTotals} from './InOutTotals';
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

function DayHeader({
  totals,
  showsInAndOut,
}: {
  totals: DayTotals;
  showsInAndOut?: boolean;
}): ReactNode {
  const {formatDate} = useFormatter();
  const today = useToday();
  const {date} = totals;
  const relativeName = {[today]: 'Today', [addDays(today, -1)]: 'Yesterday'}[date];
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const netTotal = (
    <MoneyText amount={getNetAmount(totals)} isSigned variant="section" color="secondary" />
  );
  return (
    <View style={styles.dayHeader}>
      <SectionHeader
        title={relativeName ?? formatDate(date, isThisYear ? 'weekday' : 'full')}
        trailing={showsInAndOut ? <InOutTotals totals={totals} /> : netTotal}
      />
    </View>
  );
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
  dayHeader: {paddingTop: 4},
  placeholder: {paddingTop: 12},
});
