import { StyleSheet } from 'react-native';

export const shelfRowStyles = StyleSheet.create({
  // The negative margin puts the baseline of the artwork on the plank.
  slots: {
    zIndex: 1,
    flexDirection: 'row',
    gap: 4,
    marginBottom: -5,
    paddingHorizontal: 12,
  },
  slot: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
