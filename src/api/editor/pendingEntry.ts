/** Tracks the one field whose typed text is not yet committed. */
export interface PendingEntry {
  /** Registers how to commit the field's latest text, after committing any other field's. */
  register: (fieldId: string, commitText: () => boolean) => void;
  /**
   * Commits the pending text once; with `fieldId`, only if it belongs to that field. Returns false
   * if the text was refused.
   */
  commit: (fieldId?: string) => boolean;
}

export function createPendingEntry(): PendingEntry {
  let pending: { fieldId: string; commitText: () => boolean } | null = null;

  function commitEntry(fieldId = pending?.fieldId): boolean {
    if (!pending || pending.fieldId !== fieldId) return true;
    const { commitText } = pending;
    pending = null;
    return commitText();
  }

  return {
    register: (fieldId, commitText) => {
      if (pending?.fieldId !== fieldId) commitEntry();
      pending = { fieldId, commitText };
    },
    commit: commitEntry,
  };
}
