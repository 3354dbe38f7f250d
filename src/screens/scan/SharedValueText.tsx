import { memo } from 'react';
import Animated, { type DerivedValue } from 'react-native-reanimated';

/** Text that follows a shared value on the UI thread. It inherits its style from an enclosing `Typography`. */
export const SharedValueText = memo(function SharedValueTextView({
  value,
}: {
  value: DerivedValue<string>;
}) {
  return <Animated.Text>{value}</Animated.Text>;
});
