import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MoneyText} from '../../components/MoneyText';
import {useFormatter} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import {getNetAmount} from '../../services/transactions/amounts';
import type {DayTotals} from '../../services/transactions/listTransactions';
import {addDays} from '../../utils/dates';
import {InOutTotals} from './InOutTotals';

interface DayHeaderProps {
  totals: DayTotals;
  showsInAndOut?: boolean;
}

/** A day's name and its totals, which move to a second line when both do not fit on one. */
export function DayHeader({totals, showsInAndOut}: DayHeaderProps): ReactNode {
  const {formatDate} = useFormatter();
  const today = useToday();
  const {date} = totals;
  const relativeName = {[today]: 'Today', [addDays(today, -1)]: 'Yesterday'}[date];
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <View style={styles.header}>
      <AppText variant="section" role="heading">
        {relativeName ?? formatDate(date, isThisYear ? 'weekday' : 'full')}
      </AppText>
      {showsInAndOut ? (
        <InOutTotals totals={totals} />
      ) : (
        <MoneyText amount={getNetAmount(totals)} isSigned variant="section" color="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 4,
    paddingTop: 13,
    paddingBottom: 9,
  },
});
