import clsx from 'clsx';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { BackButton } from '../../components/BackButton';
import { Typography } from '../../components/Typography';

/** `title` is set once the place's heading has scrolled out of view. */
export function PlaceTopBar({ title }: { title: string | undefined }) {
  return (
    <View
      className={clsx(
        'flex-row items-center gap-3 border-b px-5 pb-2 pt-1',
        title ? 'border-border' : 'border-transparent',
      )}
    >
      <BackButton />
      {title && (
        <Animated.View entering={FadeIn.duration(150)} style={styles.title}>
          <Typography variant="heading" numberOfLines={1}>
            {title}
          </Typography>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
