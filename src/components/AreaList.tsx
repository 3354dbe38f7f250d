import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import type { Area } from '../services/api/types';
import { COUNTRY_LABELS } from '../utils/labels';
import type { Action } from './ActionButton';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface AreaListProps {
  areas: readonly Area[];
  onSelectArea(area: Area): void;
  /** Makes the list a picker with a check mark; null selects "All areas". Without it, rows have chevrons. */
  selectedAreaId?: string | null;
  /** Adds an "All areas" row. */
  onSelectAllAreas?(): void;
}

function AreaRow({
  label,
  onPress,
  isSelected,
}: Action & { isSelected?: boolean }) {
  const isPicker = isSelected !== undefined;
  return (
    <Pressable
      role={isPicker ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 border-b border-border py-2 active:opacity-60"
    >
      <Typography
        variant="name"
        color={isSelected ? 'primary' : 'text'}
        className="flex-1"
      >
        {label}
      </Typography>
      {isSelected && <Icon icon={Check} color="primary" />}
      {!isPicker && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </Pressable>
  );
}

/** The covered areas by country, with the screen gutter. It does not scroll. */
export function AreaList({
  areas,
  onSelectArea,
  selectedAreaId,
  onSelectAllAreas,
}: AreaListProps) {
  const getIsSelected = (areaId: string | null) =>
    selectedAreaId === undefined ? undefined : selectedAreaId === areaId;
  return (
    <View className="px-5">
      {onSelectAllAreas && (
        <AreaRow
          label="All areas"
          onPress={onSelectAllAreas}
          isSelected={getIsSelected(null)}
        />
      )}
      {Object.entries(COUNTRY_LABELS).map(([country, countryLabel]) => (
        <View key={country}>
          <Typography
            role="heading"
            variant="captionStrong"
            color="textMuted"
            className="pt-4"
          >
            {countryLabel}
          </Typography>
          {areas
            .filter(area => area.country === country)
            .map(area => (
              <AreaRow
                key={area.id}
                label={area.name}
                onPress={() => onSelectArea(area)}
                isSelected={getIsSelected(area.id)}
              />
            ))}
        </View>
      ))}
    </View>
  );
}
