import { StyleSheet } from 'react-native';

export const taskTypesStyles = StyleSheet.create({
  rowActions: { flexDirection: 'row', marginVertical: -8, marginRight: -12 },
});
