import * as z from 'zod/mini';

import type { BoundingBox } from '../api/types';
import type { StoreDefinition } from './persistentStore';

const longitudeSchema = z.number().check(z.gte(-180), z.lte(180));
const latitudeSchema = z.number().check(z.gte(-90), z.lte(90));

export const LAST_MAP_BOUNDS_STORE: StoreDefinition<BoundingBox | null> = {
  key: 'lastMapBounds',
  version: 1,
  schema: z
    .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
    .check(
      z.refine(([west, south, east, north]) => west < east && south < north),
    ),
  defaultValue: null,
};
