import { StyleSheet } from 'react-native';

export const stepNoteStyles = StyleSheet.create({
  note: { gap: 4 },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
