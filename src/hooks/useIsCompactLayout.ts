import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/typography';
import { useTheme } from '../context/ThemeContext';

const SMALL_SCREEN_MAX_HEIGHT = 700;
const SMALL_SCREEN_MAX_HEADER_SCALE = 1.2;

function useIsSmallScreen(): boolean {
  return useWindowDimensions().height <= SMALL_SCREEN_MAX_HEIGHT;
}

/** True when illustrations must give up space: on a small screen or with large text. */
export function useIsCompactLayout(): boolean {
  const { isLargeText } = useTheme();
  return useIsSmallScreen() || isLargeText;
}

/** On a small screen, a pinned header at full scale would leave no space above the keyboard. */
export function useMaxHeaderScale(): number {
  return useIsSmallScreen() ? SMALL_SCREEN_MAX_HEADER_SCALE : MAX_FONT_SCALE;
}
