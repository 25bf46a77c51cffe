import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createListsStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    segmentScroller: {
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: 6,
      paddingBottom: 22,
    },
    segmentTrack: {
      flexDirection: 'row',
      paddingHorizontal: 6,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
    },
    segmentTarget: { paddingVertical: 6 },
    segment: {
      justifyContent: 'center',
      minHeight: 40,
      paddingHorizontal: 14,
      borderRadius: RADII.pill,
    },
    selectedSegment: { backgroundColor: colors.primary },
    taskCard: { marginTop: 10, padding: 0, borderRadius: RADII.row },
    checkTarget: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    typeHeading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingRight: 4,
    },
  });
