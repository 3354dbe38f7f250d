import clsx from 'clsx';
import { Text, type TextProps } from 'react-native';

import { useThemeColors, type ColorToken } from '../theme/colors';
import {
  MAX_FONT_SCALES,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme/textVariants';

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Layout and alignment only; `variant` and `color` set the rest. */
  className?: string;
}

export function Typography({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  className,
  style,
  ...textProps
}: TypographyProps) {
  const colors = useThemeColors();
  return (
    <Text
      className={clsx(TEXT_VARIANTS[variant], className)}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
    />
  );
}
