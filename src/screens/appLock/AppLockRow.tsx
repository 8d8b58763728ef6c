import {ReactNode} from 'react';
import {IconAvatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {Toggle} from '../../components/Toggle';
import {showErrorToast} from '../../components/toast';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {PALETTE} from '../../utils/palette';
import {useAppLock} from './useAppLock';

export function AppLockRow(): ReactNode {
  const {deviceAuthentication} = usePlatform();
  const [isEnabled = false, setIsEnabled] = useAppLock();
  const changeLock = useAction(async (shouldEnable: boolean) => {
    const isAvailable = await deviceAuthentication.isAvailable();
    if (shouldEnable && !isAvailable) {
      showErrorToast('Set a passcode in your phone’s settings first.');
    } else if (
      !isAvailable ||
      (await deviceAuthentication.authenticate(`Turn app lock ${shouldEnable ? 'on' : 'off'}`))
    ) {
      await setIsEnabled(shouldEnable);
    }
  });
  return (
    <ListRow
      title="App lock"
      subtitle={isEnabled ? 'Locks after a minute away' : 'Face, fingerprint or passcode'}
      leading={<IconAvatar icon="fingerprint" color={PALETTE.teal} />}
      accessory={<Toggle label="App lock" value={isEnabled} onChange={changeLock.run} />}
    />
  );
}
