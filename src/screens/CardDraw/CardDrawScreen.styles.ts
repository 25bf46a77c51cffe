import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createCardDrawStyles = ({ colors, shadows, isLargeText }: Theme) =>
  StyleSheet.create({
    content: { paddingBottom: 8 },
    closeButton: { position: 'absolute', top: 0, left: 0, zIndex: 1 },
    cardBack: {
      alignSelf: 'center',
      borderRadius: RADII.sheet,
      boxShadow: shadows.raised,
    },
    caption: { flexGrow: 1, justifyContent: 'center', gap: 8 },
    actions: { gap: 8 },
    turningBack: { position: 'absolute', alignSelf: 'center' },
    stepPanel: {
      gap: 12,
      padding: 14,
      borderRadius: RADII.row,
      backgroundColor: colors.primaryContainer,
    },
    tools: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: 6,
      marginTop: 'auto',
    },
    tool: { flexGrow: 1 },
    bookmarkInput: { minHeight: 88 },
    card: {
      width: isLargeText ? '100%' : 280,
      maxWidth: '100%',
      gap: 8,
      padding: 12,
      borderRadius: RADII.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.raised,
    },
    cardSummary: {
      flexGrow: 1,
      alignItems: isLargeText ? 'flex-start' : 'center',
      justifyContent: 'center',
      gap: 12,
      padding: 12,
    },
    cardText: { textAlign: isLargeText ? 'left' : 'center' },
  });
