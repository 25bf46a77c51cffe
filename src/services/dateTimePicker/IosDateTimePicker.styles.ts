import { StyleSheet } from 'react-native';

export const iosDateTimePickerStyles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
