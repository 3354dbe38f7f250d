import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AreaChoices } from '../../components/AreaChoices';
import { ScreenContainer } from '../../components/ScreenContainer';
import { ScreenTitle } from '../../components/ScreenTitle';
import { usePermission } from '../../hooks/usePermission';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import type { Area } from '../../services/api/types';
import type { LocateAction } from './useLocateAction';

interface MapStartViewProps {
  locateAction: LocateAction;
  onSelectArea(area: Area): void;
}

/** The first visit, before the map has a view to return to. */
export function MapStartView({
  locateAction: { isLocating, start },
  onSelectArea,
}: MapStartViewProps) {
  const paddingBottom = useTabBarInset();
  const isLocationGranted = usePermission('location').status === 'granted';

  useEffect(() => {
    if (isLocationGranted) {
      void start();
    }
  }, [isLocationGranted, start]);

  return (
    <ScreenContainer>
      <ScrollView
        contentContainerClassName="grow"
        contentContainerStyle={{ paddingBottom }}
      >
        <View className="gap-4 px-5 pb-1">
          <ScreenTitle title="Map" subtitle="Where do you want to look?" />
          <ActionButton
            icon={LocateFixed}
            label={isLocating ? 'Finding your location…' : 'Use my location'}
            isDisabled={isLocating}
            onPress={start}
          />
        </View>
        <AreaChoices onSelectArea={onSelectArea} />
      </ScrollView>
    </ScreenContainer>
  );
}
