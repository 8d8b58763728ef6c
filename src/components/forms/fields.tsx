// Form rows bound to react-hook-form. Put them in a RowCard.
import {ReactNode} from 'react';
import {Control, FieldPath, FieldValues, useController} from 'react-hook-form';
import {StyleSheet, TextInputProps} from 'react-native';
import {useFormatter} from '../../context/BusinessContext';
import {AppText} from '../AppText';
import {AppTextInput} from '../AppTextInput';
import {ListRow} from '../ListRow';
import {Toggle} from '../Toggle';
import {ChoiceOption, useChoiceSheet} from '../sheets/ChoiceSheet';
import {useDateSheet} from '../sheets/DateSheet';
import {FieldRow, ValueRow} from './FieldRow';

interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Omit<TextInputProps, 'value'> {
  accessory?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const {control, name, label, hint, accessory, onChangeText, ...inputProps} = props;
  const {field, fieldState} = useController({control, name});
  return (
    <FieldRow
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      accessory={accessory}
      isMultiline={props.multiline}>
      <AppTextInput
        ref={field.ref}
        aria-label={label}
        accessibilityHint={fieldState.error?.message}
        value={field.value}
        onChangeText={text => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onBlur={field.onBlur}
        returnKeyType={props.multiline ? 'default' : 'done'}
        style={[
          styles.input,
          props.multiline && styles.multilineInput,
          field.value !== '' && styles.filledInput,
        ]}
        {...inputProps}
      />
    </FieldRow>
  );
}

/** Holds the typed text; the form's schema converts it with `createAmountSchema`. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const {formatAmountInput, currencySymbol} = useFormatter();
  return (
    <TextField
      keyboardType="decimal-pad"
      placeholder={formatAmountInput(0)}
      maxLength={20}
      accessory={<AppText color="secondary">{currencySymbol}</AppText>}
      {...props}
    />
  );
}

interface SelectFieldProps<Values extends FieldValues, Output, Value> extends FieldProps<
  Values,
  Output
> {
  options: ChoiceOption<Value>[];
  /** Shown when the value is not among `options`, as for an archived category. */
  fallbackLabel?: string;
  placeholder?: string;
  isReadOnly?: boolean;
  onChange?: (value: Value) => void;
}

export function SelectField<Values extends FieldValues, Output, Value>(
  props: SelectFieldProps<Values, Output, Value>,
): ReactNode {
  const {control, name, label, options} = props;
  const {field, fieldState} = useController({control, name});
  const chooseOption = useChoiceSheet();

  async function chooseValue(): Promise<void> {
    const value = await chooseOption<Value>({title: label, options, selectedValue: field.value});
    if (value !== undefined) {
      field.onChange(value);
      props.onChange?.(value);
    }
  }

  return (
    <ValueRow
      label={label}
      hint={props.hint}
      error={fieldState.error?.message}
      value={options.find(option => option.value === field.value)?.label ?? props.fallbackLabel}
      placeholder={props.placeholder}
      onPress={props.isReadOnly ? undefined : chooseValue}
    />
  );
}

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  isReadOnly?: boolean;
  onChange?: (date: string) => void;
}

export function DateField<Values extends FieldValues, Output>(
  props: DateFieldProps<Values, Output>,
): ReactNode {
  const {control, name, label} = props;
  const {field, fieldState} = useController({control, name});
  const {formatDate} = useFormatter();
  const chooseDate = useDateSheet();

  async function chooseValue(): Promise<void> {
    const date = await chooseDate(label, field.value || null);
    if (date !== undefined) {
      field.onChange(date);
      props.onChange?.(date);
    }
  }

  return (
    <ValueRow
      label={label}
      hint={props.hint}
      error={fieldState.error?.message}
      value={field.value ? formatDate(field.value, 'full') : null}
      onPress={props.isReadOnly ? undefined : chooseValue}
    />
  );
}

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactNode {
  const {field} = useController({control, name});
  return (
    <ListRow
      title={label}
      subtitle={hint}
      accessory={<Toggle label={label} value={field.value} onChange={field.onChange} />}
    />
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 52},
  multilineInput: {minHeight: 88, paddingVertical: 16, textAlignVertical: 'top'},
  filledInput: {fontWeight: '500'},
});
