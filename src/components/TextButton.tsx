import {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ColorName, sizes} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface TextButtonProps {
  title: string;
  onPress: () => void;
  /** The accessibility label, where the title alone does not say what it acts on. */
  label?: string;
  color?: ColorName;
}

export function TextButton({title, onPress, label, color = 'accent'}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <AppText variant="section" color={color}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
