import {ReactNode, useEffect, useRef, useState} from 'react';
import {AppState, StyleSheet, View} from 'react-native';
import {LaunchView} from '../../components/LaunchView';
import {usePlatform} from '../../context/PlatformContext';
import {LockScreen} from './LockScreen';
import {useAppLock} from './useAppLock';

/** On Android the file picker and the share sheet send the app to the background, so a short absence does not lock. */
const GRACE_PERIOD_MS = 60_000;

interface AppLockGateProps {
  /** The screens stay mounted behind the lock, so that a form keeps what was typed. */
  children: (isLocked: boolean) => ReactNode;
}

function LockCover({isEnabled, children}: AppLockGateProps & {isEnabled: boolean}): ReactNode {
  const {clock, deviceAuthentication} = usePlatform();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const backgroundTime = useRef<number | null>(null);

  useEffect(() => {
    deviceAuthentication.setContentHidden(isEnabled);
    const subscription = AppState.addEventListener('change', state => {
      const now = clock.getNow().getTime();
      if (state === 'background') {
        backgroundTime.current = now;
      } else if (state === 'active' && backgroundTime.current !== null) {
        // A clock that was set back must not extend the grace period.
        const absenceMs = Math.abs(now - backgroundTime.current);
        backgroundTime.current = null;
        setIsLocked(wasLocked => wasLocked || (isEnabled && absenceMs >= GRACE_PERIOD_MS));
      }
    });
    return () => subscription.remove();
  }, [isEnabled, clock, deviceAuthentication]);

  return (
    <View style={styles.fill}>
      {/* Android would flatten this view while it has no props of its own, and so move the screens on locking. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.fill, isLocked && styles.hidden]}>
        {children(isLocked)}
      </View>
      {isLocked && <LockScreen onUnlock={() => setIsLocked(false)} />}
    </View>
  );
}

/** Covers the app at launch and after an absence, when the user has turned the app lock on. */
export function AppLockGate({children}: AppLockGateProps): ReactNode {
  const [isEnabled] = useAppLock();
  return isEnabled === undefined ? (
    <LaunchView />
  ) : (
    <LockCover isEnabled={isEnabled}>{children}</LockCover>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
});
