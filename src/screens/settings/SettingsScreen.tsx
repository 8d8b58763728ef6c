import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useChoiceSheet} from '../../components/sheets/ChoiceSheet';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import {Appearance, useAppearance} from '../../context/ThemeContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {loadRules} from '../../services/categorisation/categoriser';
import {listActive} from '../../services/settings/referenceData';
import {createThemedStyles} from '../../theme';
import {PALETTE} from '../../utils/palette';
import {getInitials} from '../../utils/text';
import {AiSettingsRows} from '../ai/AiSettingsRows';
import {AppLockRow} from '../appLock/AppLockRow';
import {DeleteAllDataRow, ExportAndBackupRow} from '../backup/DataSettingsRows';
import {formatFiscalYearStart} from '../setup/FiscalYearField';

const APPEARANCES: {value: Appearance; label: string}[] = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

interface SettingsRowProps {
  title: string;
  icon: IconName;
  color: keyof typeof PALETTE;
  value?: string | number;
  onPress: () => void;
}

function SettingsRow({title, icon, color, value, onPress}: SettingsRowProps): ReactNode {
  return (
    <ListRow
      hasChevron
      title={title}
      leading={<IconAvatar icon={icon} color={PALETTE[color]} />}
      trailing={value?.toString()}
      onPress={onPress}
    />
  );
}

function BusinessRow({onPress}: {onPress: () => void}): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const {business} = useReferenceData();
  return (
    <ListRow
      hasChevron
      title={business.name}
      subtitle={`${business.currency} · year starts ${formatFiscalYearStart(formatter, business)}`}
      leading={
        <View aria-hidden style={styles.initials}>
          <AppText variant="heading" color="onPrimary" allowFontScaling={false}>
            {getInitials(business.name)}
          </AppText>
        </View>
      }
      onPress={onPress}
    />
  );
}

function AppearanceRow(): ReactNode {
  const chooseOption = useChoiceSheet();
  const [appearance, setAppearance] = useAppearance();
  const change = useAction(setAppearance);

  async function chooseAppearance(): Promise<void> {
    const choice = await chooseOption({
      title: 'Appearance',
      options: APPEARANCES,
      selectedValue: appearance,
    });
    if (choice) {
      await change.run(choice);
    }
  }

  const value = APPEARANCES.find(option => option.value === appearance)?.label;
  return (
    <SettingsRow
      title="Appearance"
      icon="theme-light-dark"
      color="purple"
      value={value}
      onPress={chooseAppearance}
    />
  );
}

export function SettingsScreen({navigation: {navigate}}: ScreenProps<'Settings'>): ReactNode {
  const {business, accounts, categories, taxCodes} = useReferenceData();
  const {formatDate} = useFormatter();
  const rules = useBooksQuery(['rules'], loadRules);
  return (
    <ScrollScreen title="Settings">
      <RowCard>
        <BusinessRow onPress={() => navigate('BusinessDetails', {})} />
      </RowCard>
      <View>
        <SectionHeader title="Books" />
        <RowCard>
          <SettingsRow
            title="Accounts"
            icon="bank-outline"
            color="blue"
            value={listActive(accounts).length}
            onPress={() => navigate('Accounts')}
          />
          <SettingsRow
            title="Categories"
            icon="shape-outline"
            color="orange"
            value={listActive(categories).length}
            onPress={() => navigate('Categories')}
          />
          <SettingsRow
            title="Rules"
            icon="filter-variant"
            color="teal"
            value={rules.data?.length}
            onPress={() => navigate('Rules')}
          />
          <SettingsRow
            title="Tax codes"
            icon="percent-outline"
            color="purple"
            value={listActive(taxCodes).length}
            onPress={() => navigate('TaxCodes')}
          />
          <SettingsRow
            title="Invoices and reminders"
            icon="file-document-outline"
            color="pink"
            onPress={() => navigate('InvoiceSettings')}
          />
          <SettingsRow
            title="Lock date"
            icon="calendar-lock-outline"
            color="green"
            value={business.lockDate ? formatDate(business.lockDate) : 'Off'}
            onPress={() => navigate('LockDate')}
          />
        </RowCard>
      </View>
      <View>
        <SectionHeader title="Your data" />
        <RowCard>
          <ExportAndBackupRow />
          <SettingsRow
            title="Import history"
            icon="history"
            color="grey"
            onPress={() => navigate('ImportHistory')}
          />
          <SettingsRow
            title="Receipts"
            icon="receipt-text-outline"
            color="blue"
            onPress={() => navigate('Receipts')}
          />
        </RowCard>
      </View>
      <View>
        <SectionHeader title="AI" />
        <AiSettingsRows />
      </View>
      <View>
        <SectionHeader title="This phone" />
        <RowCard>
          <AppearanceRow />
          <AppLockRow />
          <SettingsRow
            title="About and privacy"
            icon="information-outline"
            color="grey"
            onPress={() => navigate('About')}
          />
        </RowCard>
      </View>
      <RowCard>
        <DeleteAllDataRow />
      </RowCard>
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  initials: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
