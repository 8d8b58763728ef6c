import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {InitialsAvatar} from '../../../components/Avatar';
import {RowCard} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {ProgressBar} from '../../../components/ProgressBar';
import {useFormatter} from '../../../context/BusinessContext';
import {useToday} from '../../../context/PlatformContext';
import {getOutstanding, isOverdue} from '../../../services/invoices/outstanding';
import {sizes, useColors} from '../../../theme';
import type {SalesDocument} from '../../../types/invoices';
import type {IsoDate} from '../../../utils/dates';
import {describeDueDate, formatNearDate, getStatusLabel} from '../wording';

function InvoiceBalance({invoice}: {invoice: SalesDocument}): ReactNode {
  const {formatMoney} = useFormatter();
  const {incomeBar} = useColors();
  const today = useToday();
  const {total, paid, credited, writtenOff} = invoice;
  const outstanding = getOutstanding(invoice);
  const openLabel = outstanding < 0 ? 'To refund' : 'Still to pay';
  const settlements = [
    `${formatMoney(paid)} of ${formatMoney(total)} paid`,
    credited > 0 && `${formatMoney(credited)} credited`,
    writtenOff > 0 && `${formatMoney(writtenOff)} written off`,
  ];
  return (
    <>
      <AppText variant="caption">{outstanding === 0 ? 'Total' : openLabel}</AppText>
      <MoneyText variant="figure" amount={Math.abs(outstanding) || total} />
      <View style={styles.progress}>
        <ProgressBar label="Settled" fraction={1 - outstanding / total} color={incomeBar} />
      </View>
      <View style={styles.legend}>
        <AppText variant="caption">{settlements.filter(text => text).join(' · ')}</AppText>
        {isOverdue(invoice, today) && (
          <AppText variant="caption" color="error">
            {describeDueDate(invoice.dueDate, today)}
          </AppText>
        )}
      </View>
    </>
  );
}

/** The customer, the dates, the status and the key figure of an issued document. */
export function SummaryCard({salesDocument}: {salesDocument: SalesDocument}): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const {kind, status, customerId, voidDate} = salesDocument;
  const name = salesDocument.buyer?.name ?? '';
  const describeDate = (label: string, date: IsoDate): string =>
    `${label}\u00a0${formatNearDate(formatter, date, today)}`;
  const dates = [
    describeDate('Issued', salesDocument.issueDate),
    kind === 'invoice' && status !== 'void' && describeDate('due', salesDocument.dueDate),
    kind === 'quote' && describeDate('valid until', salesDocument.dueDate),
    voidDate !== null && describeDate('voided', voidDate),
  ];
  return (
    <RowCard>
      <View style={styles.card}>
        <ListRow
          title={name}
          subtitle={dates.filter(text => text).join(' · ')}
          leading={<InitialsAvatar name={name} />}
          trailing={<Chip {...getStatusLabel(salesDocument, today)} />}
          onPress={() => customerId !== null && navigation.navigate('CustomerDetail', {customerId})}
        />
        <View style={styles.figure}>
          {kind === 'invoice' && status !== 'void' ? (
            <InvoiceBalance invoice={salesDocument} />
          ) : (
            <>
              <AppText variant="caption">{kind === 'creditNote' ? 'Credit' : 'Total'}</AppText>
              <MoneyText
                variant="figure"
                color={status === 'void' ? 'secondary' : 'text'}
                amount={salesDocument.total}
              />
            </>
          )}
        </View>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 4},
  figure: {paddingHorizontal: sizes.cardPadding, paddingBottom: sizes.cardPadding},
  progress: {marginTop: 4, marginBottom: 8},
  legend: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12},
});
