import { StyleSheet } from 'react-native';

export const letterStyles = StyleSheet.create({
  character: { zIndex: 1, alignItems: 'center', marginBottom: -36 },
  card: { flexGrow: 1, padding: 24 },
  paragraph: { marginTop: 14 },
  signature: { flexGrow: 1, marginBottom: 12 },
});
