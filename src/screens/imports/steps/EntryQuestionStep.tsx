import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {IconAvatar} from '../../../components/Avatar';
import {RowCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {ScrollScreen} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {useFormatter} from '../../../context/BusinessContext';
import type {PreviewRow} from '../../../services/imports/preview';
import {requireValue} from '../../../utils/collections';
import {PALETTE} from '../../../utils/palette';
import {StepHeading} from './StepHeading';

interface EntryQuestionStepProps {
  row: PreviewRow;
  /** Includes this row. */
  remainingCount: number;
  onAnswer: (isSame: boolean) => void;
}

/** Asks whether a row is a payment or transfer that the user typed. */
export function EntryQuestionStep({
  row,
  remainingCount,
  onAnswer,
}: EntryQuestionStepProps): ReactNode {
  const {formatDate} = useFormatter();
  const {payee, date, amount} = row.source;
  const match = requireValue(row.match, 'The match of an undecided row');
  const sides = [
    {heading: 'On the statement', title: payee, date, icon: 'bank-outline', color: PALETTE.blue},
    {
      heading: 'You entered',
      title: match.displayPayee,
      date: match.date,
      icon: 'pencil-outline',
      color: PALETTE.purple,
    },
  ] as const;
  return (
    <ScrollScreen
      title={remainingCount > 1 ? `${remainingCount} rows to check` : 'One row to check'}
      footer={
        <>
          <AppButton kind="secondary" title="No, add it" onPress={() => onAnswer(false)} />
          <AppButton title="Yes, the same" onPress={() => onAnswer(true)} />
        </>
      }>
      <StepHeading
        title="Is this the same money?"
        message="You entered a payment or transfer of this amount around the same date. If it is the same, it is counted once."
      />
      {sides.map(side => (
        <View key={side.heading}>
          <SectionHeader title={side.heading} />
          <RowCard>
            <ListRow
              leading={<IconAvatar icon={side.icon} color={side.color} />}
              title={side.title}
              subtitle={formatDate(side.date)}
              trailing={<MoneyText isSigned amount={amount} />}
            />
          </RowCard>
        </View>
      ))}
    </ScrollScreen>
  );
}
