import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {ValueRow} from '../../components/forms/FieldRow';
import {Notice} from '../../components/Notice';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import type {PreviewRow} from '../../services/imports/preview';
import {sizes} from '../../theme/tokens';
import {describeCategory, describeFlag, describeLink} from './describeRow';

interface RowDetailsProps {
  row: PreviewRow;
  isLinkAccepted: boolean;
  onChangeLink: (isAccepted: boolean) => void;
}

/** The content of a row's sheet: the bank's own text, and what importing does with it. */
export function RowDetails({row, isLinkAccepted, onChangeLink}: RowDetailsProps): ReactNode {
  const formatter = useFormatter();
  const reference = useReferenceData();
  const {height} = useWindowDimensions();
  const {source, link} = row;
  const flag = describeFlag(row, formatter);
  const linkText = link && describeLink(row, link, reference);
  const declineTitle =
    link?.kind === 'invoice' ? `This doesn’t pay ${link.invoiceNumber}` : 'This isn’t a transfer';
  return (
    <ScrollView style={{maxHeight: height * 0.75}}>
      <ValueRow
        label={source.amount > 0 ? 'Money in' : 'Money out'}
        value={formatter.formatMoney(Math.abs(source.amount))}
      />
      <ValueRow label="Date" value={formatter.formatDate(source.date, 'full')} />
      <ValueRow
        label="Bank’s text"
        value={[source.payee, source.note].filter(Boolean).join('\n')}
      />
      <ValueRow label="Account" value={reference.accounts.get(row.accountId)?.name} />
      <ValueRow
        label="Filed as"
        value={isLinkAccepted ? linkText : describeCategory(row, reference)}
        placeholder="Suggested after the import"
      />
      <View style={styles.footer}>
        {flag && <Notice tone={flag.tone} text={flag.explanation} />}
        {linkText && (
          <AppButton
            kind="secondary"
            title={isLinkAccepted ? declineTitle : linkText}
            onPress={() => onChangeLink(!isLinkAccepted)}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: {gap: 12, paddingHorizontal: sizes.cardPadding, paddingTop: 4, paddingBottom: 16},
});
