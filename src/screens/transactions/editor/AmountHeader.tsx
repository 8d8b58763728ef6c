import {ReactNode, useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {AppTextInput} from '../../../components/AppTextInput';
import {MoneyText} from '../../../components/MoneyText';
import {Pill, PillGroup} from '../../../components/Pill';
import {useFormatter} from '../../../context/BusinessContext';
import {sizes, typography} from '../../../theme';
import {EditorProps, readAmount} from './formValues';

export const DIRECTIONS = [
  {value: 'out', label: 'Money out', icon: 'arrow-up'},
  {value: 'in', label: 'Money in', icon: 'arrow-down'},
] as const;

/** The direction and the amount, as the key figure at the top of the form. */
export function AmountHeader({
  form,
  stored,
  isReadOnly,
}: EditorProps & {isReadOnly: boolean}): ReactNode {
  const formatter = useFormatter();
  const {field: direction} = useController({control: form.control, name: 'direction'});
  const {field, fieldState} = useController({control: form.control, name: 'amount'});
  const [isFocused, setIsFocused] = useState(false);
  const placeholder = formatter.formatAmountInput(0);
  const isSymbolLast = formatter.formatMoney(0).endsWith(formatter.currencySymbol);
  const amount = readAmount(formatter, field.value);
  // Thousands separators would move under the cursor, so they show only once typing has ended.
  const text =
    isFocused || amount === 0 ? field.value : formatter.formatMoney(amount, {hideSymbol: true});

  if (isReadOnly) {
    return (
      <View style={[styles.header, styles.readOnly]}>
        <AppText variant="section" color="secondary">
          {DIRECTIONS.find(({value}) => value === direction.value)?.label}
        </AppText>
        <MoneyText variant="figure" amount={amount} />
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <PillGroup isCentred>
        {DIRECTIONS.map(({value, label, icon}) => (
          <Pill
            key={value}
            label={label}
            icon={icon}
            isSelected={direction.value === value}
            onPress={() => direction.onChange(value)}
          />
        ))}
      </PillGroup>
      <View style={[styles.amount, isSymbolLast && styles.symbolLast]}>
        <AppText variant="figure" color={field.value === '' ? 'secondary' : 'text'}>
          {formatter.currencySymbol}
        </AppText>
        <View style={styles.inputFrame}>
          {/* An input has no width of its own, so an invisible copy of its text sizes the frame. */}
          <AppText aria-hidden variant="figure" numberOfLines={1} style={styles.sizer}>
            {text || placeholder}
          </AppText>
          <AppTextInput
            ref={field.ref}
            aria-label="Amount"
            value={text}
            placeholder={placeholder}
            onChangeText={field.onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            selectTextOnFocus
            onSubmitEditing={() => form.setFocus('displayPayee')}
            autoFocus={stored === null}
            keyboardType="decimal-pad"
            returnKeyType="next"
            maxLength={16}
            maxFontSizeMultiplier={1.3}
            style={[StyleSheet.absoluteFill, styles.input]}
          />
        </View>
      </View>
      {fieldState.error && (
        <AppText variant="caption" role="alert" color="error" align="center">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    paddingHorizontal: sizes.cardPadding,
    paddingTop: 8,
    paddingBottom: 4,
  },
  readOnly: {paddingTop: 16, paddingBottom: 12},
  amount: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%', paddingLeft: 12},
  symbolLast: {flexDirection: 'row-reverse', paddingLeft: 0},
  inputFrame: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  sizer: {opacity: 0, paddingRight: 12},
  // iOS places an input's text off centre when it has a line height.
  input: {...typography.figure, lineHeight: undefined, width: '100%'},
});
