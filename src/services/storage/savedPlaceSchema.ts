import * as z from 'zod/mini';

import { VERDICTS } from '../../utils/labels';
import type { PlaceGrade } from '../../utils/placeText';
import type { PlaceSummary } from '../api/types';

// Unknown fields are dropped, and every field but the identity and the grade has a fallback.
// An entry therefore stays readable when the API gains a field or an enum value.

const textSchema = z.catch(z.string(), '');
const nullableTextSchema = z.catch(z.nullable(z.string()), null);
const nullableNumberSchema = z.catch(z.nullable(z.number()), null);

const gradeSchema = z.object({
  sourceGrade: z.nullable(z.string()),
  gradeLabel: textSchema,
  badge: z.object({ text: z.string(), caption: nullableTextSchema }),
  verdict: z.catch(z.enum(VERDICTS), 'unrated'),
  status: z.catch(
    z.enum([
      'open',
      'closed_by_authority',
      'grade_pending',
      'new_rating_pending',
    ]),
    'open',
  ),
}) satisfies z.ZodMiniType<PlaceGrade>;

export const snapshotSchema = z.extend(gradeSchema, {
  id: z.string(),
  name: z.string(),
  areaId: textSchema,
  areaName: textSchema,
  country: z.catch(z.enum(['US', 'GB']), 'US'),
  category: z.catch(
    z.enum(['restaurant', 'cafe', 'takeaway', 'other']),
    'other',
  ),
  address: textSchema,
  streetAddress: textSchema,
  neighborhoodName: nullableTextSchema,
  lat: nullableNumberSchema,
  lng: nullableNumberSchema,
  sourceScore: nullableNumberSchema,
  inspectionDate: z.catch(z.nullable(z.iso.date()), null),
  fetchedAt: z.iso.datetime(),
}) satisfies z.ZodMiniType<PlaceSummary>;

export const savedPlaceSchema = z.object({
  placeId: z.string(),
  savedAt: z.iso.datetime(),
  snapshot: snapshotSchema,
  /** The grade that the user last saw, while it differs from the snapshot's. */
  previousGrade: z.catch(z.nullable(gradeSchema), null),
  /** The time of the latest request, if the API answered it with `place_not_found`. */
  notFoundAt: z.catch(z.nullable(z.iso.datetime()), null),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;
