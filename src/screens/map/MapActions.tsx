import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { ActivityIndicator, View } from 'react-native';

import { FilterPill } from '../../components/FilterPill';
import { IconButton } from '../../components/IconButton';
import { useThemeColors } from '../../theme/colors';
import type { LocateAction } from './useLocateAction';

interface MapActionsProps {
  locateAction: LocateAction;
  onOpenNeighborhoods(): void;
  onOpenList(): void;
}

export function MapActions({
  locateAction,
  onOpenNeighborhoods,
  onOpenList,
}: MapActionsProps) {
  const colors = useThemeColors();
  return (
    <View
      pointerEvents="box-none"
      className="flex-row flex-wrap-reverse items-center justify-end gap-x-2"
    >
      <View pointerEvents="box-none" className="max-w-full grow flex-row">
        <FilterPill
          label="Neighborhoods"
          icon={Layers}
          onPress={onOpenNeighborhoods}
        />
      </View>
      <IconButton
        icon={List}
        label="List the places in view"
        onPress={onOpenList}
      />
      {locateAction.isLocating ? (
        <View
          accessible
          role="progressbar"
          aria-label="Finding your location"
          className="h-11 w-11 justify-center rounded-full border border-border bg-surface"
        >
          <ActivityIndicator aria-hidden color={colors.primary} />
        </View>
      ) : (
        <IconButton
          icon={LocateFixed}
          label="Go to my location"
          onPress={locateAction.start}
        />
      )}
    </View>
  );
}
