import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { getTextStyle, type TextVariant } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';
import { appTextStyles } from './AppText.styles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, fontScale } = useTheme();

  return (
    <Text
      allowFontScaling={false}
      style={[
        appTextStyles.text,
        getTextStyle(variant, fontScale),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
