/** Tracks the one field whose typed text is not yet committed. */
export interface PendingEntry {
  /** Registers how to commit the field's latest text, after committing any other field's. */
  register: (fieldId: string, commitText: () => void) => void;
  /** Commits the pending text once. With `fieldId`, only if it belongs to that field. */
  commit: (fieldId?: string) => void;
}

export function createPendingEntry(): PendingEntry {
  let pending: { fieldId: string; commitText: () => void } | null = null;

  function commitEntry(fieldId = pending?.fieldId): void {
    if (!pending || pending.fieldId !== fieldId) return;
    const { commitText } = pending;
    pending = null;
    commitText();
  }

  return {
    register: (fieldId, commitText) => {
      if (pending?.fieldId !== fieldId) commitEntry();
      pending = { fieldId, commitText };
    },
    commit: commitEntry,
  };
}
