import { StyleSheet } from 'react-native';

export const sectionStyles = StyleSheet.create({
  section: { gap: 8 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 4,
  },
});
