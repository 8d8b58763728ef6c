import {useNavigation} from '@react-navigation/native';
import {ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AddButton} from '../../components/AddButton';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {SearchField} from '../../components/SearchField';
import {useFormatter} from '../../context/BusinessContext';
import {TransactionFilter, createSearchFilter} from '../../services/transactions/transactionFilter';
import {sizes} from '../../theme';
import {FilterPills} from './FilterPills';
import {FilterTotals} from './FilterTotals';
import {ImportButton} from './ImportButton';
import {TransactionList} from './TransactionList';
import {useDebouncedValue} from './useDebouncedValue';
import {useSelection} from './useSelection';

const SEARCH_DELAY_MS = 120;

interface SearchViewProps {
  pillFilter: TransactionFilter;
  onPillFilterChange: (filter: TransactionFilter) => void;
}

function NoTransactions(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="swap-vertical"
      title="No transactions yet"
      message="Import a bank statement and they are sorted for you.">
      <ImportButton />
      <AppButton
        kind="secondary"
        icon="plus"
        title="Add one by hand"
        onPress={() => navigation.navigate('TransactionEditor', {})}
      />
    </EmptyState>
  );
}

/** The list with its search field and filters. */
export function SearchView({pillFilter, onPillFilterChange}: SearchViewProps): ReactNode {
  const formatter = useFormatter();
  const [searchText, setSearchText] = useState('');
  const searchFilter = createSearchFilter(
    useDebouncedValue(searchText, SEARCH_DELAY_MS),
    formatter,
  );
  const filter = {...pillFilter, ...searchFilter};
  const isFiltered = Object.values(filter).some(value => value !== undefined);
  const selection = useSelection(JSON.stringify(filter));

  function clearFilters(): void {
    setSearchText('');
    onPillFilterChange({});
  }

  const noResults = (
    <EmptyState
      illustration="magnify"
      title="No transactions match"
      message="Try another word, or fewer filters.">
      <AppButton kind="secondary" title="Clear search and filters" onPress={clearFilters} />
    </EmptyState>
  );
  return (
    <>
      <View style={styles.controls}>
        <SearchField
          placeholder="Search payee, note or amount"
          value={searchText}
          onChange={setSearchText}
        />
        <FilterPills
          filter={pillFilter}
          onChange={onPillFilterChange}
          onStartSelecting={() => selection.select([])}
        />
        {isFiltered && <FilterTotals filter={filter} />}
      </View>
      <TransactionList
        filter={filter}
        selection={selection}
        emptyState={isFiltered ? noResults : <NoTransactions />}
      />
      {!selection.ids && <AddButton />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 12, padding: sizes.screenMargin, paddingBottom: 6},
});
