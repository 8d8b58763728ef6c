import {ReactNode, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOverlay} from '../context/OverlayContext';
import {createThemedStyles} from '../theme';
import type {ProgressOptions} from '../utils/progress';
import {AppButton} from './AppButton';
import {AppText} from './AppText';
import {useDialogStyles} from './ConfirmDialog';
import {ProgressBar} from './ProgressBar';

type Operation<T> = (options: ProgressOptions) => Promise<T>;

interface ProgressDialogProps<T> {
  title: string;
  operation: Operation<T>;
  onSettled: (outcome: PromiseSettledResult<T>) => void;
}

function ProgressDialog<T>({title, operation, onSettled}: ProgressDialogProps<T>): ReactNode {
  const styles = useStyles();
  const dialogStyles = useDialogStyles();
  const [fraction, setFraction] = useState(0);
  const [controller] = useState(() => new AbortController());

  useEffect(() => {
    operation({signal: controller.signal, onProgress: setFraction}).then(
      value => onSettled({status: 'fulfilled', value}),
      reason => onSettled({status: 'rejected', reason}),
    );
  }, [operation, controller, onSettled]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View style={[dialogStyles.dialog, styles.dialog]}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <ProgressBar fraction={fraction} label={title} />
        <AppButton kind="secondary" title="Cancel" onPress={() => controller.abort()} />
      </View>
    </View>
  );
}

/** Returns a function that runs a long operation behind a dialog with progress and Cancel. */
export function useProgressDialog(): <T>(title: string, operation: Operation<T>) => Promise<T> {
  const showOverlay = useOverlay();
  return async function runWithProgress<T>(title: string, operation: Operation<T>) {
    const outcome = await showOverlay<PromiseSettledResult<T>>(close => (
      <ProgressDialog title={title} operation={operation} onSettled={close} />
    ));
    if (outcome.status === 'rejected') {
      throw outcome.reason;
    }
    return outcome.value;
  };
}

const useStyles = createThemedStyles(colors => ({
  scrim: {alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim},
  dialog: {gap: 20},
}));
