import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { createTheme, type Theme } from '../constants/theme';
import type { Settings } from '../domain/settings/settings';
import { useIsReducedMotion } from '../hooks/useIsReducedMotion';

export const ThemeContext = createContext<Theme>(
  createTheme({ isDark: false, fontScale: 1, isReducedMotion: false }),
);

type ThemeProviderProps = PropsWithChildren<
  Pick<Settings, 'appearance' | 'textScale'>
>;

export function ThemeProvider({
  appearance,
  textScale,
  children,
}: ThemeProviderProps) {
  const systemColorScheme = useColorScheme();
  const systemFontScale = useWindowDimensions().fontScale;
  const isReducedMotion = useIsReducedMotion();
  const isDark =
    (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const fontScale = textScale ?? systemFontScale;
  const theme = useMemo(
    () => createTheme({ isDark, fontScale, isReducedMotion }),
    [isDark, fontScale, isReducedMotion],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
