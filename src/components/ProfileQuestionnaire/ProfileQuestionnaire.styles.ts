import { StyleSheet } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import type { Theme } from '../../constants/theme';

export const createProfileQuestionnaireStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingLeft: SCREEN_MARGIN,
      paddingRight: 12,
      paddingVertical: 8,
    },
    pageIndicator: { flex: 1, flexDirection: 'row', gap: 8 },
    dot: {
      width: 8,
      height: 8,
      borderWidth: 1,
      borderRadius: RADII.pill,
      borderColor: colors.outline,
    },
    currentDot: {
      width: 24,
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    illustration: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
    },
    question: { gap: 4 },
    answers: { gap: 12 },
    answerTexts: { flex: 1 },
  });
