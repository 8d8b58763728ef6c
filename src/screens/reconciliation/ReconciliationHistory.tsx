import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconAvatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {useFormatter} from '../../context/BusinessContext';
import type {ReconciliationStatus} from '../../services/reconciliation/reconciliations';
import {PALETTE} from '../../utils/palette';

export function ReconciliationHistory({
  reconciliations,
}: {
  reconciliations: ReconciliationStatus[];
}): ReactNode {
  const navigation = useNavigation();
  const {formatDate, formatMoney} = useFormatter();
  if (reconciliations.length === 0) {
    return (
      <Notice text="Reconcile to check this balance against a statement. It shows whether anything is missing or was entered twice." />
    );
  }
  return (
    <View>
      <SectionHeader title="Reconciled statements" />
      <RowCard>
        {reconciliations.map(({id, accountId, date, balance, difference}) => (
          <ListRow
            key={id}
            title={formatDate(date)}
            subtitle={
              difference === 0 ? 'Agreed' : `Now out by ${formatMoney(Math.abs(difference))}`
            }
            leading={
              difference === 0 ? (
                <IconAvatar icon="check" color={PALETTE.green} />
              ) : (
                <IconAvatar icon="alert-outline" color={PALETTE.orange} />
              )
            }
            trailing={<MoneyText amount={balance} />}
            onPress={() =>
              navigation.navigate('Reconciliation', {accountId, previous: {id, date, balance}})
            }
          />
        ))}
      </RowCard>
    </View>
  );
}
