import { Notice } from '../../components/Notice';
import type { Area, PlaceDetail } from '../../services/api/types';
import { CleanAlternatives } from './CleanAlternatives';
import { ComponentScores } from './ComponentScores';
import { ExternalLinks } from './ExternalLinks';
import { InspectionHistory } from './InspectionHistory';
import { getCoordinates } from './placeLocation';

interface PlaceSectionsProps {
  place: PlaceDetail;
  area: Area | undefined;
  onOpenPlace(placeId: string): void;
}

/** The sections below the action row, which need the full record. */
export function PlaceSections({
  place,
  area,
  onOpenPlace,
}: PlaceSectionsProps) {
  const coordinates = getCoordinates(place);
  const needsAlternatives =
    place.verdict === 'mid' || place.verdict === 'cooked';
  return (
    <>
      {place.componentScores && (
        <ComponentScores scores={place.componentScores} />
      )}
      {place.hasHistory && <InspectionHistory place={place} area={area} />}
      {place.sourceNote && <Notice>{place.sourceNote}</Notice>}
      {needsAlternatives && coordinates && (
        <CleanAlternatives origin={coordinates} onOpenPlace={onOpenPlace} />
      )}
      <ExternalLinks place={place} area={area} />
    </>
  );
}
