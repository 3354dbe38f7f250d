import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../../src/services/device/types';
import type { DeviceStore } from './deviceStore';

export function createFakeStorage(device: DeviceStore): KeyValueStorage {
  const database = createAsyncStorage('placard');

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (!device.getState().isStorageWritable) {
      throw new Error('Cannot write: isStorageWritable is false');
    }
    await write();
  }

  return {
    getItem: key => database.getItem(key),
    getAllKeys: () => database.getAllKeys(),
    getMany: keys => database.getMany(keys),
    setItem: (key, value) => runWrite(() => database.setItem(key, value)),
    setMany: entries => runWrite(() => database.setMany(entries)),
    removeMany: keys => runWrite(() => database.removeMany(keys)),
  };
}
