import { createContext, use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { THEMES, type Colors, type Theme } from '@/constants/theme';
import { useThemeStore } from '@/stores/themeStore';

import { useDependencies } from './DependenciesContext';

const ThemeContext = createContext<Theme>(THEMES.light);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { nativeTheme } = useDependencies();
  const preference = useThemeStore((state) => state.preference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    nativeTheme.setPreference(preference);
  }, [nativeTheme, preference]);

  return <ThemeContext value={THEMES[preference === 'system' ? systemScheme : preference]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light.colors)),
    dark: StyleSheet.create(buildStyles(THEMES.dark.colors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
