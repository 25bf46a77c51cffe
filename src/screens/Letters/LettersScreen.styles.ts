import { StyleSheet } from 'react-native';

export const lettersStyles = StyleSheet.create({
  card: { marginTop: 12, paddingVertical: 6 },
});
