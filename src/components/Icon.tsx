import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useThemeColors, type ColorToken } from '../theme/colors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
}

/** A decorative icon in a theme color. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
