import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Typography } from './Typography';

export interface Action {
  label: string;
  onPress(): void;
}

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'onPrimary' },
  secondary: { className: 'border-border bg-surface', color: 'text' },
  destructive: {
    className: 'border-cooked-muted bg-cooked-muted',
    color: 'cooked',
  },
} as const;

const DISABLED_APPEARANCE = {
  className: 'border-surface-muted bg-surface-muted',
  color: 'textMuted',
} as const;

interface ActionButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  className,
}: ActionButtonProps) {
  const { className: variantClassName, color } = isDisabled
    ? DISABLED_APPEARANCE
    : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[46px] flex-row items-center justify-center gap-1.5 rounded-full border py-2 active:opacity-70',
        icon ? 'px-3.5' : 'px-6',
        variantClassName,
        className,
      )}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Typography
        variant="smallBold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </Pressable>
  );
}
