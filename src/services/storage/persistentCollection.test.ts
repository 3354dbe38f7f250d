import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

import { createPersistentCollection } from './persistentCollection';

const DEFINITION = { key: 'count', version: 1, schema: z.number() };

let storage;
let store;
beforeEach(() => {
  storage = createAsyncStorage('test');
  store = createPersistentCollection(storage, DEFINITION);
});

async function readItems() {
  const otherStore = createPersistentCollection(storage, DEFINITION);
  await otherStore.load();
  return Object.fromEntries(otherStore.getSnapshot().value);
}

const setItem = (id, item) => items => new Map(items).set(id, item);

test.each([
  ['malformed JSON', '{"version":1,'],
  ['an invalid value', '{"version":1,"value":"two"}'],
  ['another version', '{"version":2,"value":2}'],
])('an entry with %s is skipped and left as stored', async (_name, json) => {
  await storage.setMany({
    'count:a': '{"version":1,"value":1}',
    'count:b': json,
  });
  await store.update(setItem('c', 3));
  expect(await readItems()).toEqual({ a: 1, c: 3 });
  expect(await storage.getItem('count:b')).toBe(json);
});

test('updates that start before the first read ends lose nothing', async () => {
  await storage.setItem('count:a', '{"version":1,"value":1}');
  await Promise.all([
    store.load(),
    store.update(setItem('b', 2)),
    store.update(setItem('c', 3)),
  ]);
  expect(await readItems()).toEqual({ a: 1, b: 2, c: 3 });
});

test('an update is rejected while the read fails', async () => {
  await storage.setItem('count:a', '{"version":1,"value":1}');
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('locked'));
  await expect(store.update(setItem('a', 2))).rejects.toThrow('locked');
  expect(await readItems()).toEqual({ a: 1 });
});

test('an update writes only the changed entry', async () => {
  await store.update(setItem('a', 1));
  const setMany = jest.spyOn(storage, 'setMany');
  await store.update(setItem('b', 2));
  expect(setMany.mock.calls).toEqual([
    [{ 'count:b': '{"version":1,"value":2}' }],
  ]);
});

test('a removed item loses its entry', async () => {
  await store.update(setItem('a', 1));
  await store.update(() => new Map());
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a large collection is read within the SQLite parameter limit', async () => {
  const entries = Array.from({ length: 1200 }, (_, index) => [`${index}`, 0]);
  await store.update(() => new Map(entries));
  const getMany = jest.spyOn(storage, 'getMany');
  expect(await readItems()).toEqual(Object.fromEntries(entries));
  const keyCounts = getMany.mock.calls.map(([keys]) => keys.length);
  expect(Math.max(...keyCounts)).toBeLessThanOrEqual(999);
});
