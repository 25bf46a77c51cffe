import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createReviewStyles = ({ colors, isLargeText }: Theme) =>
  StyleSheet.create({
    notice: { marginBottom: 12 },
    duplicateNotice: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
    chip: {
      flexDirection: 'row',
      maxWidth: '100%',
      marginTop: 2,
      marginBottom: -2,
    },
    chipOutline: {
      position: 'absolute',
      top: 6,
      bottom: 6,
      left: 0,
      right: 0,
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.divider,
    },
    chipLabel: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: MIN_TOUCH_SIZE,
      paddingLeft: 12,
      paddingVertical: 8,
    },
    chipRemove: {
      width: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      marginHorizontal: -4,
    },
    card: { marginBottom: 12, paddingTop: 4, paddingBottom: 12 },
    cardHeader: isLargeText
      ? {}
      : {
          flexDirection: 'row',
          flexWrap: 'wrap',
          alignItems: 'flex-start',
          columnGap: 8,
        },
    titleField: isLargeText ? {} : { flex: 1, minWidth: 140 },
    titleIcon: { position: 'absolute', top: 16, right: 0 },
    titleInput: {
      minHeight: MIN_TOUCH_SIZE,
      paddingLeft: 0,
      paddingRight: 18,
      paddingTop: 13,
      paddingBottom: 13,
    },
    cardControls: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      flexShrink: 1,
      marginRight: -12,
    },
    cardActions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      marginHorizontal: -8,
      marginBottom: -8,
    },
  });
