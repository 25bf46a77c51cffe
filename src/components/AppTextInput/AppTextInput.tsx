import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { getTextStyle, type TextVariant } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';

export interface AppTextInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<TextInput>;
}

/** A `TextInput` with the app's typography and no frame. */
export function AppTextInput({
  label,
  variant = 'input',
  color = 'textPrimary',
  style,
  ...inputProps
}: AppTextInputProps) {
  const { colors, fontScale, isDark } = useTheme();

  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      textAlignVertical="top"
      style={[
        getTextStyle(variant, fontScale),
        { color: colors[color] },
        style,
      ]}
      {...inputProps}
    />
  );
}
