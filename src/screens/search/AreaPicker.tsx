import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { AreaChoices } from '../../components/AreaChoices';
import { BottomSheet } from '../../components/BottomSheet';
import { FilterPill } from '../../components/FilterPill';
import { useAreasQuery } from '../../hooks/useAreasQuery';
import type { Area } from '../../services/api/types';

interface AreaPickerProps {
  /** Null for all areas. */
  area: Area | null;
  onSelectArea(area: Area | null): void;
  isSelected: boolean;
  icon?: LucideIcon;
}

/** A pill with the current area, which opens a sheet of the covered areas. */
export function AreaPicker({
  area,
  onSelectArea,
  ...pillProps
}: AreaPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  // Loaded before the sheet opens, which also has the scale ready for Place Detail.
  useAreasQuery();
  const label = area?.name ?? 'All areas';

  function selectArea(nextArea: Area | null): void {
    setIsOpen(false);
    onSelectArea(nextArea);
  }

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
          <AreaChoices
            selectedAreaId={area?.id ?? null}
            onSelectArea={selectArea}
            onSelectAllAreas={() => selectArea(null)}
          />
        </ScrollView>
      </BottomSheet>
    </>
  );
}
