import {ReactNode, useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useOverlay} from '../context/OverlayContext';
import {useBackButton} from '../context/useBackButton';
import {createThemedStyles} from '../theme';
import type {ProgressOptions} from '../utils/progress';
import {AppButton} from './AppButton';
import {AppText} from './AppText';
import {useDialogStyles} from './ConfirmDialog';
import {ProgressBar} from './ProgressBar';

type Operation<T> = (options: ProgressOptions) => Promise<T>;

interface ProgressDialogProps {
  title: string;
  /** Receives the function through which the running operation updates the bar. */
  connect: (setFraction: (fraction: number) => void) => void;
  onCancel: () => void;
}

/** The dialog blocks touches at once but appears only after this, so a quick operation shows no flash. */
const APPEARANCE_DELAY_MS = 300;

function ProgressDialog({title, connect, onCancel}: ProgressDialogProps): ReactNode {
  const styles = useStyles();
  const dialogStyles = useDialogStyles();
  const [fraction, setFraction] = useState(0);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => connect(setFraction), [connect]);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  useBackButton(onCancel);

  return (
    <View
      collapsable={false}
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.scrim, isVisible && styles.visibleScrim]}>
      {isVisible && (
        <View style={[dialogStyles.dialog, styles.dialog]}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <ProgressBar fraction={fraction} label={title} />
          <AppButton kind="secondary" title="Cancel" onPress={onCancel} />
        </View>
      )}
    </View>
  );
}

/** Returns a function that runs a long operation behind a dialog with progress and Cancel. */
export function useProgressDialog(): <T>(title: string, operation: Operation<T>) => Promise<T> {
  const {showOverlay} = useOverlay();
  return async function runWithProgress<T>(title: string, operation: Operation<T>) {
    const controller = new AbortController();
    let showFraction: ((fraction: number) => void) | undefined;
    const result = operation({
      signal: controller.signal,
      onProgress: fraction => showFraction?.(fraction),
    });
    await showOverlay<unknown>(close => {
      result.then(close, close);
      return (
        <ProgressDialog
          title={title}
          connect={setFraction => {
            showFraction = setFraction;
          }}
          onCancel={() => controller.abort()}
        />
      );
    });
    return result;
  };
}

const useStyles = createThemedStyles(colors => ({
  scrim: {alignItems: 'center', justifyContent: 'center'},
  visibleScrim: {backgroundColor: colors.scrim},
  dialog: {gap: 20},
}));
