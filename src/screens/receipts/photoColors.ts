import {lightColors} from '../../theme';
import {PALETTE} from '../../utils/palette';

/** Colours on and around a photo. Paper is white in both themes, so they do not change. */
export const photoColors = {
  backdrop: '#2f333d',
  scrim: '#000000a6',
  control: lightColors.onPrimary,
  certain: lightColors.primary,
  uncertain: PALETTE.orange,
};
