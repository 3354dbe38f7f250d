import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { PlaceRow } from '../../components/PlaceRow';
import { StateView } from '../../components/StateView';
import {
  usePlaceSearchQuery,
  type FoundPlace,
  type PlaceSearchParameters,
} from '../../hooks/usePlaceSearchQuery';
import type { Area } from '../../services/api/types';
import { formatCount, joinParts } from '../../utils/text';
import { findHighlights } from './highlight';
import { PagedPlaceList } from './PagedPlaceList';
import { formatResultAddress } from './resultAddress';
import { useRetainedResults } from './useRetainedResults';
import { useSearchOrigin } from './useSearchOrigin';

/** The API's maximum. */
const NEAR_ME_RADIUS_METERS = 50_000;

interface SearchResultsProps {
  /** Null until the first valid query has been debounced. */
  query: string | null;
  /** Ignored while `isNearMe` is true. */
  area: Area | null;
  isNearMe: boolean;
  onOpenPlace(placeId: string): void;
  onSearchAllAreas(): void;
  onClearQuery(): void;
}

interface ResultRowProps {
  place: FoundPlace;
  query: string;
  hasAreaName: boolean;
  onPress(placeId: string): void;
}

const ResultRow = memo(function HighlightedPlaceRow({
  place,
  query,
  hasAreaName,
  onPress,
}: ResultRowProps) {
  const subtitle = formatResultAddress(place, hasAreaName);
  const highlights = findHighlights(query, place.name, subtitle);
  return (
    <PlaceRow
      place={place}
      subtitle={subtitle}
      distanceMeters={place.distanceMeters}
      highlightRanges={highlights.name}
      subtitleHighlightRanges={highlights.subtitle}
      onPress={onPress}
    />
  );
});

function NoResultsView({
  area,
  isNearMe,
  onSearchAllAreas,
  onClearQuery,
}: SearchResultsProps) {
  const scope = isNearMe ? 'near you' : area && `in ${area.name}`;
  return (
    <StateView
      icon={SearchX}
      title={joinParts(['No places found', scope], ' ')}
      message="A place can be listed under a trading name that isn't on its sign, so try its street too."
      action={
        scope
          ? { label: 'Search all areas', onPress: onSearchAllAreas }
          : { label: 'Clear search', onPress: onClearQuery }
      }
    />
  );
}

export function SearchResults(props: SearchResultsProps) {
  const { query, area, isNearMe, onOpenPlace } = props;
  const { origin, blockedView, accuracyNotice } = useSearchOrigin(isNearMe);

  function getParameters(q: string): PlaceSearchParameters | null {
    return isNearMe
      ? origin && { q, ...origin, radius: NEAR_ME_RADIUS_METERS }
      : { q, areaId: area?.id };
  }

  const searchQuery = usePlaceSearchQuery(
    query === null ? null : getParameters(query),
  );
  const results = useRetainedResults(searchQuery);

  const { data } = searchQuery;
  useEffect(() => {
    if (data) {
      const count = formatCount(data.places.length, 'place');
      AccessibilityInfo.announceForAccessibility(
        `${data.isTruncated ? 'More than ' : ''}${count} found`,
      );
    }
  }, [data]);

  return (
    <PagedPlaceList
      // Another scope starts at the top.
      key={isNearMe ? 'nearMe' : area?.id}
      searchQuery={searchQuery}
      results={results}
      header={results?.places[0] && accuracyNotice}
      renderPlace={place => (
        <ResultRow
          place={place}
          query={results?.query ?? ''}
          hasAreaName={!isNearMe && area === null}
          onPress={onOpenPlace}
        />
      )}
      emptyView={<NoResultsView {...props} />}
      blockedView={blockedView}
    />
  );
}
