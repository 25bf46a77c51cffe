import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';

export const characterIllustrationStyles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
