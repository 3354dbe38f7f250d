import clsx from 'clsx';
import { View } from 'react-native';

import type { Verdict } from '../services/api/types';
import { useThemeColors } from '../theme/colors';
import { VERDICT_STYLES } from '../theme/verdictStyles';
import { VERDICT_LABELS } from '../utils/labels';
import { Icon } from './Icon';
import { Typography } from './Typography';

const SIZES = {
  small: {
    className: 'gap-1 py-[2.5px] pl-1.5 pr-[9px]',
    iconSize: 13,
    variant: 'footnoteBold',
  },
  large: {
    className: 'gap-1.5 py-[5.5px] pl-2.5 pr-3.5',
    iconSize: 18,
    variant: 'nameBold',
  },
} as const;

interface VerdictChipProps {
  verdict: Verdict;
  size?: keyof typeof SIZES;
  maxFontSizeMultiplier?: number;
}

export function VerdictChip({
  verdict,
  size = 'small',
  maxFontSizeMultiplier,
}: VerdictChipProps) {
  const colors = useThemeColors();
  const { icon, foreground, background } = VERDICT_STYLES[verdict];
  const { className, iconSize, variant } = SIZES[size];
  return (
    <View
      testID="verdict-chip"
      className={clsx(
        'flex-row items-center self-start rounded-full',
        className,
      )}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon icon={icon} size={iconSize} color={foreground} strokeWidth={2.4} />
      <Typography
        variant={variant}
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {VERDICT_LABELS[verdict]}
      </Typography>
    </View>
  );
}
