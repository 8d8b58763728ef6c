import {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../context/BusinessContext';
import {typography} from '../theme';
import {AppText, AppTextProps} from './AppText';

interface MoneyTextProps extends Omit<AppTextProps, 'children'> {
  /** In minor units. */
  amount: number;
  /** Shows a positive amount as money in: green, with a plus sign. */
  isSigned?: boolean;
  isRounded?: boolean;
}

/** A key figure with more characters than this is drawn smaller, to fit a phone 320 points wide. */
const FULL_SIZE_LENGTH = 12;

export function MoneyText({
  amount,
  isSigned,
  isRounded,
  variant = 'strong',
  style,
  ...props
}: MoneyTextProps): ReactNode {
  const text = useFormatter().formatMoney(amount, {showPlus: isSigned, isRounded});
  const figureSize = typography.figure.fontSize * Math.min(1, FULL_SIZE_LENGTH / text.length);
  return (
    <AppText
      variant={variant}
      color={isSigned && amount > 0 ? 'success' : undefined}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[variant === 'figure' ? {fontSize: figureSize} : styles.tabular, style]}
      {...props}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums'], flexShrink: 0},
});
