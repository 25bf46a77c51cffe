import { useMemo } from 'react';
import type { Theme } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export function useStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
