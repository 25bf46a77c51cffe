import { useStyles } from '../../hooks/useStyles';
import {
  AppTextInput,
  type AppTextInputProps,
} from '../AppTextInput/AppTextInput';
import { FieldError } from '../FieldError/FieldError';
import { Section } from '../Section/Section';
import { createTextFieldStyles } from './TextField.styles';

interface TextFieldProps extends AppTextInputProps {
  /** Shown opposite the label, such as a character count. */
  detail?: string;
  error?: string | null;
}

export function TextField({
  label,
  detail,
  error,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles(createTextFieldStyles);

  return (
    <Section title={label} detail={detail}>
      <AppTextInput
        label={label}
        style={[styles.input, style]}
        {...inputProps}
      />
      <FieldError message={error} />
    </Section>
  );
}
