import {ThemeProvider as UiThemeProvider} from '@rneui/themed';
import {PropsWithChildren, ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {uiThemes} from '../theme';
import {usePreference} from './usePreference';

export type Appearance = 'system' | 'light' | 'dark';

const APPEARANCE_KEY = 'appearance';

export function useAppearance(): [Appearance, (appearance: Appearance) => Promise<void>] {
  const [value, setAppearance] = usePreference(APPEARANCE_KEY);
  return [value === 'light' || value === 'dark' ? value : 'system', setAppearance];
}

/** Provides the theme that the user chose, or else the system's. */
export function ThemeProvider({children}: PropsWithChildren): ReactNode {
  const [appearance] = useAppearance();
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <UiThemeProvider theme={isDark ? uiThemes.dark : uiThemes.light}>{children}</UiThemeProvider>
  );
}
