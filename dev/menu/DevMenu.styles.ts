import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../src/constants/layout';
import type { Theme } from '../../src/constants/theme';

export const createDevMenuStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    handle: {
      position: 'absolute',
      right: 0,
      width: SCREEN_MARGIN,
      height: 68,
      alignItems: 'flex-end',
      justifyContent: 'center',
    },
    handleMark: {
      width: 4,
      height: 32,
      borderRadius: 2,
      backgroundColor: colors.outline,
    },
    commands: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  });
