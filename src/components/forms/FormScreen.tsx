import {ReactNode} from 'react';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {Screen, ScreenProps, contentStyles} from '../Screen';
import {FOOTER_HEIGHT} from '../ScreenFooter';

/** Room below the focused field for its error message. */
const FIELD_CLEARANCE = 40;

/** A pushed screen that scrolls the focused field clear of the keyboard and the footer. */
export function FormScreen({children, ...props}: ScreenProps): ReactNode {
  return (
    <Screen {...props}>
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_HEIGHT + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={contentStyles.column}>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
