import { FIXTURE_PLACES } from '../../../dev/fixture-server/places';
import { createSavedFixture } from '../../../dev/testing/savedPlaces';
import { ApiError } from '../../services/api/errors';
import { isSnapshotStale, refreshSavedPlaces } from './snapshotRefresh';

const HOUR_MS = 60 * 60 * 1000;
const PLACE = FIXTURE_PLACES.clean;
const SAVED_PLACES = Array.from({ length: 1000 }, (_, index) =>
  createSavedFixture({ ...PLACE, id: `nyc-${index}` }, 2),
);

async function runRefresh(fetchResult, isWritable = true) {
  const fetchPlace = jest.fn(async placeId => fetchResult(placeId));
  const storeResponses = jest.fn(async () => isWritable);
  const error = await refreshSavedPlaces(SAVED_PLACES, {
    fetchPlace,
    storeResponses,
  });
  return {
    error,
    requestCount: fetchPlace.mock.calls.length,
    batches: storeResponses.mock.calls.map(([responses]) => responses),
  };
}

const rejectWith = kind => Promise.reject(new ApiError(kind, kind));

test.each([
  [23, false],
  [25, true],
  [-1, true],
])('for a snapshot aged %d hours, staleness is %s', (ageHours, expected) => {
  const savedPlace = createSavedFixture(PLACE);
  const nowMs = Date.now() + ageHours * HOUR_MS;
  expect(isSnapshotStale(savedPlace, nowMs)).toBe(expected);
});

test('at most four requests are in flight', async () => {
  let activeCount = 0;
  let peakCount = 0;
  await runRefresh(async () => {
    activeCount += 1;
    peakCount = Math.max(peakCount, activeCount);
    await new Promise(setImmediate);
    activeCount -= 1;
    return PLACE;
  });
  expect(peakCount).toBe(4);
});

test('1,000 responses are stored in at most 20 writes', async () => {
  const { batches } = await runRefresh(() => PLACE);
  expect(batches.flat()).toHaveLength(1000);
  expect(batches.length).toBeLessThanOrEqual(20);
});

test.each(['offline', 'timeout', 'network', 'invalid_response', 'server'])(
  'a persistent %s error ends the refresh and stores nothing',
  async kind => {
    const { error, requestCount, batches } = await runRefresh(() =>
      rejectWith(kind),
    );
    expect(error.kind).toBe(kind);
    expect(requestCount).toBeLessThan(10);
    expect(batches).toEqual([]);
  },
);

test('a server error for one place does not block the others', async () => {
  const { batches } = await runRefresh(placeId =>
    placeId === 'nyc-0' ? rejectWith('server') : PLACE,
  );
  expect(batches.flat()).toHaveLength(999);
});

test('responses received before the connection drops are stored', async () => {
  const { batches } = await runRefresh(placeId =>
    placeId === 'nyc-0' ? PLACE : rejectWith('offline'),
  );
  expect(batches.flat()).toMatchObject([{ placeId: 'nyc-0' }]);
});

test('a failed write ends the refresh', async () => {
  const { requestCount } = await runRefresh(() => PLACE, false);
  expect(requestCount).toBeLessThan(100);
});
