import { StyleSheet } from 'react-native';

export const historyStyles = StyleSheet.create({
  listFooter: { marginTop: 'auto' },
  duplicateButton: {
    alignSelf: 'flex-start',
    marginHorizontal: -8,
    marginTop: -14,
    marginBottom: -12,
  },
});
