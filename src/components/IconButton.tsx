import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import type { Action } from './ActionButton';
import { Icon } from './Icon';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full border border-border bg-surface active:opacity-70',
        className,
      )}
    >
      <Icon icon={icon} />
    </Pressable>
  );
}
