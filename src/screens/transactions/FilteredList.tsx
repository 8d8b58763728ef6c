import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components/Notice';
import {BarAction, Screen} from '../../components/Screen';
import type {TransactionFilter} from '../../services/transactions/transactionFilter';
import {sizes} from '../../theme';
import {FilterTotals} from './FilterTotals';
import {TransactionList} from './TransactionList';
import {useSelection} from './useSelection';

interface FilteredListProps {
  title: string;
  filter: TransactionFilter;
  notice?: string;
  emptyState: ReactNode;
}

/** A pushed screen with the transactions of one fixed filter. */
export function FilteredList({title, filter, notice, emptyState}: FilteredListProps): ReactNode {
  const selection = useSelection(JSON.stringify(filter));
  const startSelecting: BarAction = {
    icon: 'checkbox-multiple-marked-outline',
    label: 'Select',
    onPress: () => selection.select([]),
  };
  const header = (
    <View style={styles.header}>
      {notice !== undefined && <Notice text={notice} />}
      <FilterTotals filter={filter} />
    </View>
  );
  return (
    <Screen title={title} actions={[startSelecting]}>
      <TransactionList
        filter={filter}
        selection={selection}
        header={header}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingTop: sizes.screenMargin},
});
