import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';
import { rethrowStorageError } from './storageErrors';

const database = createAsyncStorage('vigenta');

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value).catch(rethrowStorageError),
  removeItem: (key) => database.removeItem(key).catch(rethrowStorageError),
};
