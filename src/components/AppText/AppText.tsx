import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import {
  getTextStyle,
  MAX_FONT_SCALE,
  type TextVariant,
} from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';
import { appTextStyles } from './AppText.styles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  maxScale = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, fontScale } = useTheme();

  return (
    <Text
      allowFontScaling={false}
      style={[
        appTextStyles.text,
        getTextStyle(variant, Math.min(fontScale, maxScale)),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
