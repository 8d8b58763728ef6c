import {SecurityLevel, authenticateAsync, getEnrolledLevelAsync} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import {Platform} from 'react-native';
import type {DeviceAuthentication} from '../deviceAuthentication';

const STRONGEST_BLUR = 1;

async function hideContent(): Promise<void> {
  if (Platform.OS === 'ios') {
    return ScreenCapture.enableAppSwitcherProtectionAsync(STRONGEST_BLUR);
  }
  // The library ignores a repeated request, although a new activity's window needs the flag again.
  await ScreenCapture.allowScreenCaptureAsync();
  await ScreenCapture.preventScreenCaptureAsync();
}

function showContent(): Promise<void> {
  return Platform.OS === 'ios'
    ? ScreenCapture.disableAppSwitcherProtectionAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export const nativeDeviceAuthentication: DeviceAuthentication = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async promptMessage => (await authenticateAsync({promptMessage})).success,
  setContentHidden: isHidden => (isHidden ? hideContent() : showContent()),
};
