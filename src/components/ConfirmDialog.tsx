import {Dialog} from '@rneui/themed';
import {ReactNode, useCallback} from 'react';
import {ScrollView, View} from 'react-native';
import {useOverlay} from '../context/OverlayContext';
import {createThemedStyles, useColors} from '../theme';
import {AppButton} from './AppButton';
import {AppText} from './AppText';

interface Confirmation {
  title: string;
  message: string;
  confirmTitle: string;
  /** Null leaves out the cancel button, for a message that only informs. */
  cancelTitle?: string | null;
  isDestructive?: boolean;
}

function ConfirmDialog(props: Confirmation & {onClose: (isConfirmed: boolean) => void}): ReactNode {
  const {title, message, confirmTitle, cancelTitle = 'Cancel', isDestructive, onClose} = props;
  const styles = useDialogStyles();
  const {scrim} = useColors();
  return (
    <Dialog
      isVisible
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      pressableProps={{'aria-label': 'Close', role: 'button'}}
      onBackdropPress={() => onClose(false)}
      backdropStyle={{backgroundColor: scrim}}
      overlayStyle={styles.dialog}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <ScrollView style={styles.message}>
        <AppText color="secondary">{message}</AppText>
      </ScrollView>
      <View style={styles.buttons}>
        <AppButton
          kind={isDestructive ? 'danger' : 'primary'}
          title={confirmTitle}
          onPress={() => onClose(true)}
        />
        {cancelTitle !== null && (
          <AppButton kind="secondary" title={cancelTitle} onPress={() => onClose(false)} />
        )}
      </View>
    </Dialog>
  );
}

/** Returns a function that asks the user a question, and resolves whether they confirmed. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const {showModal} = useOverlay();
  return useCallback(
    async confirmation =>
      (await showModal<boolean>(close => <ConfirmDialog {...confirmation} onClose={close} />)) ??
      false,
    [showModal],
  );
}

export const useDialogStyles = createThemedStyles(colors => ({
  dialog: {
    width: '86%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: 8,
    padding: 20,
    borderRadius: 16,
    backgroundColor: colors.card,
  },
  message: {flexGrow: 0},
  buttons: {gap: 8, marginTop: 12},
}));
