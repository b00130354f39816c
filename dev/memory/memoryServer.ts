import type { Profile } from '@vigenta/core';
import type { Clock } from '../../src/device/system';
import { createAccountStore, type AccountStore } from './accountStore';
import { createDocumentStore, type DocumentStore } from './documentStore';
import { createFileStore, type FileStore } from './fileStore';

export interface DriverData {
  profile: Profile | null;
  files: FileStore;
  documents: DocumentStore;
}

/** The state that the in-memory backends of several phones share. */
export interface MemoryServer {
  clock: Clock;
  accounts: AccountStore;
  getDriverData(userId: string): DriverData;
  deleteDriverData(userId: string): void;
}

export function createMemoryServer(clock: Clock): MemoryServer {
  const dataByUserId = new Map<string, DriverData>();

  function createDriverData(): DriverData {
    const files = createFileStore(clock);
    return { profile: null, files, documents: createDocumentStore(files, clock) };
  }

  return {
    clock,
    accounts: createAccountStore(clock),
    getDriverData(userId) {
      const data = dataByUserId.get(userId) ?? createDriverData();
      dataByUserId.set(userId, data);
      return data;
    },
    deleteDriverData(userId) {
      dataByUserId.delete(userId);
    },
  };
}
