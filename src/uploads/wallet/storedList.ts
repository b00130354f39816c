import type { KeyValueStorage } from '../../device/storage';

/** Android cannot read a row above 2 MB. This allows 40 KB an item, several times the largest. */
const ITEMS_PER_ROW = 50;

type Slot = 'a' | 'b';

interface HeadRow<T> {
  formatVersion: number;
  items: T[];
  overflowSlot: Slot;
  overflowRowCount: number;
}

/** Calls must not overlap, and `readItems` must precede the first `writeItems`. */
interface StoredList<T> {
  /** Rejects when the stored format version is not the expected one. */
  readItems(): Promise<T[]>;
  writeItems(items: T[]): Promise<void>;
  removeItems(): Promise<void>;
}

function splitIntoRows<T>(items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / ITEMS_PER_ROW) }, (_, rowIndex) =>
    items.slice(rowIndex * ITEMS_PER_ROW, (rowIndex + 1) * ITEMS_PER_ROW),
  );
}

/**
 * Stores a list of any length atomically. Items that do not fit in the head row go to overflow rows
 * in the unused one of two slots, and the write of the head row then commits them.
 */
export function createStoredList<T>(
  storage: KeyValueStorage,
  key: string,
  formatVersion: number,
): StoredList<T> {
  let committedSlot: Slot = 'a';

  function getOverflowKey(slot: Slot, rowIndex: number): string {
    return `${key}/${slot}/${rowIndex}`;
  }

  async function readOverflowRow(slot: Slot, rowIndex: number): Promise<T[]> {
    const overflowKey = getOverflowKey(slot, rowIndex);
    const json = await storage.getItem(overflowKey);
    if (json === null) throw new Error(`Storage row ${overflowKey} is missing`);
    return JSON.parse(json) as T[];
  }

  /** Removes the last row first, so that an interrupted call leaves no gap in the indexes. */
  async function removeOverflowRows(slot: Slot, firstRowIndex = 0): Promise<void> {
    const overflowKey = getOverflowKey(slot, firstRowIndex);
    if ((await storage.getItem(overflowKey)) === null) return;
    await removeOverflowRows(slot, firstRowIndex + 1);
    await storage.removeItem(overflowKey);
  }

  return {
    async readItems() {
      const json = await storage.getItem(key);
      if (json === null) return [];
      const head = JSON.parse(json) as HeadRow<T>;
      if (head.formatVersion !== formatVersion) {
        throw new Error(
          `Storage row ${key} has formatVersion ${head.formatVersion}, expected ${formatVersion}`,
        );
      }
      committedSlot = head.overflowSlot;
      const overflowRows = await Promise.all(
        Array.from({ length: head.overflowRowCount }, (_, rowIndex) =>
          readOverflowRow(head.overflowSlot, rowIndex),
        ),
      );
      return head.items.concat(...overflowRows);
    },
    async writeItems(items) {
      const previousSlot = committedSlot;
      const overflowSlot = previousSlot === 'a' ? 'b' : 'a';
      const [headItems = [], ...overflowRows] = splitIntoRows(items);
      for (const [rowIndex, row] of overflowRows.entries()) {
        await storage.setItem(getOverflowKey(overflowSlot, rowIndex), JSON.stringify(row));
      }
      const head: HeadRow<T> = {
        formatVersion,
        items: headItems,
        overflowSlot,
        overflowRowCount: overflowRows.length,
      };
      await storage.setItem(key, JSON.stringify(head));
      committedSlot = overflowSlot;
      try {
        await removeOverflowRows(previousSlot);
      } catch {
        // The write is committed and must not be reported as failed. A later one removes the rows.
      }
    },
    async removeItems() {
      await storage.removeItem(key);
      await removeOverflowRows('a');
      await removeOverflowRows('b');
    },
  };
}
