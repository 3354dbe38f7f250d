import * as z from 'zod/mini';

import type { ApiClient } from './client';
import type {
  Area,
  BoundsParameters,
  EventCreate,
  GeocodeParameters,
  GeocodeResultList,
  NearbyParameters,
  NearbyPlaceList,
  Neighborhood,
  PlaceDetail,
  PlaceList,
  SearchParameters,
} from './types';

const PLACE_LIST_SHAPE = z.object({
  places: z.array(z.unknown()),
  truncated: z.boolean(),
});
const PLACE_SHAPE = z.object({
  id: z.string(),
  verdict: z.string(),
  inspections: z.array(z.unknown()),
});
const ID_LIST_SHAPE = z.array(z.object({ id: z.string() }));
const GEOCODE_SHAPE = z.object({ results: z.array(z.unknown()) });

export function searchPlaces(
  client: ApiClient,
  params: SearchParameters,
  signal?: AbortSignal,
): Promise<PlaceList> {
  return client.request({
    url: '/places',
    params,
    signal,
    bodyShape: PLACE_LIST_SHAPE,
  });
}

export function listPlacesInBounds(
  client: ApiClient,
  { bbox, verdict }: BoundsParameters,
  signal?: AbortSignal,
): Promise<PlaceList> {
  return client.request({
    url: '/places',
    params: { bbox: bbox.join(','), verdict },
    signal,
    bodyShape: PLACE_LIST_SHAPE,
  });
}

export function listNearbyPlaces(
  client: ApiClient,
  params: NearbyParameters,
  signal?: AbortSignal,
): Promise<NearbyPlaceList> {
  return client.request({
    url: '/places/nearby',
    params,
    signal,
    bodyShape: PLACE_LIST_SHAPE,
  });
}

export function getPlace(
  client: ApiClient,
  placeId: string,
  signal?: AbortSignal,
): Promise<PlaceDetail> {
  return client.request({
    url: `/places/${encodeURIComponent(placeId)}`,
    signal,
    bodyShape: PLACE_SHAPE,
  });
}

export function listAreas(
  client: ApiClient,
  signal?: AbortSignal,
): Promise<Area[]> {
  return client.request({ url: '/areas', signal, bodyShape: ID_LIST_SHAPE });
}

export function listNeighborhoods(
  client: ApiClient,
  areaId: string,
  signal?: AbortSignal,
): Promise<Neighborhood[]> {
  return client.request({
    url: `/areas/${encodeURIComponent(areaId)}/neighborhoods`,
    signal,
    bodyShape: ID_LIST_SHAPE,
  });
}

export function geocodeText(
  client: ApiClient,
  params: GeocodeParameters,
  signal?: AbortSignal,
): Promise<GeocodeResultList> {
  return client.request({
    url: '/geocode',
    params,
    signal,
    bodyShape: GEOCODE_SHAPE,
  });
}

export async function createEvent(
  client: ApiClient,
  event: EventCreate,
): Promise<void> {
  await client.request({
    method: 'POST',
    url: '/events',
    data: event,
    bodyShape: z.unknown(),
  });
}
