import { StyleSheet } from 'react-native';

export const charmImageStyles = StyleSheet.create({
  square: { width: '100%', aspectRatio: 1 },
});
