import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createCaptureStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { gap: 12, paddingBottom: 4 },
    listeningHeader: { alignItems: 'center', gap: 10 },
    field: {
      flexGrow: 1,
      minHeight: 120,
      overflow: 'hidden',
      borderWidth: 2,
      borderRadius: RADII.card,
      borderColor: colors.primary,
      backgroundColor: colors.surface,
    },
    // Out of the layout flow, long text scrolls inside the field and the caret stays in view.
    fieldContent: { position: 'absolute', width: '100%', height: '100%' },
    fieldText: { paddingHorizontal: 18, paddingTop: 16, paddingBottom: 16 },
    listeningBar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: 14,
      paddingBottom: 12,
    },
    meter: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    meterBar: {
      width: 4,
      height: 28,
      borderRadius: 2,
      backgroundColor: colors.accent,
    },
    actions: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    sortButton: { flex: 1 },
    microphone: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primaryContainer,
    },
    disabledMicrophone: { backgroundColor: colors.divider },
  });
