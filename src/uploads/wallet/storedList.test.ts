import { describe, expect, it } from 'vitest';
import { createMemoryKeyValueStorage } from '../../../dev/memory/storage';
import { StorageFullError, type KeyValueStorage } from '../../device/storage';
import { createStoredList } from './storedList';

function createItems(prefix: string, itemCount: number) {
  return Array.from({ length: itemCount }, (_, index) => `${prefix}-${index}`);
}

function openList(storage: KeyValueStorage) {
  return createStoredList<string>(storage, 'list', 1);
}

describe('createStoredList', () => {
  it.each([0, 1, 50, 51, 230])('reads back %i items in order', async (itemCount) => {
    const storage = createMemoryKeyValueStorage();
    await openList(storage).writeItems(createItems('item', itemCount));

    expect(await openList(storage).readItems()).toEqual(createItems('item', itemCount));
  });

  it.each([0, 1, 2])(
    'keeps the old items when row write %i of three fails',
    async (failingIndex) => {
      const storage = createMemoryKeyValueStorage();
      await openList(storage).writeItems(createItems('old', 150));
      let writeIndex = 0;
      const failingList = openList({
        ...storage,
        setItem(key, value) {
          storage.isFull = writeIndex++ === failingIndex;
          return storage.setItem(key, value);
        },
      });
      await failingList.readItems();

      await expect(failingList.writeItems(createItems('new', 150))).rejects.toThrow(
        StorageFullError,
      );
      expect(await openList(storage).readItems()).toEqual(createItems('old', 150));
    },
  );

  it('leaves no overflow row when the list shrinks', async () => {
    const storage = createMemoryKeyValueStorage();
    const list = openList(storage);
    await list.writeItems(createItems('old', 150));
    await list.writeItems(['new']);

    expect([...storage.items.keys()]).toEqual(['list']);
  });

  it('removes every row', async () => {
    const storage = createMemoryKeyValueStorage();
    await openList(storage).writeItems(createItems('item', 150));
    await openList(storage).removeItems();

    expect(storage.items.size).toBe(0);
  });
});
