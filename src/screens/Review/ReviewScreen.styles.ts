import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createReviewStyles = ({ isLargeText }: Theme) =>
  StyleSheet.create({
    list: { gap: 12 },
    card: { gap: 4, paddingTop: 4, paddingBottom: 12 },
    cardHeader: isLargeText
      ? {}
      : { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
    titleField: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
    },
    titleInput: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 0,
      paddingTop: 13,
      paddingBottom: 13,
    },
    cardControls: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      maxWidth: isLargeText ? undefined : '55%',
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
