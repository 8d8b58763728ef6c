import {ReactNode, Ref} from 'react';
import {StyleSheet, TextInput, TextInputProps} from 'react-native';
import {FONT_FAMILY, useColors, useIsDark} from '../theme';

export interface AppTextInputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
}

/** A text input in the app's font and colours, without a frame. */
export function AppTextInput({style, ...props}: AppTextInputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      keyboardAppearance={useIsDark() ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      maxLength={props.multiline ? 2000 : 200}
      style={[styles.input, {color: colors.text}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONT_FAMILY,
    fontSize: 15,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
