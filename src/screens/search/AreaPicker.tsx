import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { AreaList } from '../../components/AreaList';
import { BottomSheet } from '../../components/BottomSheet';
import { FilterPill } from '../../components/FilterPill';
import { SkeletonBlock, SkeletonGroup } from '../../components/Skeleton';
import { RequestErrorView } from '../../components/StateView';
import { useAreasQuery } from '../../hooks/useAreasQuery';
import type { Area } from '../../services/api/types';

const SKELETON_ROW_COUNT = 8;

interface AreaPickerProps {
  /** Null for all areas. */
  area: Area | null;
  onSelectArea(area: Area | null): void;
  isSelected: boolean;
  icon?: LucideIcon;
}

interface AreaOptionsProps extends Pick<
  AreaPickerProps,
  'area' | 'onSelectArea'
> {
  areasQuery: UseQueryResult<Area[]>;
}

function AreaOptions({ areasQuery, area, onSelectArea }: AreaOptionsProps) {
  const { data: areas, error, refetch } = areasQuery;
  if (areas) {
    return (
      <AreaList
        areas={areas}
        selectedAreaId={area?.id ?? null}
        onSelectArea={onSelectArea}
        onSelectAllAreas={() => onSelectArea(null)}
      />
    );
  }
  if (error) {
    return <RequestErrorView error={error} onRetry={refetch} />;
  }
  return (
    <SkeletonGroup label="Loading areas">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonBlock
          key={index}
          className="mx-5 my-4 h-4 w-1/2 rounded-full"
        />
      ))}
    </SkeletonGroup>
  );
}

/** A pill with the current area, which opens a sheet of the covered areas. */
export function AreaPicker({
  area,
  onSelectArea,
  ...pillProps
}: AreaPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  // Loaded before the sheet opens, which also has the scale ready for Place Detail.
  const areasQuery = useAreasQuery();
  const label = area?.name ?? 'All areas';
  return (
    <>
      <FilterPill
        label={label}
        aria-label={`Area: ${label}`}
        hasMenu
        onPress={() => setIsOpen(true)}
        {...pillProps}
      />
      <BottomSheet
        title="Search in"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ScrollView>
          <AreaOptions
            areasQuery={areasQuery}
            area={area}
            onSelectArea={nextArea => {
              setIsOpen(false);
              onSelectArea(nextArea);
            }}
          />
        </ScrollView>
      </BottomSheet>
    </>
  );
}
