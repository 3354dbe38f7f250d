import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Verdict } from '../services/api/types';
import { useThemeColors } from '../theme/colors';
import type { Action } from './ActionButton';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface NoticeProps {
  /** Text, which may contain nested `Typography`. */
  children: ReactNode;
  tone?: 'primary' | Verdict;
  icon?: LucideIcon;
  action?: Action;
  className?: string;
}

export function Notice({
  children,
  tone = 'primary',
  icon = Info,
  action,
  className,
}: NoticeProps) {
  const colors = useThemeColors();
  return (
    <View
      className={clsx('flex-row flex-wrap justify-end rounded-xl', className)}
      style={{ backgroundColor: colors[`${tone}Muted`] }}
    >
      <View
        className={clsx(
          'max-w-full grow basis-[190px] flex-row gap-2.5 p-3.5',
          action && 'pr-1',
        )}
      >
        <Icon icon={icon} size={18} color={tone} />
        <Typography variant="caption" color={tone} className="flex-1">
          {children}
        </Typography>
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 justify-center px-3.5 active:opacity-70"
        >
          <Typography variant="captionBold" color={tone}>
            {action.label}
          </Typography>
        </Pressable>
      )}
    </View>
  );
}
