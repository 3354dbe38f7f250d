import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

import {
  createLenientArraySchema,
  createPersistentStore,
} from './persistentStore';

const DEFINITION = {
  key: 'numbers',
  version: 1,
  schema: createLenientArraySchema(z.number()),
  defaultValue: [],
};

let storage;
beforeEach(() => {
  storage = createAsyncStorage('test');
});

async function loadSnapshot() {
  const store = createPersistentStore(storage, DEFINITION);
  await store.load();
  return store.getSnapshot();
}

const append = item => items => [...items, item];

test('concurrent updates are all persisted in order', async () => {
  const store = createPersistentStore(storage, DEFINITION);
  await Promise.all([1, 2, 3].map(item => store.update(append(item))));
  expect((await loadSnapshot()).value).toEqual([1, 2, 3]);
});

test.each([
  ['an invalid item', '{"version":1,"value":[1,"two",3]}', [1, 3]],
  ['another version', '{"version":2,"value":[1]}', []],
  ['malformed JSON', '{"version":1,', []],
])('load discards %s', async (_description, json, expected) => {
  await storage.setItem('numbers', json);
  expect(await loadSnapshot()).toEqual({ value: expected, status: 'ready' });
});

test('a failed write rejects and does not affect the next update', async () => {
  const store = createPersistentStore(storage, DEFINITION);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(store.update(append(1))).rejects.toThrow('disk full');
  await store.update(append(2));
  expect(store.getSnapshot().value).toEqual([2]);
});

test('an update after a failed read keeps the stored items', async () => {
  await storage.setItem('numbers', '{"version":1,"value":[1]}');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('locked'));
  const store = createPersistentStore(storage, DEFINITION);
  await store.load();
  expect(store.getSnapshot().status).toBe('error');

  await store.update(append(2));
  expect((await loadSnapshot()).value).toEqual([1, 2]);
});
