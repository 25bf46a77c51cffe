import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createTaskTypePickerStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
    target: { maxWidth: '100%', paddingVertical: 4 },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: 40,
      paddingHorizontal: 14,
      borderWidth: 2,
      borderRadius: RADII.card,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
  });
