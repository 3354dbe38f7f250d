import { useState } from 'react';
import { ScrollView } from 'react-native';

import { AreaChoices } from '../../components/AreaChoices';
import { BottomSheet } from '../../components/BottomSheet';
import { FilterPill } from '../../components/FilterPill';
import type { Area, Neighborhood } from '../../services/api/types';
import { NeighborhoodList } from './NeighborhoodList';

interface NeighborhoodsSheetProps {
  isOpen: boolean;
  areaInView: Area | undefined;
  onClose(): void;
  onSelect(neighborhood: Neighborhood): void;
}

export function NeighborhoodsSheet({
  isOpen,
  areaInView,
  onClose,
  onSelect,
}: NeighborhoodsSheetProps) {
  const [area, setArea] = useState(areaInView);
  const [isChoosingArea, setIsChoosingArea] = useState(false);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setArea(areaInView);
      setIsChoosingArea(false);
    }
  }

  return (
    <BottomSheet
      isTall
      title="Neighborhoods"
      isOpen={isOpen}
      onClose={onClose}
      accessory={
        area && (
          <FilterPill
            hasMenu
            label={area.name}
            aria-label={`Area: ${area.name}`}
            aria-expanded={isChoosingArea}
            isSelected={isChoosingArea}
            onPress={() => setIsChoosingArea(!isChoosingArea)}
          />
        )
      }
    >
      {/* The picker replaces the list, because iOS cannot present a second sheet beside an open one. */}
      {area && !isChoosingArea ? (
        <NeighborhoodList
          area={area}
          onSelect={onSelect}
          onChooseArea={() => setIsChoosingArea(true)}
        />
      ) : (
        <ScrollView>
          <AreaChoices
            selectedAreaId={area?.id}
            onSelectArea={nextArea => {
              setArea(nextArea);
              setIsChoosingArea(false);
            }}
          />
        </ScrollView>
      )}
    </BottomSheet>
  );
}
