import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { subDays } from 'date-fns/subDays';

import {
  createSavedPlace,
  getSavedPlacesStore,
} from '../../src/services/storage/savedPlaces';

/** Returns `place` as saved and fetched `ageDays` ago. */
export function createSavedFixture(place, ageDays = 0) {
  const date = subDays(new Date(), ageDays);
  return createSavedPlace(place, date, date);
}

/** Writes `savedPlaces` to the fake device's storage, for the next render to read. */
export function seedSavedPlaces(savedPlaces) {
  return getSavedPlacesStore(createAsyncStorage('placard')).update(
    () => new Map(savedPlaces.map(entry => [entry.placeId, entry])),
  );
}
