import { use } from 'react';

import { createPendingEntry, type PendingEntry } from '../api/editor/pendingEntry';
import { AppContext } from '../context/AppContext';

/** For the buttons of the start-up error screen, which is outside `AppProvider`. */
const UNUSED_PENDING_ENTRY = createPendingEntry();

export function usePendingEntry(): PendingEntry {
  return use(AppContext)?.pendingEntry ?? UNUSED_PENDING_ENTRY;
}
