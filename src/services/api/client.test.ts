import { onlineManager } from '@tanstack/react-query';
import { isCancel } from 'axios';

import { FIXTURE_PLACES, fixtureServer } from '../../../dev/testing';
import { createApiClient } from './client';
import { getPlace, listPlacesInBounds, searchPlaces } from './endpoints';

const createClient = timeoutMs =>
  createApiClient(fixtureServer.baseUrl, timeoutMs);

afterEach(() => onlineManager.setOnline(true));

test('getPlace returns the response body', async () => {
  expect(await getPlace(createClient(), 'nyc-1')).toEqual(FIXTURE_PLACES.clean);
});

test('verdicts are sent as a repeated parameter', async () => {
  await listPlacesInBounds(createClient(), {
    bbox: [-75, 40, -73, 41],
    verdict: ['mid', 'cooked'],
  });
  expect(fixtureServer.requests[0].url.searchParams.getAll('verdict')).toEqual([
    'mid',
    'cooked',
  ]);
});

test('reserved characters in a query reach the server unchanged', async () => {
  await searchPlaces(createClient(), { q: 'a&b=100% + #1' });
  expect(fixtureServer.requests[0].url.searchParams.get('q')).toBe(
    'a&b=100% + #1',
  );
});

test.each([
  ['unavailable', 'server'],
  ['placeNotFound', 'place_not_found'],
  ['proxyNotFound', 'server'],
  ['captivePortal', 'invalid_response'],
])('the %s failure has kind %s', async (failure, kind) => {
  fixtureServer.configure({ failure });
  await expect(getPlace(createClient(), 'nyc-1')).rejects.toMatchObject({
    kind,
  });
});

test('a response later than the timeout has kind timeout', async () => {
  fixtureServer.configure({ delayMs: 60_000 });
  await expect(getPlace(createClient(50), 'nyc-1')).rejects.toMatchObject({
    kind: 'timeout',
  });
});

test('a request without a connection has kind offline', async () => {
  onlineManager.setOnline(false);
  await expect(getPlace(createClient(), 'nyc-1')).rejects.toMatchObject({
    kind: 'offline',
  });
});

test('an aborted request rejects as a cancellation', async () => {
  const controller = new AbortController();
  const request = getPlace(createClient(), 'nyc-1', controller.signal);
  controller.abort();
  expect(isCancel(await request.catch(error => error))).toBe(true);
});
