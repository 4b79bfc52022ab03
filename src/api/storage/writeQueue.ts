import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../services';

/** A null value removes the key. */
export type StorageWrite = readonly [key: string, value: string | null];

export interface WriteQueueState {
  /** True while a write that failed is waiting to be retried. */
  hasFailed: boolean;
  /** Starts writing at once. A newer value replaces one that is still queued for the key. */
  enqueueWrite: (...write: StorageWrite) => void;
  /** Attempts every queued write, including those that failed before. */
  flushWrites: () => Promise<void>;
  /** Applies all of the writes, or rolls back and resolves to false. They are not retried. */
  writeTransaction: (writes: readonly StorageWrite[]) => Promise<boolean>;
}

export type WriteQueue = StoreApi<WriteQueueState>;

/** Resolves to whether the write succeeded. */
async function applyWrite(storage: KeyValueStorage, [key, value]: StorageWrite): Promise<boolean> {
  try {
    await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
    return true;
  } catch {
    return false;
  }
}

async function applyTransaction(
  storage: KeyValueStorage,
  writes: readonly StorageWrite[],
): Promise<boolean> {
  const previousValues = new Map(await storage.multiGet(writes.map(([key]) => key)));
  for (const [index, write] of writes.entries()) {
    if (await applyWrite(storage, write)) continue;
    for (const [key] of writes.slice(0, index))
      await applyWrite(storage, [key, previousValues.get(key) ?? null]);
    return false;
  }
  return true;
}

/** Runs writes one at a time, so that an older value never lands after a newer one. */
export function createWriteQueue(storage: KeyValueStorage): WriteQueue {
  const queuedValues = new Map<string, string | null>();
  let lastTask: Promise<unknown> = Promise.resolve();

  return createStore<WriteQueueState>((set, get) => {
    function runAfterLastTask<T>(task: () => Promise<T>): Promise<T> {
      const result = lastTask.then(task);
      lastTask = result;
      return result;
    }

    return {
      hasFailed: false,
      enqueueWrite: (key, value) => {
        queuedValues.set(key, value);
        void get().flushWrites();
      },
      flushWrites: () =>
        runAfterLastTask(async () => {
          let hasFailed = false;
          for (const [key, value] of [...queuedValues]) {
            if (!(await applyWrite(storage, [key, value]))) hasFailed = true;
            else if (queuedValues.get(key) === value) queuedValues.delete(key);
          }
          set({ hasFailed });
        }),
      writeTransaction: (writes) =>
        runAfterLastTask(async () => {
          const isWritten = await applyTransaction(storage, writes).catch(() => false);
          if (isWritten) for (const [key] of writes) queuedValues.delete(key);
          return isWritten;
        }),
    };
  });
}
