import {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ColorName, sizes} from '../../theme';
import {AppText} from '../AppText';
import {Icon, IconName} from '../Icon';
import {Touchable} from '../Touchable';
import {useIsLargeText} from '../useIsLargeText';

export interface FieldRowProps extends PropsWithChildren {
  label: string;
  error?: string;
  /** Help below the field, shown while it has no error. */
  hint?: string;
  /** A chip or a button at the end of the row. */
  accessory?: ReactNode;
  /** Puts the label beside the value's first line. */
  isMultiline?: boolean;
}

/** One row of a form card: the label, the value as children, and the error below it. */
export function FieldRow({
  label,
  error,
  hint,
  accessory,
  isMultiline,
  children,
}: FieldRowProps): ReactNode {
  const isStacked = useIsLargeText();
  const message = error ?? hint;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={isStacked ? styles.stackedField : styles.field}>
          <AppText
            variant="section"
            color={error ? 'error' : 'secondary'}
            style={[
              styles.label,
              !isStacked && styles.labelColumn,
              !isStacked && isMultiline && styles.topLabel,
            ]}>
            {label}
          </AppText>
          <View style={!isStacked && styles.value}>{children}</View>
        </View>
        {accessory}
      </View>
      {message ? (
        <AppText
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? 'error' : 'secondary'}
          style={styles.message}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

interface ValueRowProps extends Omit<FieldRowProps, 'children' | 'accessory'> {
  value: string | null | undefined;
  placeholder?: string;
  valueColor?: ColorName;
  icon?: IconName;
  /** Without it, the row is read-only. */
  onPress?: () => void;
}

/** A form row whose value is chosen elsewhere. Its accessibility label is "label, value". */
export function ValueRow({
  value,
  placeholder = 'Choose',
  valueColor,
  icon = 'chevron-right',
  onPress,
  ...props
}: ValueRowProps): ReactNode {
  const text = value || placeholder;
  const row = (
    <FieldRow {...props} accessory={onPress && <Icon name={icon} size={20} color={valueColor} />}>
      <AppText
        variant={value ? 'label' : 'body'}
        color={value ? valueColor : 'secondary'}
        style={styles.valueText}>
        {text}
      </AppText>
    </FieldRow>
  );
  return onPress ? (
    <Touchable
      aria-label={`${props.label}, ${text}`}
      accessibilityHint={props.error}
      feedback="highlight"
      onPress={() => onPress()}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: sizes.cardPadding},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 52},
  field: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8},
  stackedField: {flex: 1},
  label: {fontWeight: '400', paddingVertical: 6},
  labelColumn: {width: 92},
  topLabel: {alignSelf: 'flex-start', paddingTop: 15},
  value: {flex: 1},
  valueText: {paddingVertical: 8},
  message: {marginTop: -4, paddingBottom: 10},
});
