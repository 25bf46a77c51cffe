import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';

export const taskTypeChipStyles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.card,
  },
  pressableChip: { paddingHorizontal: 12, paddingVertical: 6 },
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
});
