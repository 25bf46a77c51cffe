import type { TextStyle } from 'react-native';

// One family per weight: with `fontWeight` set, Android falls back to the system font.
const REGULAR = 'Nunito-Regular';
const SEMI_BOLD = 'Nunito-SemiBold';
const EXTRA_BOLD = 'Nunito-ExtraBold';

export const MAX_FONT_SCALE = 2;

interface VariantDefinition
  extends Pick<TextStyle, 'letterSpacing' | 'textTransform'> {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  maxScale?: number;
}

const TEXT_VARIANTS = {
  display: {
    fontFamily: EXTRA_BOLD,
    fontSize: 56,
    lineHeight: 64,
    letterSpacing: -0.5,
    maxScale: 1.25,
  },
  title: {
    fontFamily: EXTRA_BOLD,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
    maxScale: 1.5,
  },
  heading: {
    fontFamily: EXTRA_BOLD,
    fontSize: 20,
    lineHeight: 26,
    maxScale: 1.75,
  },
  input: {
    fontFamily: SEMI_BOLD,
    fontSize: 20,
    lineHeight: 30,
    maxScale: 1.75,
  },
  button: { fontFamily: EXTRA_BOLD, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 24 },
  labelStrong: { fontFamily: EXTRA_BOLD, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: EXTRA_BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  badge: {
    fontFamily: EXTRA_BOLD,
    fontSize: 12,
    lineHeight: 16,
    maxScale: 1.5,
  },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The sizes include `fontScale`, so the component must set `allowFontScaling={false}`. */
export function getTextStyle(
  variant: TextVariant,
  fontScale: number,
): TextStyle {
  const { maxScale = MAX_FONT_SCALE, ...style }: VariantDefinition =
    TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale);
  return {
    ...style,
    fontSize: style.fontSize * scale,
    lineHeight: style.lineHeight * scale,
  };
}
