import type { TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import { FONT_FAMILIES, MAX_FONT_SCALE, RADII, TEXT_VARIANTS } from '../theme/metrics';
import { Field } from './Field';
import { Row } from './layout';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Fixed text after the value, such as a file extension. */
  suffix?: string;
}

export function TextField({ label, error, suffix, ...inputProps }: TextFieldProps) {
  return (
    <Field label={label}>
      <Frame $gap={8} $hasError={error !== undefined}>
        <TextInput aria-label={label} {...inputProps} />
        {suffix !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {suffix}
          </Text>
        )}
      </Frame>
      {error !== undefined && (
        <Text role="alert" variant="footnote" color="danger">
          {error}
        </Text>
      )}
    </Field>
  );
}

/** A themed input without a frame. */
export const TextInput = styled.TextInput.attrs(({ theme }) => ({
  placeholderTextColor: theme.colors.textSecondary,
  selectionColor: theme.colors.accent,
  keyboardAppearance: theme.isDark ? 'dark' : 'light',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
}))`
  flex: 1;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? 140 : 44)}px;
  padding: ${({ multiline }) => (multiline ? 12 : 0)}px 0;
  outline-width: 0;
  outline-style: solid;
  font-family: ${FONT_FAMILIES.regular};
  font-size: ${TEXT_VARIANTS.body.fontSize}px;
  color: ${({ theme }) => theme.colors.textPrimary};
`;

const Frame = styled(Row)<{ $hasError: boolean }>`
  padding: 1px 14px;
  border-radius: ${RADII.field}px;
  border: 1px solid ${({ theme, $hasError }) => theme.colors[$hasError ? 'danger' : 'border']};
  background-color: ${({ theme }) => theme.colors.surface};
`;
