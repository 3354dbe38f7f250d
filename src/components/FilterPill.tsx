import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, View, type PressableProps } from 'react-native';

import type { Verdict } from '../services/api/types';
import { useThemeColors, type ColorToken } from '../theme/colors';
import { VERDICT_STYLES } from '../theme/verdictStyles';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface FilterPillProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Uses this verdict's icon, and its colors while selected. */
  verdict?: Verdict;
  /** Adds a chevron, for a pill that opens a picker. */
  hasMenu?: boolean;
}

function getColorTokens(
  isSelected: boolean,
  verdict?: Verdict,
): Record<'foreground' | 'background' | 'fill', ColorToken> {
  if (!isSelected) {
    return { foreground: 'text', background: 'surface', fill: 'border' };
  }
  return verdict
    ? VERDICT_STYLES[verdict]
    : { foreground: 'background', background: 'text', fill: 'text' };
}

/** A 36-point pill inside a 44-point touch target. With `role` "checkbox" or "radio", `isSelected` is reported as checked. */
export function FilterPill({
  label,
  icon,
  isSelected = false,
  verdict,
  hasMenu = false,
  role = 'button',
  ...pressableProps
}: FilterPillProps) {
  const colors = useThemeColors();
  const { foreground, background, fill } = getColorTokens(isSelected, verdict);
  const leadingIcon = verdict ? VERDICT_STYLES[verdict].icon : icon;
  const selectionProps =
    role === 'button'
      ? { 'aria-selected': isSelected }
      : { 'aria-checked': isSelected };
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...selectionProps}
      {...pressableProps}
      className="max-w-full shrink py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center rounded-full border py-1',
          verdict ? 'gap-1 px-2.5' : 'gap-1.5 px-[13px]',
        )}
        style={{
          backgroundColor: colors[background],
          borderColor: colors[fill],
        }}
      >
        {leadingIcon && (
          <Icon icon={leadingIcon} size={15} color={foreground} />
        )}
        <Typography
          variant="captionStrong"
          color={foreground}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Typography>
        {hasMenu && <Icon icon={ChevronDown} size={15} color={foreground} />}
      </View>
    </Pressable>
  );
}
