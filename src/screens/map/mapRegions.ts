import type { Area, BoundingBox } from '../../services/api/types';
import type { MapPin } from '../../services/device/mapView';
import {
  clampBounds,
  createBoundsAround,
  expandBounds,
  getBoundsCenter,
  intersectsBounds,
} from '../../utils/bounds';
import {
  containsPoint,
  findAreaContaining,
  getDistanceMeters,
  type Coordinates,
} from '../../utils/geo';
import type { LocatedPlace } from './placeStacks';

const STREET_SPAN_METERS = 350;
const CITY_CENTER_SPAN_METERS = 1200;
const FIT_MARGIN_RATIO = 0.05;
/** Half of a 44-point touch target. */
const TOUCH_RADIUS = 22;

export function getStreetBounds(point: Coordinates): BoundingBox {
  return createBoundsAround(point, STREET_SPAN_METERS);
}

/** Returns the area's city center: most of a county's own bounds have no places. */
export function getAreaStartBounds(area: Area): BoundingBox {
  return createBoundsAround(area.center, CITY_CENTER_SPAN_METERS);
}

/** Returns the view for a neighborhood or a geocoding result, which may be a single point. */
export function getFittedBounds(bbox: BoundingBox): BoundingBox {
  return expandBounds(bbox, FIT_MARGIN_RATIO, STREET_SPAN_METERS);
}

function sortByDistance<Item>(
  items: Item[],
  origin: Coordinates,
  getPoint: (item: Item) => Coordinates,
): Item[] {
  return items
    .map(item => ({
      item,
      distance: getDistanceMeters(origin, getPoint(item)),
    }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ item }) => item);
}

/** Returns the area under the center of `view`, or else the nearest one that is partly visible. */
export function findAreaInView(
  areas: readonly Area[],
  view: BoundingBox,
): Area | undefined {
  const center = getBoundsCenter(view);
  const visibleAreas = areas.filter(area => intersectsBounds(area.bbox, view));
  return (
    findAreaContaining(visibleAreas, center) ??
    sortByDistance(visibleAreas, center, area => area.center)[0]
  );
}

/** Returns the places inside `view`, nearest to its center first. */
export function listPlacesInView(
  places: readonly LocatedPlace[],
  view: BoundingBox,
): LocatedPlace[] {
  return sortByDistance(
    places.filter(place => containsPoint(view, place)),
    getBoundsCenter(view),
    place => place,
  );
}

/** Returns the nearest pin whose touch target holds `point`, on a map that is `mapWidth` points wide. */
export function findPinNear(
  pins: MapPin[],
  point: Coordinates,
  [west, , east]: BoundingBox,
  mapWidth: number,
): MapPin | undefined {
  const radiusDegrees = ((east - west) * TOUCH_RADIUS) / mapWidth;
  const radiusMeters = getDistanceMeters(point, {
    ...point,
    lng: point.lng + radiusDegrees,
  });
  const [nearestPin] = sortByDistance(pins, point, pin => pin);
  return nearestPin && getDistanceMeters(point, nearestPin) <= radiusMeters
    ? nearestPin
    : undefined;
}

/** Returns `view` moved just enough to lift `point` out of its lowest `coveredRatio`, or null if it is already above that. */
export function getUncoveringBounds(
  [west, south, east, north]: BoundingBox,
  point: Coordinates,
  coveredRatio: number,
): BoundingBox | null {
  const latOffset = point.lat - (south + (north - south) * coveredRatio);
  return latOffset < 0
    ? clampBounds([west, south + latOffset, east, north + latOffset])
    : null;
}
