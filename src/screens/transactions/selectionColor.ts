import type {Colors} from '../../theme';

/** Returns the tint at 80% opacity. On the full tint, a green amount misses a contrast of 4.5. */
export function getSelectionColor({accentTint}: Colors): string {
  return `${accentTint}cc`;
}
