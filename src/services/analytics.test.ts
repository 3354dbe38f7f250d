import { createDeviceStore } from '../../dev/fakes/deviceStore';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { fixtureServer } from '../../dev/testing';
import { sendEvent } from './analytics';
import { createApiClient } from './api/client';
import { getPersistentStore } from './storage/persistentStore';
import { PREFERENCES_STORE } from './storage/preferences';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const createStorage = () => createFakeStorage(createDeviceStore());
const sendTestEvent = storage =>
  sendEvent(storage, createApiClient(fixtureServer.baseUrl), 'app_opened');
const getBodies = () =>
  fixtureServer.requests.map(({ body }) => JSON.parse(body));

test('an event holds its name and the install ID only', async () => {
  await sendTestEvent(createStorage());
  expect(fixtureServer.requests[0].url.search).toBe('');
  expect(getBodies()).toEqual([
    { installId: expect.stringMatching(UUID_PATTERN), name: 'app_opened' },
  ]);
});

test('concurrent first events and a later launch share one install ID', async () => {
  const storage = createStorage();
  await Promise.all([sendTestEvent(storage), sendTestEvent(storage)]);
  await sendTestEvent(createStorage());
  const [first, ...others] = getBodies();
  expect(others).toEqual([first, first]);
});

test('no event is sent once an opt-out has started', async () => {
  const storage = createStorage();
  void getPersistentStore(storage, PREFERENCES_STORE).update(preferences => ({
    ...preferences,
    isAnalyticsEnabled: false,
  }));
  await sendTestEvent(storage);
  expect(fixtureServer.requests).toEqual([]);
});

test('no event is sent while the preferences are unreadable', async () => {
  const storage = createStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('locked'));
  await sendTestEvent(storage);
  expect(fixtureServer.requests).toEqual([]);
});

test('a failed request does not reject', async () => {
  fixtureServer.configure({ failure: 'unavailable' });
  await expect(sendTestEvent(createStorage())).resolves.toBeUndefined();
});
