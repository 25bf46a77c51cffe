import { StyleSheet } from 'react-native';

export const appTextStyles = StyleSheet.create({
  // Text in a row wraps instead of overflowing it.
  text: { flexShrink: 1, maxWidth: '100%' },
});
