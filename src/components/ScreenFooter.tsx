import {Children, Fragment, PropsWithChildren, ReactNode, isValidElement} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../theme';
import {useIsLargeText} from './useIsLargeText';

/** The footer's height without the safe area, at the default text size. */
export const FOOTER_HEIGHT = 72;

/** Lays out a screen's buttons side by side, and keeps them above the keyboard. */
export function ScreenFooter({children}: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isFragment = isValidElement<PropsWithChildren>(children) && children.type === Fragment;
  const buttons = Children.toArray(isFragment ? children.props.children : children);
  return (
    <KeyboardStickyView offset={{opened: bottom}}>
      <View style={[styles.footer, isLargeText && styles.wrapped, {paddingBottom: bottom + 12}]}>
        {buttons.map((button, index) => (
          <View
            key={index}
            style={[
              styles.button,
              (isLargeText || index === buttons.length - 1) && styles.wideButton,
            ]}>
            {button}
          </View>
        ))}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingTop: 11,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  wrapped: {flexWrap: 'wrap'},
  button: {flexShrink: 1, minWidth: 96},
  wideButton: {flexGrow: 1},
}));
