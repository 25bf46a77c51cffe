import { StyleSheet } from 'react-native';

export const plusPromptStyles = StyleSheet.create({
  card: { gap: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
