import type {
  BoundingBox,
  NearbyPlaceList,
  PlaceDetail,
  PlaceList,
  Schemas,
} from '../../src/services/api/types';
import {
  containsPoint,
  getDistanceMeters,
  type Coordinates,
} from '../../src/utils/geo';
import { FIXTURE_AREAS } from './areas';
import { geocodeNeighborhoods, listNeighborhoods } from './neighborhoods';

const MAX_PLACES_IN_BOUNDS = 300;
const DEFAULT_LIMIT = 20;
const DEFAULT_RADIUS_METERS = 1000;

export interface FixtureResponse {
  status: number;
  /** A string is sent as HTML, any other value as JSON. */
  body?: unknown;
}

interface RouteContext {
  query: URLSearchParams;
  /** The path pattern's first capture group, decoded. */
  id: string;
  places: PlaceDetail[];
}

export function createErrorResponse(
  status: number,
  error: string,
): FixtureResponse {
  const body: Schemas['ErrorResponse'] = {
    error,
    detail: `Fixture error ${error}`,
  };
  return { status, body };
}

const createSuccessResponse = (body: unknown): FixtureResponse => ({
  status: 200,
  body,
});

function hasCoordinates(
  place: PlaceDetail,
): place is PlaceDetail & Coordinates {
  return place.lat !== null && place.lng !== null;
}

function filterPlaces({ places, query }: RouteContext): PlaceDetail[] {
  const text = query.get('q')?.toLowerCase() ?? '';
  const areaId = query.get('areaId');
  const verdicts = query.getAll('verdict');
  return places.filter(
    place =>
      place.name.toLowerCase().includes(text) &&
      (!areaId || place.areaId === areaId) &&
      (verdicts.length === 0 || verdicts.includes(place.verdict)),
  );
}

function getPage<Place>(
  places: Place[],
  query: URLSearchParams,
  defaultLimit: number = DEFAULT_LIMIT,
): { places: Place[]; truncated: boolean } {
  const start = Number(query.get('offset') ?? 0);
  const end = start + Number(query.get('limit') ?? defaultLimit);
  return { places: places.slice(start, end), truncated: places.length > end };
}

function listPlaces(context: RouteContext): PlaceList {
  const bbox = context.query.get('bbox')?.split(',').map(Number) as
    BoundingBox | undefined;
  if (!bbox) {
    return getPage(filterPlaces(context), context.query);
  }
  const places = filterPlaces(context).filter(
    place => hasCoordinates(place) && containsPoint(bbox, place),
  );
  return getPage(places, context.query, MAX_PLACES_IN_BOUNDS);
}

function listNearbyPlaces(context: RouteContext): NearbyPlaceList {
  const { query } = context;
  const origin = {
    lat: Number(query.get('lat')),
    lng: Number(query.get('lng')),
  };
  const places = filterPlaces(context)
    .filter(hasCoordinates)
    .map(place => ({
      ...place,
      distanceMeters: getDistanceMeters(origin, place),
    }))
    .filter(
      place =>
        place.distanceMeters <=
        Number(query.get('radius') ?? DEFAULT_RADIUS_METERS),
    )
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
  return getPage(places, query);
}

function getPlace({ places, id }: RouteContext): FixtureResponse {
  const place = places.find(candidate => candidate.id === id);
  return place
    ? createSuccessResponse(place)
    : createErrorResponse(404, 'place_not_found');
}

/** The first matching path pattern handles a request. */
const ROUTES: [RegExp, (context: RouteContext) => FixtureResponse][] = [
  [/^\/places$/, context => createSuccessResponse(listPlaces(context))],
  [
    /^\/places\/nearby$/,
    context => createSuccessResponse(listNearbyPlaces(context)),
  ],
  [/^\/places\/([^/]+)$/, getPlace],
  [/^\/areas$/, () => createSuccessResponse(FIXTURE_AREAS)],
  [
    /^\/areas\/([^/]+)\/neighborhoods$/,
    ({ id }) => createSuccessResponse(listNeighborhoods(id)),
  ],
  [
    /^\/geocode$/,
    ({ query }) =>
      createSuccessResponse(geocodeNeighborhoods(query.get('q') ?? '')),
  ],
  [/^\/events$/, () => ({ status: 204 })],
  [
    /^\/health$/,
    () => createSuccessResponse({ status: 'ok' } satisfies Schemas['Health']),
  ],
];

export function routeRequest(url: URL, places: PlaceDetail[]): FixtureResponse {
  for (const [pattern, handleRequest] of ROUTES) {
    const match = pattern.exec(url.pathname);
    if (match) {
      return handleRequest({
        query: url.searchParams,
        id: decodeURIComponent(match[1] ?? ''),
        places,
      });
    }
  }
  return createErrorResponse(404, 'not_found');
}
