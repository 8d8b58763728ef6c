import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconAvatar} from '../../../components/Avatar';
import {RowCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {QueryView} from '../../../components/QueryView';
import {ScrollScreen} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {useDatabase} from '../../../context/BooksContext';
import {useReferenceData} from '../../../context/BusinessContext';
import {useAction} from '../../../context/useAction';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import {DOCUMENT_NAMES} from '../../../services/invoices/documentNames';
import {
  loadInvoiceSettings,
  updateInvoiceSettings,
} from '../../../services/invoices/invoiceSettings';
import {
  NUMBERED_KINDS,
  formatDocumentNumber,
  loadSequences,
} from '../../../services/invoices/numbering';
import {PALETTE} from '../../../utils/palette';
import {KIND_ICONS} from '../kindIcons';
import {formatTerms} from '../wording';

const TERM_OPTIONS = [0, 7, 10, 14, 15, 21, 30, 45, 60].map(value => ({
  value,
  label: formatTerms(value),
}));

export function InvoiceSettingsScreen({navigation}: ScreenProps<'InvoiceSettings'>): ReactNode {
  const database = useDatabase();
  const {business} = useReferenceData();
  const chooseOption = useChoiceSheet();
  const query = useBooksQuery(['invoiceSettings'], async session => ({
    settings: await loadInvoiceSettings(session),
    sequences: await loadSequences(session),
  }));
  const changeTerms = useAction(async (selectedValue: number) => {
    const paymentTermDays = await chooseOption({
      title: 'Time to pay',
      options: TERM_OPTIONS,
      selectedValue,
    });
    if (paymentTermDays !== undefined) {
      await updateInvoiceSettings(database, {paymentTermDays});
    }
  });

  return (
    <ScrollScreen title="Invoices and reminders">
      <QueryView query={query}>
        {({settings, sequences}) => (
          <>
            <View>
              <SectionHeader title="On your invoices" />
              <RowCard>
                <ListRow
                  title="Time to pay"
                  leading={<IconAvatar icon="calendar-clock-outline" color={PALETTE.teal} />}
                  trailing={formatTerms(settings.paymentTermDays)}
                  hasChevron
                  onPress={() => changeTerms.run(settings.paymentTermDays)}
                />
                <ListRow
                  title="Payment details"
                  subtitle={
                    business.paymentDetails.replace(/\s*\n/g, ' · ') ||
                    'Tell customers how to pay you'
                  }
                  leading={<IconAvatar icon="bank-outline" color={PALETTE.green} />}
                  hasChevron
                  onPress={() =>
                    navigation.navigate('BusinessDetails', {focusField: 'paymentDetails'})
                  }
                />
                <ListRow
                  title="Logo and address"
                  subtitle={business.logoPath === null ? 'No logo yet' : undefined}
                  leading={<IconAvatar icon="image-outline" color={PALETTE.pink} />}
                  hasChevron
                  onPress={() => navigation.navigate('BusinessDetails', {})}
                />
              </RowCard>
            </View>
            <View>
              <SectionHeader title="Next numbers" />
              <RowCard>
                {NUMBERED_KINDS.map(kind => (
                  <ListRow
                    key={kind}
                    title={`${DOCUMENT_NAMES[kind]}s`}
                    leading={<IconAvatar {...KIND_ICONS[kind]} />}
                    trailing={formatDocumentNumber(sequences[kind])}
                    hasChevron
                    onPress={() => navigation.navigate('InvoiceNumbering', {kind})}
                  />
                ))}
              </RowCard>
            </View>
            <View>
              <SectionHeader title="Late payments" />
              <RowCard>
                <ListRow
                  title="Reminder email"
                  subtitle="The wording of your reminders"
                  leading={<IconAvatar icon="bell-outline" color={PALETTE.orange} />}
                  hasChevron
                  onPress={() => navigation.navigate('ReminderTemplate')}
                />
              </RowCard>
            </View>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
