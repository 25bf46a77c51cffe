import { StyleSheet } from 'react-native';

export const recurringsStyles = StyleSheet.create({
  card: {
    marginTop: 14,
    paddingHorizontal: 0,
    paddingTop: 4,
    paddingBottom: 12,
  },
});
