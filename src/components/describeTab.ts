import {AccessibilityValue, Platform} from 'react-native';

/** React Native gives the role "tab" no trait on iOS, so VoiceOver reads it from this value. */
export function describeTab(index: number, tabCount: number): AccessibilityValue | undefined {
  return Platform.OS === 'ios' ? {text: `Tab, ${index + 1} of ${tabCount}`} : undefined;
}
