import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {RowCard} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {TextButton} from '../../components/TextButton';
import type {StatementComparison} from '../../services/reconciliation/compareWithStatement';
import {CauseRow} from './CauseRow';

interface LikelyCausesProps {
  accountName: string;
  comparison: StatementComparison;
  onSwitchSign: () => void;
}

export function LikelyCauses({
  accountName,
  comparison,
  onSwitchSign,
}: LikelyCausesProps): ReactNode {
  const navigation = useNavigation();
  const {causes, statement, difference, periodFilter} = comparison;

  function openEntries(): void {
    navigation.navigate('LedgerEntries', {title: accountName, filter: periodFilter});
  }

  return (
    <View>
      <SectionHeader
        title="Likely causes"
        trailing={<TextButton title="See all entries" onPress={openEntries} />}
      />
      <RowCard>
        {causes.map((cause, index) => (
          <CauseRow
            key={index}
            cause={cause}
            statement={statement}
            difference={difference}
            onSwitchSign={onSwitchSign}
          />
        ))}
      </RowCard>
    </View>
  );
}
