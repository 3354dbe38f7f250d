import * as z from 'zod/mini';

import { UNIT_PREFERENCES } from '../../utils/distance';
import type { StoreDefinition } from './persistentStore';

// Each field has its own fallback, so an invalid field does not reset the others.
const preferencesSchema = z.object({
  units: z.catch(z.enum(UNIT_PREFERENCES), 'auto'),
  isAnalyticsEnabled: z.catch(z.boolean(), true),
  /** True if the last system prompt ended without a grant. A grant resets it, because a one-time grant expires. */
  permissionsAsked: z.catch(
    z.object({ camera: z.boolean(), location: z.boolean() }),
    { camera: false, location: false },
  ),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const PREFERENCES_STORE: StoreDefinition<Preferences> = {
  key: 'preferences',
  version: 1,
  schema: preferencesSchema,
  defaultValue: preferencesSchema.parse({}),
};
