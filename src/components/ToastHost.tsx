import {ReactNode, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {ToastConfig, ToastConfigParams} from 'react-native-toast-message';
import {navigationRef} from '../navigation/navigationRef';
import {createThemedStyles, darkColors, sizes} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {TextButton} from './TextButton';
import type {ToastAction} from './toast';

/** The toast stays above a screen's footer, and above a tab's bar and plus button. */
const FOOTER_CLEARANCE = 80;
const TAB_CLEARANCE = 136;

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

function isTabShown(): boolean {
  return navigationRef.isReady() && navigationRef.getRootState()?.routes.at(-1)?.name === 'Tabs';
}

function useBottomClearance(): number {
  const {bottom} = useSafeAreaInsets();
  const isOnTab = useSyncExternalStore(subscribeToNavigation, isTabShown);
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  return Math.max(
    bottom + (isOnTab ? TAB_CLEARANCE : FOOTER_CLEARANCE),
    keyboardHeight + FOOTER_CLEARANCE,
  );
}

function ToastMessage({
  type,
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<{action?: ToastAction}>): ReactNode {
  const styles = useStyles();
  const marginBottom = useBottomClearance();
  const action = props?.action;
  const isError = type === 'error';
  if (!isVisible) {
    return null;
  }
  return (
    <View role="alert" style={[styles.toast, {marginBottom}]}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'check-circle-outline'}
        size={20}
        color={(isError ? darkColors.error : darkColors.success) as `#${string}`}
      />
      <AppText variant="section" color="onPrimary" style={styles.text}>
        {text1}
      </AppText>
      {action && (
        <TextButton
          title={action.title}
          color="toastAction"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const CONFIG: ToastConfig = {
  success: parameters => <ToastMessage {...parameters} />,
  error: parameters => <ToastMessage {...parameters} />,
};

export function ToastHost(): ReactNode {
  // The library reads its offset only when a toast is shown, and avoids the keyboard only on iOS.
  return <Toast config={CONFIG} position="bottom" bottomOffset={0} avoidKeyboard={false} />;
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    marginHorizontal: sizes.screenMargin,
    paddingHorizontal: 14,
    borderRadius: sizes.radius,
    backgroundColor: colors.toast,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
  text: {flex: 1, paddingVertical: 14, fontWeight: '500'},
}));
