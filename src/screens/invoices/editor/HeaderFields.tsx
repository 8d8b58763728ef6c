import type {ReactNode} from 'react';
import {UseFormReturn, useController, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {RowCard} from '../../../components/Card';
import {ValueRow} from '../../../components/forms/FieldRow';
import {DateField, SelectField} from '../../../components/forms/fields';
import {Pill, PillGroup} from '../../../components/Pill';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {useDateSheet} from '../../../components/sheets/DateSheet';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import type {EditorData} from '../../../services/invoices/documentDetail';
import {issuesTaxInvoices} from '../../../services/invoices/taxInvoice';
import {sizes} from '../../../theme';
import {IsoDate, addDays, countDaysBetween} from '../../../utils/dates';
import {FREQUENCY_LABELS, formatTerms} from '../wording';
import {CustomerField} from './CustomerField';
import type {EditorValues} from './editorValues';

interface HeaderFieldsProps {
  form: UseFormReturn<EditorValues>;
  data: EditorData;
}

const FREQUENCY_OPTIONS = Object.entries(FREQUENCY_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** Returns day counts: the common ones, and for an invoice also the business's usual term. */
function listTermShortcuts({kind, paymentTermDays}: EditorData): number[] {
  return kind === 'quote'
    ? [7, 14, 30, 60]
    : [...new Set([0, 7, 14, 30, paymentTermDays])].sort((a, b) => a - b);
}

function EndDateField({form}: Pick<HeaderFieldsProps, 'form'>): ReactNode {
  const {field, fieldState} = useController({control: form.control, name: 'endDate'});
  const {formatDate} = useFormatter();
  const chooseOption = useChoiceSheet();
  const chooseDate = useDateSheet();

  async function chooseEnd(): Promise<void> {
    const hasEnd = await chooseOption({
      title: 'Ends',
      options: [
        {value: false, label: 'Never'},
        {value: true, label: 'On a date'},
      ],
      selectedValue: field.value !== null,
    });
    if (hasEnd !== undefined) {
      field.onChange(hasEnd ? ((await chooseDate('Ends', field.value)) ?? field.value) : null);
    }
  }

  return (
    <ValueRow
      label="Ends"
      value={field.value === null ? 'Never' : formatDate(field.value, 'full')}
      error={fieldState.error?.message}
      onPress={chooseEnd}
    />
  );
}

/** The customer, the dates, and a template's schedule. */
export function HeaderFields({form, data}: HeaderFieldsProps): ReactNode {
  const {control} = form;
  const {kind, customers, origin} = data;
  const {business} = useReferenceData();
  const [issueDate, dueDate] = useWatch({control, name: ['issueDate', 'dueDate']});
  const termDays = countDaysBetween(issueDate, dueDate);
  const isTemplate = kind === 'repeating';
  const isCreditNote = kind === 'creditNote';

  function setTerms(startDate: IsoDate, dayCount: number): void {
    form.setValue('dueDate', addDays(startDate, dayCount), {shouldValidate: true});
  }

  return (
    <RowCard>
      <CustomerField
        control={control}
        customers={customers}
        isReadOnly={isCreditNote}
        needsAddress={kind === 'invoice' && issuesTaxInvoices(business)}
      />
      {isCreditNote && <ValueRow label="For invoice" value={origin?.number} />}
      {isTemplate && (
        <SelectField
          control={control}
          name="frequency"
          label="Repeats"
          options={FREQUENCY_OPTIONS}
        />
      )}
      <DateField
        control={control}
        name="issueDate"
        label={isTemplate ? 'Next invoice' : 'Date'}
        onChange={date => setTerms(date, Math.max(termDays, 0))}
      />
      {!isCreditNote && (
        <View>
          <DateField
            control={control}
            name="dueDate"
            label={kind === 'quote' ? 'Valid until' : 'Due'}
          />
          <View style={styles.terms}>
            <PillGroup>
              {listTermShortcuts(data).map(dayCount => (
                <Pill
                  key={dayCount}
                  label={dayCount === 0 ? 'Now' : formatTerms(dayCount)}
                  isSelected={dayCount === termDays}
                  onPress={() => setTerms(issueDate, dayCount)}
                />
              ))}
            </PillGroup>
          </View>
        </View>
      )}
      {isTemplate && <EndDateField form={form} />}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  terms: {paddingHorizontal: sizes.screenMargin, paddingBottom: 12},
});
