import {createTheme, useTheme} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import {Colors, darkColors, lightColors} from './tokens';

export * from './tokens';

function createUiTheme(mode: 'light' | 'dark', colors: Colors): ReturnType<typeof createTheme> {
  const {primary, background, divider, success, warning, error} = colors;
  const uiColors = {
    primary,
    background,
    divider,
    success,
    warning,
    error,
    white: colors.card,
    black: colors.text,
  };
  return createTheme({mode, lightColors: uiColors, darkColors: uiColors});
}

export const uiThemes = {
  light: createUiTheme('light', lightColors),
  dark: createUiTheme('dark', darkColors),
};

export function useIsDark(): boolean {
  return useTheme().theme.mode === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Returns a hook that gives the style sheet of the current theme. Both sheets are created once. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (colors: Colors) => T,
): () => T {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
