import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useBooksQuery} from '../../context/useBooksQuery';
import {sumTransactions} from '../../services/transactions/listTransactions';
import type {TransactionFilter} from '../../services/transactions/transactionFilter';
import {formatCount} from '../../utils/text';
import {InOutTotals} from './InOutTotals';

/** The count and the totals of everything that matches `filter`. */
export function FilterTotals({filter}: {filter: TransactionFilter}): ReactNode {
  const {data: totals} = useBooksQuery(
    ['transactionTotals', filter],
    session => sumTransactions(session, filter),
    {keepsPreviousData: true},
  );
  return (
    <View aria-live="polite" style={styles.line}>
      {totals && totals.count > 0 && (
        <>
          <AppText variant="caption">{formatCount(totals.count, 'transaction')}</AppText>
          <InOutTotals totals={totals} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    minHeight: 20,
    paddingHorizontal: 4,
  },
});
