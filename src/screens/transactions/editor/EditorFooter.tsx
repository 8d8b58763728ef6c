import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton, AppButtonProps} from '../../../components/AppButton';

interface EditorFooterProps {
  primary: AppButtonProps;
  secondary: AppButtonProps | null;
}

/** The primary button takes all the width that the secondary one does not need. */
export function EditorFooter({primary, secondary}: EditorFooterProps): ReactNode {
  return (
    <View style={styles.buttons}>
      {secondary && <AppButton kind="secondary" {...secondary} />}
      <AppButton {...primary} style={styles.primaryButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  primaryButton: {flexGrow: 1},
});
