import { StyleSheet } from 'react-native';

export const emptyStateStyles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 12,
  },
  title: { marginTop: 12 },
});
