import { StyleSheet } from 'react-native';

export const noticeStyles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
  },
  centered: { justifyContent: 'center' },
});
