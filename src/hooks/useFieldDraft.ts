import { useEffect, useId } from 'react';
import { useController, useForm } from 'react-hook-form';

import { usePendingEntry } from './usePendingEntry';
import { useStableCallback } from './useStableCallback';

interface DraftForm {
  /** Null while the field shows the stored value. */
  draft: string | null;
}

interface FieldDraft {
  isEdited: boolean;
  inputProps: {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
    onBlur: () => void;
    onSubmitEditing: () => void;
  };
}

/**
 * Holds what the user types until it is committed: on blur, on any tap, on unmount or on
 * backgrounding. Unedited text is never committed, so rounding for display changes no stored
 * value. If `commitText` returns a message, the draft stays in the field with that error.
 */
export function useFieldDraft(
  storedText: string,
  commitText: (text: string) => string | null | void,
): FieldDraft {
  const fieldId = useId();
  const pendingEntry = usePendingEntry();
  const { control, reset, setError, clearErrors } = useForm<DraftForm>({
    defaultValues: { draft: null },
  });
  const { field, fieldState } = useController({ control, name: 'draft' });

  useEffect(
    () => () => {
      pendingEntry.commit(fieldId);
      // A refused draft is out of date once the stored value changes, as it does on undo.
      reset();
    },
    [storedText, pendingEntry, fieldId, reset],
  );

  const handleChangeText = useStableCallback((text: string) => {
    field.onChange(text);
    clearErrors();
    pendingEntry.register(fieldId, () => {
      const message = text === storedText ? null : commitText(text);
      if (message) setError('draft', { message });
      else reset();
      return !message;
    });
  });
  const commitDraft = useStableCallback(() => pendingEntry.commit(fieldId));

  return {
    isEdited: field.value !== null,
    inputProps: {
      value: field.value ?? storedText,
      error: fieldState.error?.message,
      onChangeText: handleChangeText,
      onBlur: commitDraft,
      onSubmitEditing: commitDraft,
    },
  };
}
