import { StyleSheet } from 'react-native';

export const settingsStyles = StyleSheet.create({
  content: { gap: 20 },
});
