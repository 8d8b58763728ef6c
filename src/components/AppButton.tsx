import {Button} from '@rneui/themed';
import {ReactNode} from 'react';
import {StyleProp, StyleSheet, ViewStyle} from 'react-native';
import {ColorName, sizes, useColors} from '../theme';
import {AppText} from './AppText';
import {Icon, IconName} from './Icon';

const KINDS = {
  primary: {fill: 'primary', text: 'onPrimary'},
  secondary: {fill: 'accentTint', text: 'accent'},
  danger: {fill: 'danger', text: 'onPrimary'},
  dangerSecondary: {fill: 'errorTint', text: 'error'},
} satisfies Record<string, {fill: ColorName; text: ColorName}>;

export interface AppButtonProps {
  title: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  title,
  onPress,
  kind = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: AppButtonProps): ReactNode {
  const colors = useColors();
  const {fill, text} = KINDS[kind];
  const textColor = isDisabled ? 'secondary' : text;
  return (
    <Button
      aria-label={title}
      onPress={() => onPress()}
      loading={isBusy}
      loadingProps={{color: colors[text], 'aria-label': 'Working'}}
      disabled={isDisabled}
      disabledStyle={{backgroundColor: colors.divider}}
      color={colors[fill]}
      radius={sizes.radius}
      buttonStyle={styles.button}
      containerStyle={[styles.container, style]}>
      {icon && <Icon name={icon} size={20} color={textColor} />}
      <AppText variant="strong" color={textColor} align="center" style={styles.title}>
        {title}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1},
  button: {minHeight: sizes.touchTarget, paddingHorizontal: 12, gap: 8},
  title: {flexShrink: 1},
});
