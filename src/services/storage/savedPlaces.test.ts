import { FIXTURE_PLACES } from '../../../dev/fixture-server/places';
import {
  applyPlaceResponses,
  createSavedPlace,
  insertSavedPlace,
  recordSeenGrade,
} from './savedPlaces';
import { savedPlaceSchema } from './savedPlaceSchema';

const SAVED_AT = new Date('2025-06-01T12:00:00Z');
const GRADE_A = FIXTURE_PLACES.clean;
const GRADE_B = { ...FIXTURE_PLACES.mid, id: GRADE_A.id };
const GRADE_C = { ...FIXTURE_PLACES.cooked, id: GRADE_A.id };
const SAVED_PLACE = createSavedPlace(GRADE_A, SAVED_AT, SAVED_AT);
const SAVED_PLACES = new Map([[GRADE_A.id, SAVED_PLACE]]);

const getEntry = places => places.get(GRADE_A.id);

function createResponse(place, secondsAfterSave) {
  const receivedAtMs = SAVED_AT.getTime() + secondsAfterSave * 1000;
  return { placeId: GRADE_A.id, place, receivedAtMs };
}

/** Applies one response per argument, a second apart. Null is `place_not_found`. */
function applyInOrder(...responsePlaces) {
  return responsePlaces.reduce(
    (places, place, index) =>
      applyPlaceResponses(places, [createResponse(place, index + 1)]),
    SAVED_PLACES,
  );
}

test('a snapshot omits the inspection history', () => {
  expect(SAVED_PLACE.snapshot).not.toHaveProperty('inspections');
});

test('an entry with unknown fields and enum values stays readable', () => {
  const snapshot = {
    ...SAVED_PLACE.snapshot,
    cuisine: 'Thai',
    category: 'food_truck',
    status: 'appealed',
    verdict: 'pristine',
  };
  const entry = savedPlaceSchema.parse({ ...SAVED_PLACE, snapshot });
  expect(entry.snapshot).toEqual({
    ...SAVED_PLACE.snapshot,
    category: 'other',
    verdict: 'unrated',
  });
});

test('saving a saved place keeps its date', () => {
  const duplicate = createSavedPlace(GRADE_A, new Date(), new Date());
  expect(insertSavedPlace(SAVED_PLACES, duplicate)).toBe(SAVED_PLACES);
});

test('a response replaces the snapshot and keeps the saved date', () => {
  expect(getEntry(applyInOrder({ ...GRADE_A, name: 'Rye' }))).toMatchObject({
    savedAt: SAVED_AT.toISOString(),
    snapshot: { name: 'Rye', fetchedAt: '2025-06-01T12:00:01.000Z' },
    previousGrade: null,
  });
});

test.each([
  ['older than the snapshot', createResponse(GRADE_B, -1)],
  ['without a grade', createResponse({ id: GRADE_A.id }, 1)],
  ['for a deleted place', { ...createResponse(GRADE_B, 1), placeId: 'nyc-9' }],
])('a response %s is ignored', (_name, response) => {
  expect(applyPlaceResponses(SAVED_PLACES, [response])).toBe(SAVED_PLACES);
});

test('a snapshot dated in the future is refreshed', () => {
  const futureDate = new Date('2999-01-01');
  const entry = createSavedPlace(GRADE_A, futureDate, futureDate);
  const places = applyPlaceResponses(new Map([[GRADE_A.id, entry]]), [
    createResponse(GRADE_B, 1),
  ]);
  expect(getEntry(places).snapshot.sourceGrade).toBe('B');
});

test.each([
  ['grade', GRADE_B],
  ['verdict', { ...GRADE_A, verdict: 'mid' }],
  ['closure status', { ...GRADE_A, status: 'closed_by_authority' }],
])('a different %s is a change', (_name, place) => {
  expect(getEntry(applyInOrder(place)).previousGrade.sourceGrade).toBe('A');
});

test('successive changes are compared with the last seen grade', () => {
  const { previousGrade } = getEntry(applyInOrder(GRADE_B, GRADE_C));
  expect(previousGrade.sourceGrade).toBe('A');
});

test('a grade that changes back is no longer a change', () => {
  expect(getEntry(applyInOrder(GRADE_B, GRADE_A)).previousGrade).toBeNull();
});

test('a seen grade is no longer a change', () => {
  const places = applyInOrder(GRADE_B);
  const seenPlaces = recordSeenGrade(places, getEntry(places));
  expect(getEntry(seenPlaces).previousGrade).toBeNull();
});

test('a change after the displayed one remains unseen', () => {
  const displayedPlace = getEntry(applyInOrder(GRADE_B));
  const places = recordSeenGrade(
    applyInOrder(GRADE_B, GRADE_C),
    displayedPlace,
  );
  expect(getEntry(places).previousGrade.sourceGrade).toBe('B');
});

test('a removed place keeps its snapshot', () => {
  expect(getEntry(applyInOrder(null))).toEqual({
    ...SAVED_PLACE,
    notFoundAt: '2025-06-01T12:00:01.000Z',
  });
});

test('a place that returns to the source is no longer marked as removed', () => {
  expect(getEntry(applyInOrder(null, GRADE_A)).notFoundAt).toBeNull();
});
