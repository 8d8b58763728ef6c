import {ReactNode, useEffect, useEffectEvent} from 'react';
import {BackHandler, Keyboard, StatusBar, StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {WrenLogo} from '../../components/WrenLogo';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {useBackButton} from '../../context/useBackButton';
import {createThemedStyles, useIsDark} from '../../theme';

export function LockScreen({onUnlock}: {onUnlock: () => void}): ReactNode {
  const styles = useStyles();
  const {deviceAuthentication} = usePlatform();
  const unlock = useAction(
    // Removing the phone's passcode needs that passcode, and must not lock the owner out for good.
    async () =>
      !(await deviceAuthentication.isAvailable()) ||
      deviceAuthentication.authenticate('Unlock your books'),
    {onSuccess: isAuthenticated => isAuthenticated && onUnlock()},
  );

  // Going back would otherwise close the screens behind the lock.
  useBackButton(BackHandler.exitApp);

  const promptOnce = useEffectEvent(() => unlock.run());
  useEffect(() => {
    Keyboard.dismiss();
    promptOnce();
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      <WrenLogo size={96} />
      <AppText variant="title" role="heading" align="center" style={styles.title}>
        Your books are locked
      </AppText>
      <AppText color="secondary" align="center">
        Use your face, fingerprint or passcode to open them.
      </AppText>
      <AppButton
        title="Unlock"
        icon="lock-open-outline"
        isBusy={unlock.isPending}
        onPress={unlock.run}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 32,
    backgroundColor: colors.card,
  },
  title: {marginTop: 16},
  button: {width: '100%', maxWidth: 270, marginTop: 24},
}));
