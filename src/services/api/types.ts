import type { components, operations } from './schema';

export type Schemas = components['schemas'];
export type QueryParameters<Operation extends keyof operations> = NonNullable<
  operations[Operation]['parameters']['query']
>;

export type Area = Schemas['Area'];
export type Badge = Schemas['Badge'];
export type BoundingBox = Area['bbox'];
export type ComponentScore = Schemas['ComponentScore'];
export type Country = Schemas['Country'];
export type EventCreate = Schemas['EventCreate'];
export type GeocodeResult = Schemas['GeocodeResult'];
export type GeocodeResultList = Schemas['GeocodeResultList'];
export type Inspection = Schemas['Inspection'];
export type NearbyPlace = Schemas['NearbyPlace'];
export type NearbyPlaceList = Schemas['NearbyPlaceList'];
export type Neighborhood = Schemas['Neighborhood'];
export type PlaceCategory = Schemas['Category'];
export type PlaceDetail = Schemas['PlaceDetail'];
export type PlaceList = Schemas['PlaceList'];
export type PlaceSummary = Schemas['PlaceSummary'];
export type Verdict = Schemas['Verdict'];
export type VerdictCounts = Schemas['VerdictCounts'];
export type Violation = Schemas['Violation'];

export type SearchParameters = Pick<
  QueryParameters<'listPlaces'>,
  'areaId' | 'limit' | 'offset'
> & { q: string };
export type NearbyParameters = QueryParameters<'listNearbyPlaces'>;
export type GeocodeParameters = QueryParameters<'geocodeQuery'>;
export interface BoundsParameters {
  bbox: BoundingBox;
  verdict?: Verdict[];
}
