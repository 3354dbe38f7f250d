import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApiClient } from '../../contexts/ServicesContext';
import { getPlaceQueryOptions } from '../../hooks/usePlaceQuery';
import {
  getStackId,
  groupIntoStacks,
  isLocated,
  type LocatedPlace,
  type PlaceStack,
} from './placeStacks';

/** A tapped pin's places, or one place from "Open in Map". */
export type MapSelection = { stack: PlaceStack } | { placeId: string };

export interface SelectedStack {
  stack: PlaceStack;
  /** The place on the card: the one asked for, or else the one that gives the pin its verdict. */
  featuredPlace: LocatedPlace;
}

/** Stacks `places` together with the selection, which a filter, the cap or the rule on food shops may have left out of them. */
export function useSelectableStacks(
  places: readonly LocatedPlace[],
  selection: MapSelection | null,
): { stacks: Map<string, PlaceStack>; selected: SelectedStack | null } {
  const placeId =
    selection && 'placeId' in selection ? selection.placeId : null;
  const { data: requestedPlace } = useQuery({
    ...getPlaceQueryOptions(useApiClient(), placeId ?? ''),
    enabled: placeId !== null,
  });

  return useMemo(() => {
    const selectedPlaces =
      selection && 'stack' in selection
        ? selection.stack
        : requestedPlace && isLocated(requestedPlace)
          ? [requestedPlace]
          : [];
    const stacks = groupIntoStacks([...selectedPlaces, ...places]);
    const stack =
      selectedPlaces[0] && stacks.get(getStackId(selectedPlaces[0]));
    return {
      stacks,
      selected: stack
        ? {
            stack,
            featuredPlace:
              stack.find(place => place.id === placeId) ?? stack[0],
          }
        : null,
    };
  }, [places, selection, placeId, requestedPlace]);
}
