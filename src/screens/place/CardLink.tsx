import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import type { Action } from '../../components/ActionButton';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';

/** A text button below a divider, as the last row of a card. */
export function CardLink({
  label,
  icon,
  onPress,
}: Action & { icon: LucideIcon }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-2 border-t border-border py-2 active:opacity-70"
    >
      <Typography variant="captionStrong" color="primary" className="flex-1">
        {label}
      </Typography>
      <Icon icon={icon} size={18} color="primary" />
    </Pressable>
  );
}
