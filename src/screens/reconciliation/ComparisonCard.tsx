import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {MoneyText} from '../../components/MoneyText';
import type {StatementComparison} from '../../services/reconciliation/compareWithStatement';

function Figure({label, amount}: {label: string; amount: number}): ReactNode {
  return (
    <View style={styles.figure}>
      <AppText variant="caption">{label}</AppText>
      <MoneyText amount={amount} />
    </View>
  );
}

export function ComparisonCard({comparison}: {comparison: StatementComparison}): ReactNode {
  const {statement, bookBalance, difference} = comparison;
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="caption">Difference</AppText>
        {difference === 0 ? (
          <Chip tone="success" icon="check" label="Your books agree" />
        ) : (
          <Chip tone="warning" label={`Your books are too ${difference > 0 ? 'low' : 'high'}`} />
        )}
      </View>
      <MoneyText variant="figure" amount={Math.abs(difference)} />
      <View style={styles.figures}>
        <Figure label="Statement" amount={statement.balance} />
        <Figure label="Your books" amount={bookBalance} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginTop: 8},
  figure: {flexGrow: 1, minWidth: '40%'},
});
