import { Children, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useFontScale } from '../context/AccessibilityContext';
import { usePalette } from '../context/ThemeContext';
import type { ColorName } from '../theme/palettes';
import {
  containsHangul,
  getFontFamily,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Replaces the variant's font size. Set the size here, not in `style`, so that it scales. */
  size?: number;
  /** Replaces the variant's limit on the system text scale. */
  maxScale?: number;
}

function getOwnText(children: ReactNode): string {
  if (typeof children === 'string') return children;
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

/**
 * All text in the app. It applies the system text size itself, from FontScaleContext, so that
 * font sizes and the layouts that adapt to them always use the same scale.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  size,
  maxScale,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  const variantStyle = TEXT_VARIANTS[variant];
  const fontSize =
    (size ?? variantStyle.size) * Math.min(useFontScale(), maxScale ?? variantStyle.maxScale);
  const text = getOwnText(textProps.children);
  const textStyle: TextStyle = {
    color: palette[color],
    fontFamily: getFontFamily(text, variantStyle.weight),
    fontSize,
    lineHeight: Math.round(fontSize * variantStyle.lineHeight),
    textAlign: align,
    includeFontPadding: false,
  };
  if (variant === 'overline') {
    textStyle.textTransform = 'uppercase';
    textStyle.letterSpacing = containsHangul(text) ? 0.2 : 1;
  }
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
