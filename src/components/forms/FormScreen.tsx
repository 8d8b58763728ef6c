import {ReactNode} from 'react';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {Screen, ScreenProps, contentStyles} from '../Screen';
import {FOOTER_HEIGHT} from '../ScreenFooter';
import {useIsLargeText} from '../useIsLargeText';

/** Room below the focused field for its error message. */
const FIELD_CLEARANCE = 40;

/** A pushed screen that scrolls the focused field clear of the keyboard and the footer. */
export function FormScreen({children, ...props}: ScreenProps): ReactNode {
  // With large text, the footer's buttons can take a line each.
  const footerHeight = useIsLargeText() ? 2 * FOOTER_HEIGHT : FOOTER_HEIGHT;
  return (
    <Screen {...props}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={contentStyles.column}>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
