import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns whether the phone's text is so large that parts which share a line should be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
