import { beforeEach, vi } from 'vitest';

export const storedItems = new Map<string, string>();
beforeEach(() => storedItems.clear());

export const database = {
  getItem: async (key: string) => storedItems.get(key) ?? null,
  setItem: vi.fn(async (key: string, value: string) => void storedItems.set(key, value)),
};

export const createAsyncStorage = () => database;
