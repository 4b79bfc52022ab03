import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';

export function useSaveStatus(): { hasFailed: boolean; retrySave: () => void } {
  const { writeQueue } = useAppContext();
  const hasFailed = useStore(writeQueue, (state) => state.hasFailed);
  return { hasFailed, retrySave: writeQueue.getState().flushWrites };
}
