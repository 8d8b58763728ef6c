import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {MoneyText} from '../../components/MoneyText';
import {Touchable} from '../../components/Touchable';
import type {InboxSummary} from '../../services/inbox/inboxSummary';
import type {MonthProfit} from '../../services/ledger/ledgerTotals';
import {ColorName, createThemedStyles} from '../../theme';
import {useMonthName} from './useMonthName';

const CHART_HEIGHT = 42;
const MIN_BAR_HEIGHT = 3;

/** One bar a month. A loss hangs below the baseline. */
function ProfitBars({months}: {months: MonthProfit[]}): ReactNode {
  const styles = useStyles();
  const profits = months.map(month => month.profit);
  const minProfit = Math.min(0, ...profits);
  const scale = CHART_HEIGHT / (Math.max(0, ...profits) - minProfit || 1);
  return (
    <View aria-hidden style={styles.chart}>
      {months.map(({month, profit}, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, Math.abs(profit) * scale);
        const marginBottom = (Math.min(profit, 0) - minProfit) * scale;
        const fill = profit < 0 ? styles.lossBar : styles.profitBar;
        const isPast = index < months.length - 1;
        return (
          <View
            key={month}
            style={[styles.bar, fill, isPast && styles.pastBar, {height, marginBottom}]}
          />
        );
      })}
    </View>
  );
}

function Figure({
  label,
  amount,
  color,
}: {
  label: string;
  amount?: number;
  color?: ColorName;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      <AppText variant="caption">{label}</AppText>
      {amount === undefined ? (
        <AppText variant="strong" color="secondary">
          –
        </AppText>
      ) : (
        <MoneyText amount={amount} isRounded color={color} />
      )}
    </View>
  );
}

/** The month's figures. It has its final size while `summary` loads. */
export function SummaryCard({summary}: {summary: InboxSummary | undefined}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const current = summary?.months.at(-1);
  const monthName = useMonthName(summary);
  return (
    <Touchable
      accessibilityHint="Opens your reports"
      onPress={() => navigation.navigate('Tabs', {screen: 'Reports'})}>
      <Card style={styles.card}>
        <View style={styles.headline}>
          <View style={styles.profit}>
            <AppText variant="caption">Profit in {monthName}</AppText>
            {current ? (
              <MoneyText variant="figure" amount={current.profit} />
            ) : (
              <AppText variant="figure" color="secondary">
                –
              </AppText>
            )}
          </View>
          {summary?.hasTransactions && <ProfitBars months={summary.months} />}
        </View>
        <View style={styles.figures}>
          <Figure label="Income" amount={current?.income} color="success" />
          <Figure label="Expenses" amount={current?.expenses} />
          <Figure label="Owed to you" amount={summary?.owedAmount} />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 10},
  headline: {flexDirection: 'row', alignItems: 'flex-end', gap: 12},
  profit: {flexGrow: 1, maxWidth: '100%'},
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 5,
    width: 108,
    flexShrink: 1,
    marginBottom: 6,
  },
  bar: {flex: 1, borderRadius: 3},
  profitBar: {backgroundColor: colors.primary},
  lossBar: {backgroundColor: colors.expenseBar},
  pastBar: {opacity: 0.26},
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  figure: {flexGrow: 1, minWidth: '30%'},
}));
