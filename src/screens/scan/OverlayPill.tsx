import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Action } from '../../components/ActionButton';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';

/** Larger pills would leave a small phone no room for labels. */
const MAX_FONT_SCALE = 1.5;

interface OverlayPillProps {
  icon: LucideIcon;
  isIconTrailing?: boolean;
  numberOfLines?: number;
  /** Text. */
  children: ReactNode;
}

/** Light text on a dark fill in both themes, for legibility over any camera image. */
export function OverlayPill({
  icon,
  isIconTrailing = false,
  numberOfLines,
  children,
}: OverlayPillProps) {
  return (
    <View
      className={clsx(
        'min-h-[34px] shrink items-center gap-1.5 rounded-2xl bg-overlay/80 px-3 py-2',
        isIconTrailing ? 'flex-row-reverse' : 'flex-row',
      )}
    >
      <Icon icon={icon} size={15} color="onOverlay" />
      <Typography
        variant="captionStrong"
        color="onOverlay"
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink"
      >
        {children}
      </Typography>
    </View>
  );
}

export function OverlayButton({
  label,
  onPress,
  ...pillProps
}: Action & OverlayPillProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 shrink flex-row items-center active:opacity-70"
    >
      <OverlayPill {...pillProps} />
    </Pressable>
  );
}
