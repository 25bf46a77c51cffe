import { StyleSheet } from 'react-native';

export const taskEditorStyles = StyleSheet.create({
  deadlineRow: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  removeDeadline: { marginRight: -14 },
  weekdays: { marginHorizontal: -12, paddingBottom: 8 },
  startCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
});
