import {ReactNode} from 'react';
import {Pressable, PressableProps, StyleProp, ViewStyle} from 'react-native';
import {createThemedStyles} from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A row shows a press by its background; a filled or small control by its opacity. */
  feedback?: 'highlight' | 'opacity';
}

/** A button that shows when it is pressed. */
export function Touchable({style, feedback = 'opacity', ...props}: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({pressed}) => [style, pressed && styles[feedback]]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  highlight: {backgroundColor: colors.pressed},
  opacity: {opacity: 0.6},
}));
