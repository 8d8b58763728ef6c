import {ReactNode, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {RowCard} from '../../../components/Card';
import {AmountField, SelectField, TextField} from '../../../components/forms/fields';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import type {ChoiceOption} from '../../../components/sheets/ChoiceSheet';
import {listCategoryOptions, listTaxCodeOptions} from '../../../components/sheets/referenceOptions';
import {TextButton} from '../../../components/TextButton';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import type {EditorData} from '../../../services/invoices/documentDetail';
import {EarlierLine, suggestLines} from '../../../services/invoices/lineSuggestions';
import type {ReferenceData} from '../../../services/settings/referenceData';
import {sizes} from '../../../theme';
import type {DocumentLine} from '../../../types/invoices';
import {EditorValues, convertToLineValues} from './editorValues';

interface LineFieldsProps {
  form: UseFormReturn<EditorValues>;
  data: EditorData;
  index: number;
  /** The line as it is priced now. */
  line: DocumentLine;
  onRemove: () => void;
}

const SINGLE_LINE_LENGTH = 28;

/** A credit note can only use the tax codes of its invoice. */
function listRateOptions(
  data: EditorData,
  reference: ReferenceData,
): ChoiceOption<number | null>[] {
  if (data.kind === 'creditNote') {
    return data.pricing.rates.map(rate => ({
      value: rate.taxCodeId,
      label: rate.taxName || 'No tax',
    }));
  }
  return reference.business.isTaxRegistered ? listTaxCodeOptions(reference, 'sales') : [];
}

/** The fields of the line that is being edited. */
export function LineFields({form, data, index, line, onRemove}: LineFieldsProps): ReactNode {
  const {control} = form;
  const reference = useReferenceData();
  const formatter = useFormatter();
  const [isSuggesting, setIsSuggesting] = useState(false);
  // Decided once, because a change of `multiline` replaces the native input and drops its focus.
  const [isMultiline] = useState(line.description.length > SINGLE_LINE_LENGTH);
  const name = `lines.${index}` as const;
  const {isDiscount, unitPrice} = form.getValues(name);
  const suggestions =
    isSuggesting && unitPrice === '' ? suggestLines(data.earlierLines, line.description) : [];
  const rateOptions = listRateOptions(data, reference);
  const categoryOptions = listCategoryOptions(reference, 'in').filter(
    option => reference.categories.get(option.value)?.type === 'income',
  );

  function applySuggestion(earlierLine: EarlierLine): void {
    const values = convertToLineValues({...earlierLine, qty: '1'}, formatter);
    const options = {shouldValidate: form.formState.isSubmitted};
    form.setValue(`${name}.description`, values.description, options);
    form.setValue(`${name}.unitPrice`, values.unitPrice, options);
    form.setValue(`${name}.isDiscount`, values.isDiscount);
    if (rateOptions.some(option => option.value === values.taxCodeId)) {
      form.setValue(`${name}.taxCodeId`, values.taxCodeId);
    }
    if (categoryOptions.some(option => option.value === values.categoryId)) {
      form.setValue(`${name}.categoryId`, values.categoryId);
    }
    setIsSuggesting(false);
  }

  return (
    <RowCard>
      <TextField
        control={control}
        name={`${name}.description`}
        label="Description"
        placeholder="What you did or sold"
        multiline={isMultiline}
        maxLength={500}
        returnKeyType="next"
        submitBehavior="submit"
        onFocus={() => setIsSuggesting(true)}
        onChangeText={() => setIsSuggesting(true)}
        onSubmitEditing={() => form.setFocus(`${name}.qty`)}
      />
      {suggestions.map(earlierLine => (
        <ListRow
          key={earlierLine.description}
          title={earlierLine.description}
          titleColor="accent"
          leading={<Icon name="history" size={20} />}
          trailing={formatter.formatMoney(earlierLine.unitPrice)}
          onPress={() => applySuggestion(earlierLine)}
        />
      ))}
      <TextField
        control={control}
        name={`${name}.qty`}
        label="Quantity"
        keyboardType="decimal-pad"
        maxLength={16}
        selectTextOnFocus
        returnKeyType="next"
        onFocus={() => setIsSuggesting(false)}
        onSubmitEditing={() => form.setFocus(`${name}.unitPrice`)}
      />
      <AmountField
        control={control}
        name={`${name}.unitPrice`}
        label={isDiscount ? 'Amount off' : 'Unit price'}
        onFocus={() => setIsSuggesting(false)}
      />
      {rateOptions.length > 1 && (
        <SelectField
          control={control}
          name={`${name}.taxCodeId`}
          label="Tax"
          options={rateOptions}
          fallbackLabel={line.taxName}
        />
      )}
      <SelectField
        control={control}
        name={`${name}.categoryId`}
        label="Category"
        options={categoryOptions}
        fallbackLabel={reference.categories.get(line.categoryId)?.name}
      />
      <View style={styles.footer}>
        <TextButton title="Remove" label="Remove this item" color="error" onPress={onRemove} />
        <MoneyText amount={line.lineNet} />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: sizes.screenMargin,
    paddingRight: sizes.cardPadding,
  },
});
