import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {MoneyText} from '../../components/MoneyText';
import {useFormatter} from '../../context/BusinessContext';
import type {InvoiceSummary} from '../../services/invoices/documentLists';
import {createThemedStyles} from '../../theme';

export function OwedCard({summary}: {summary: InvoiceSummary}): ReactNode {
  const styles = useStyles();
  const {formatMoney} = useFormatter();
  const {notYetDue, overdue, owed} = summary;
  return (
    <Card>
      <AppText variant="caption">Owed to you</AppText>
      <MoneyText variant="figure" amount={owed} />
      <View style={styles.bar}>
        {owed === 0 && <View style={[styles.segment, styles.empty]} />}
        {notYetDue > 0 && <View style={[styles.segment, styles.due, {flex: notYetDue / owed}]} />}
        {overdue > 0 && <View style={[styles.segment, styles.late, {flex: overdue / owed}]} />}
      </View>
      <View style={styles.legend}>
        <AppText variant="caption">{formatMoney(notYetDue)} not yet due</AppText>
        <AppText variant="caption" color={overdue > 0 ? 'error' : 'secondary'}>
          {formatMoney(overdue)} overdue
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {flexDirection: 'row', gap: 2, marginVertical: 8, borderRadius: 4, overflow: 'hidden'},
  segment: {height: 8, minWidth: 4},
  empty: {flex: 1, backgroundColor: colors.input},
  due: {backgroundColor: colors.primary},
  late: {backgroundColor: colors.expenseBar},
  legend: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12},
}));
