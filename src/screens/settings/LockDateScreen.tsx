import {ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {Card, RowCard} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {ValueRow} from '../../components/forms/FieldRow';
import {Notice} from '../../components/Notice';
import {Pill, PillGroup} from '../../components/Pill';
import {ScrollScreen} from '../../components/Screen';
import {useDateSheet} from '../../components/sheets/DateSheet';
import {showToast} from '../../components/toast';
import {useDatabase} from '../../context/BooksContext';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {setLockDate} from '../../services/settings/lockDate';
import {countUncategorisedUpTo} from '../../services/settings/settingsSummary';
import {
  IsoDate,
  addDays,
  getFiscalQuarterRange,
  getFiscalYearRange,
  getMonthRange,
} from '../../utils/dates';
import {PALETTE} from '../../utils/palette';
import {formatCount} from '../../utils/text';

export function LockDateScreen({navigation}: ScreenProps<'LockDate'>): ReactNode {
  const database = useDatabase();
  const {business} = useReferenceData();
  const {lockDate} = business;
  const {formatDate} = useFormatter();
  const today = useToday();
  const chooseDate = useDateSheet();
  const requestConfirmation = useConfirmation();
  const lastYearEnd = addDays(getFiscalYearRange(today, business).from, -1);
  const presets = [
    {label: 'Last year', date: lastYearEnd},
    {label: 'Last quarter', date: addDays(getFiscalQuarterRange(today, business).from, -1)},
    {label: 'Last month', date: addDays(getMonthRange(today).from, -1)},
  ].filter((preset, index, all) => all.findIndex(other => other.date === preset.date) === index);
  const [date, setDate] = useState(lockDate ?? lastYearEnd);
  const {data: uncategorisedCount = 0} = useBooksQuery(['uncategorisedUpTo', date], session =>
    countUncategorisedUpTo(session, date),
  );
  const change = useAction((newDate: IsoDate | null) => setLockDate(database, newDate), {
    onSuccess: (_, newDate) =>
      showToast(newDate ? `Books locked up to ${formatDate(newDate)}` : 'Books unlocked'),
  });

  async function changeLockDate(newDate: IsoDate | null): Promise<void> {
    const isUnlocking = lockDate !== null && (newDate === null || newDate < lockDate);
    const confirmation = {
      title: newDate ? `Unlock the days after ${formatDate(newDate)}?` : 'Unlock your books?',
      message: 'Figures that you have already filed could then change.',
      confirmTitle: 'Unlock books',
      isDestructive: true,
    };
    if (!isUnlocking || (await requestConfirmation(confirmation))) {
      await change.run(newDate);
    }
  }

  return (
    <ScrollScreen
      title="Lock date"
      footer={
        <>
          {lockDate !== null && (
            <AppButton kind="secondary" title="Unlock" onPress={() => changeLockDate(null)} />
          )}
          <AppButton
            title={lockDate === null ? 'Lock books' : 'Change date'}
            isBusy={change.isPending}
            isDisabled={date === lockDate || date > today}
            onPress={() => changeLockDate(date)}
          />
        </>
      }>
      <Card style={styles.status}>
        <IconAvatar
          icon={lockDate ? 'lock-outline' : 'lock-open-variant-outline'}
          color={lockDate ? PALETTE.green : PALETTE.grey}
          size={64}
        />
        <AppText variant="heading" role="heading" align="center">
          {lockDate ? `Locked up to ${formatDate(lockDate, 'long')}` : 'Your books are not locked'}
        </AppText>
        <AppText color="secondary" align="center">
          Lock a period once you have filed it. No edit, import, rule or AI can change anything
          dated on or before that day until you unlock it.
        </AppText>
      </Card>
      <RowCard>
        <View style={styles.presets}>
          <PillGroup isCentred>
            {presets.map(preset => (
              <Pill
                key={preset.label}
                label={preset.label}
                isSelected={preset.date === date}
                onPress={() => setDate(preset.date)}
              />
            ))}
          </PillGroup>
        </View>
        <ValueRow
          label="Lock up to"
          value={formatDate(date, 'full')}
          error={date > today ? 'Choose a day that is not in the future.' : undefined}
          onPress={async () => setDate((await chooseDate('Lock up to', date)) ?? date)}
        />
      </RowCard>
      {uncategorisedCount > 0 && (
        <Notice
          tone="warning"
          text={`This period has ${formatCount(uncategorisedCount, 'transaction')} without a category. You can’t categorise while it is locked.`}
          action={{
            title: 'Review',
            onPress: () =>
              navigation.popTo('Tabs', {screen: 'Transactions', params: {status: 'uncategorised'}}),
          }}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  status: {alignItems: 'center', gap: 8, paddingVertical: 24},
  presets: {padding: 8},
});
