import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createWeekdayPickerStyles = ({ colors, fontScale }: Theme) => {
  const circleSize = 16 + 22 * fontScale;
  return StyleSheet.create({
    picker: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
    },
    target: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      padding: 4,
    },
    circle: {
      width: circleSize,
      height: circleSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.background,
    },
    selected: {
      borderWidth: 1.5,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });
};
