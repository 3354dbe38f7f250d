import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';

import { shadows } from '../theme/shadows';

interface CardProps extends ViewProps {
  elevation?: keyof typeof shadows;
  /** False for content that runs to the card's edges. */
  hasPadding?: boolean;
  className?: string;
}

export function Card({
  elevation = 'low',
  hasPadding = true,
  className,
  style,
  ...viewProps
}: CardProps) {
  return (
    <View
      className={clsx('rounded-2xl bg-surface', hasPadding && 'p-4', className)}
      style={[shadows[elevation], style]}
      {...viewProps}
    />
  );
}
