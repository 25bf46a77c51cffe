import { StyleSheet } from 'react-native';

export const minutesSheetStyles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
