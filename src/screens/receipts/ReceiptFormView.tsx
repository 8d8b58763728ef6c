import {ReactNode, useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowCard} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {FieldRow} from '../../components/forms/FieldRow';
import {AmountField, TextField} from '../../components/forms/fields';
import {useDateSheet} from '../../components/sheets/DateSheet';
import {useFormatter} from '../../context/BusinessContext';
import type {ReceiptFieldName} from '../../services/receipts/receiptValues';
import {sizes} from '../../theme';
import type {Box} from '../../utils/geometry';
import {ReceiptFormRow} from './ReceiptFormRow';
import {ReceiptImage} from './ReceiptImage';
import type {ReceiptForm} from './useReceiptForm';

interface FieldProps {
  control: ReceiptForm['control'];
  accessory: ReactNode;
  onFocus: () => void;
}

const IMAGE_HEIGHT_RATIO = 0.34;

/** Unlike the usual date field, only its value is a button, so that the row has room for others. */
function ReceiptDateField({control, accessory, onFocus}: FieldProps): ReactNode {
  const {field, fieldState} = useController({control, name: 'date'});
  const {formatDate} = useFormatter();
  const chooseDate = useDateSheet();
  const text = field.value ? formatDate(field.value) : 'Choose';

  async function changeDate(): Promise<void> {
    onFocus();
    field.onChange((await chooseDate('Date', field.value || null)) ?? field.value);
  }

  return (
    <FieldRow label="Date" error={fieldState.error?.message} accessory={accessory}>
      <Touchable aria-label={`Date, ${text}`} style={styles.date} onPress={changeDate}>
        <AppText
          variant={field.value ? 'label' : 'body'}
          color={field.value ? 'text' : 'secondary'}>
          {text}
        </AppText>
      </Touchable>
    </FieldRow>
  );
}

/** The photo above the four fields. Touching a field zooms in on where it was read. */
export function ReceiptFormView({uri, form}: {uri: string; form: ReceiptForm}): ReactNode {
  const {height} = useWindowDimensions();
  const [focus, setFocus] = useState<{box: Box} | null>(null);

  function renderRow(
    name: ReceiptFieldName,
    renderField: (props: FieldProps) => ReactNode,
  ): ReactNode {
    const source = form.sources.find(({field}) => field === name);
    const showSource = (): void => source && setFocus({box: source.box});
    return (
      <ReceiptFormRow
        source={source}
        onShowSource={showSource}
        onConfirm={() => form.confirmField(name)}>
        {accessory => renderField({control: form.control, accessory, onFocus: showSource})}
      </ReceiptFormRow>
    );
  }

  return (
    <>
      <ReceiptImage
        uri={uri}
        highlights={form.sources.map(({box, status}) => ({
          box,
          isUncertain: status === 'unconfirmed',
        }))}
        focus={focus}
        style={[styles.image, {height: height * IMAGE_HEIGHT_RATIO}]}
      />
      <RowCard>
        {renderRow('merchant', props => (
          <TextField
            name="merchant"
            label="Merchant"
            placeholder="Who you paid"
            autoCapitalize="words"
            {...props}
          />
        ))}
        {renderRow('date', props => (
          <ReceiptDateField {...props} />
        ))}
        {renderRow('total', props => (
          <AmountField name="total" label="Total" {...props} />
        ))}
        {renderRow('tax', props => (
          <AmountField name="tax" label="Tax" placeholder="Not shown" {...props} />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  image: {minHeight: 200, borderRadius: sizes.radius},
  date: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
