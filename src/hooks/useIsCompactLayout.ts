import { useWindowDimensions } from 'react-native';
import { useTheme } from '../context/ThemeContext';

const SMALL_SCREEN_MAX_HEIGHT = 700;

/** True when illustrations must give up space: on a small screen or with large text. */
export function useIsCompactLayout(): boolean {
  const { isLargeText } = useTheme();
  return useWindowDimensions().height <= SMALL_SCREEN_MAX_HEIGHT || isLargeText;
}
