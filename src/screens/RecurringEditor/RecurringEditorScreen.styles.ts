import { StyleSheet } from 'react-native';

export const recurringEditorStyles = StyleSheet.create({
  weekdays: { paddingHorizontal: 4, paddingVertical: 10 },
});
