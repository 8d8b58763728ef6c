import {usePreference} from '../../context/usePreference';

const APP_LOCK_KEY = 'appLock';

/** Returns whether the app lock is on, or undefined while that loads, and its setter. */
export function useAppLock(): [boolean | undefined, (isEnabled: boolean) => Promise<void>] {
  const [value, setValue] = usePreference(APP_LOCK_KEY);
  return [
    value === undefined ? undefined : value === 'on',
    isEnabled => setValue(isEnabled ? 'on' : 'off'),
  ];
}
