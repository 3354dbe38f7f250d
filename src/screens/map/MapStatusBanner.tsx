import clsx from 'clsx';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import type { Action } from '../../components/ActionButton';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { useIsScreenActive } from '../../hooks/useDeviceState';
import { shadows } from '../../theme/shadows';
import { STATUS_MESSAGES } from './statusMessages';
import type { MapStatus } from './useMapPlaces';

interface MapStatusBannerProps {
  status: MapStatus;
  onRetry(): void;
  onClearFilter(): void;
  onChooseArea(): void;
}

export function MapStatusBanner({
  status,
  onRetry,
  onClearFilter,
  onChooseArea,
}: MapStatusBannerProps) {
  const isScreenActive = useIsScreenActive();
  const message = STATUS_MESSAGES[status];

  useEffect(() => {
    if (message && isScreenActive && status !== 'loading') {
      AccessibilityInfo.announceForAccessibility(message.text);
    }
  }, [message, isScreenActive, status]);

  if (!message) {
    return null;
  }
  const actions: Partial<Record<MapStatus, Action>> = {
    outsideCoverage: { label: 'Choose an area', onPress: onChooseArea },
    offline: { label: 'Retry', onPress: onRetry },
    failed: { label: 'Retry', onPress: onRetry },
    empty: { label: 'Choose an area', onPress: onChooseArea },
    emptyWithFilter: { label: 'Show all', onPress: onClearFilter },
  };
  const action = actions[status];
  return (
    <View
      pointerEvents={action ? 'auto' : 'none'}
      className={clsx(
        'mx-5 mt-1.5 flex-row flex-wrap items-center justify-between gap-x-3 rounded-xl border border-border bg-surface px-3.5',
        !action && 'self-center',
      )}
      style={shadows.high}
    >
      <View className="shrink flex-row items-center gap-2 py-2">
        <Icon icon={message.icon} size={action ? 18 : 15} color="textMuted" />
        <Typography
          variant={action ? 'smallStrong' : 'captionStrong'}
          className="shrink"
        >
          {message.text}
        </Typography>
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="-mx-2 min-h-12 justify-center px-2 active:opacity-70"
        >
          <Typography variant="smallBold" color="primary">
            {action.label}
          </Typography>
        </Pressable>
      )}
    </View>
  );
}
