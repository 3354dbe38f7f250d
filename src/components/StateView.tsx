import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, isApiError } from '../services/api/errors';
import { ActionButton, type Action } from './ActionButton';
import { GradeBadge } from './GradeBadge';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface StateViewProps {
  icon: LucideIcon;
  title: string;
  /** One sentence. */
  message: string;
  action?: Action;
}

function StateIllustration({ icon }: { icon: LucideIcon }) {
  return (
    <View aria-hidden className="h-[98px] w-[180px] items-center">
      <View style={styles.leftBadge}>
        <GradeBadge
          badge={{ text: '5', caption: null }}
          verdict="clean"
          size="detail"
        />
      </View>
      <View style={styles.rightBadge}>
        <GradeBadge
          badge={{ text: 'B', caption: null }}
          verdict="mid"
          size="detail"
        />
      </View>
      <View className="h-full w-[84px] items-center justify-center rounded-2xl border-[3.5px] border-primary bg-surface">
        <Icon icon={icon} size={38} color="primary" />
      </View>
    </View>
  );
}

/** An empty, denied or error state, centered in the remaining space. Put it in a scroll view or list, for large text. */
export function StateView({ icon, title, message, action }: StateViewProps) {
  return (
    <View className="grow items-center justify-center px-5 py-8">
      <StateIllustration icon={icon} />
      <Typography
        role="heading"
        variant="subtitle"
        className="mt-[26px] max-w-full text-center"
      >
        {title}
      </Typography>
      <Typography
        color="textMuted"
        className="mt-2 w-full max-w-[326px] text-center"
      >
        {message}
      </Typography>
      {action && <ActionButton {...action} className="mt-[22px]" />}
    </View>
  );
}

export function OfflineView({ onRetry }: { onRetry(): void }) {
  return (
    <StateView
      icon={WifiOff}
      title="You're offline"
      message="Check your connection and try again."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

interface RequestErrorViewProps {
  error: unknown;
  onRetry(): void;
  title?: string;
}

/** Shows `OfflineView` for an offline error, and the cause with a retry button for any other. */
export function RequestErrorView({
  error,
  onRetry,
  title = "That didn't load",
}: RequestErrorViewProps) {
  if (isApiError(error, 'offline')) {
    return <OfflineView onRetry={onRetry} />;
  }
  return (
    <StateView
      icon={CloudAlert}
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  leftBadge: {
    position: 'absolute',
    top: 14,
    left: 2,
    opacity: 0.6,
    transform: [{ rotate: '-12deg' }, { scale: 0.8 }],
  },
  rightBadge: {
    position: 'absolute',
    top: 14,
    right: 2,
    opacity: 0.6,
    transform: [{ rotate: '12deg' }, { scale: 0.8 }],
  },
});
