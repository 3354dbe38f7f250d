import type { BoundingBox } from '../../../src/services/api/types';
import { RADIANS_PER_DEGREE, type Coordinates } from '../../../src/utils/geo';

const MIN_SCALE = 300;
const MAX_SCALE = 2 ** 28;

export interface Point {
  x: number;
  y: number;
}

/** The center in Web Mercator, where the world is the unit square, and the world's width in pixels. */
export interface Camera extends Point {
  scale: number;
}

/** The part of the map element inside its padding, in pixels. */
export interface Viewport {
  width: number;
  height: number;
  center: Point;
}

function project({ lat, lng }: Coordinates): Point {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

function unproject({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

export function getPixelPosition(
  coordinates: Coordinates,
  camera: Camera,
  { center }: Viewport,
): Point {
  const { x, y } = project(coordinates);
  return {
    x: center.x + (x - camera.x) * camera.scale,
    y: center.y + (y - camera.y) * camera.scale,
  };
}

export function getCoordinatesAt(
  pixel: Point,
  { x, y, scale }: Camera,
  { center }: Viewport,
): Coordinates {
  return unproject({
    x: x + (pixel.x - center.x) / scale,
    y: y + (pixel.y - center.y) / scale,
  });
}

export function fitCamera(
  [west, south, east, north]: BoundingBox,
  { width, height }: Viewport,
): Camera {
  const topLeft = project({ lat: north, lng: west });
  const bottomRight = project({ lat: south, lng: east });
  return {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    scale: Math.min(
      width / (bottomRight.x - topLeft.x),
      height / (bottomRight.y - topLeft.y),
    ),
  };
}

export function getVisibleBounds(
  { x, y, scale }: Camera,
  { width, height }: Viewport,
): BoundingBox {
  const radiusX = width / scale / 2;
  const radiusY = height / scale / 2;
  const southWest = unproject({ x: x - radiusX, y: y + radiusY });
  const northEast = unproject({ x: x + radiusX, y: y - radiusY });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** Moves the map's content by `offset` pixels. */
export function panCamera({ x, y, scale }: Camera, offset: Point): Camera {
  const nextX = x - offset.x / scale;
  return {
    x: nextX - Math.floor(nextX),
    y: Math.max(0, Math.min(1, y - offset.y / scale)),
    scale,
  };
}

/** Multiplies the scale by `factor`, keeping the content at pixel `focus` in place. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focus: Point,
  { center }: Viewport,
): Camera {
  const scale = Math.max(MIN_SCALE, Math.min(MAX_SCALE, camera.scale * factor));
  const growth = scale / camera.scale - 1;
  return panCamera(
    { ...camera, scale },
    { x: (center.x - focus.x) * growth, y: (center.y - focus.y) * growth },
  );
}
