import {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ColorName, sizes} from '../theme';
import {Icon, IconName} from './Icon';
import {Touchable} from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({icon, label, onPress, color, isDisabled}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      feedback="highlight"
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.4},
});
