import { darkColors, lightColors, type Colors } from './colors';
import { MAX_FONT_SCALE } from './typography';

const LARGE_TEXT_MIN_SCALE = 1.3;

export interface Theme {
  colors: Colors;
  /** Values for `boxShadow`. */
  shadows: { card?: string; raised: string; button?: string };
  isDark: boolean;
  fontScale: number;
  /** Layouts stack their side-by-side parts when this is true. */
  isLargeText: boolean;
  isReducedMotion: boolean;
}

const LIGHT_SHADOWS = {
  card: '0px 4px 16px #12352610',
  raised: '0px 12px 32px #1235261F',
  button: '0px 4px 10px #0B7A5724',
};
const DARK_SHADOWS = { raised: '0px 12px 32px #00000066' };

export function createTheme({
  isDark,
  fontScale,
  isReducedMotion,
}: Pick<Theme, 'isDark' | 'fontScale' | 'isReducedMotion'>): Theme {
  return {
    colors: isDark ? darkColors : lightColors,
    shadows: isDark ? DARK_SHADOWS : LIGHT_SHADOWS,
    isDark,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
    isReducedMotion,
  };
}
