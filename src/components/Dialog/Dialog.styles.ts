import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';

export const dialogStyles = StyleSheet.create({
  dialog: { marginHorizontal: 16, borderRadius: RADII.sheet },
  content: { gap: 20, padding: 24 },
  introduction: { alignItems: 'center', gap: 8 },
  actions: { gap: 12 },
});
