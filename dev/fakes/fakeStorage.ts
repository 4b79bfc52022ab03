import type { KeyValueStorage } from '../../src/api/services';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** `setItem` rejects after this many more calls, as on a disk that fills up. */
  setRemainingWriteCount(writeCount: number): void;
}

export function createFakeStorage(initialItems: Record<string, string> = {}): FakeStorage {
  const items = new Map(Object.entries(initialItems));
  let remainingWriteCount = Infinity;
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    setItem: async (key, value) => {
      if (remainingWriteCount-- <= 0)
        throw new Error(`Storage is full; key ${key} was not written`);
      items.set(key, value);
    },
    removeItem: async (key) => {
      items.delete(key);
    },
    setRemainingWriteCount: (writeCount) => {
      remainingWriteCount = writeCount;
    },
  };
}
