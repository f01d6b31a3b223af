import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../theme/metrics';
import type { ColorName } from '../theme/themes';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives all digits the same width, for a number that changes. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const { fontSize, lineHeight, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const variantStyle: TextStyle = {
    fontSize,
    lineHeight,
    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    color: theme.colors[color],
    textAlign: align,
    flexShrink: 1,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyle, style]}
      {...textProps}
    />
  );
}
