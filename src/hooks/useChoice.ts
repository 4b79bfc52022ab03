import { useController, useForm } from 'react-hook-form';

import { usePendingEntry } from './usePendingEntry';

interface Choice<T> {
  error: string | undefined;
  selectValue: (value: T) => void;
}

/** Reports a changed selection, and keeps a refusal's message until `storedValue` changes. */
export function useChoice<T>(
  storedValue: T,
  onChange: (value: T) => string | null | void,
): Choice<T> {
  const pendingEntry = usePendingEntry();
  const { control, setError, clearErrors } = useForm({ values: { choice: String(storedValue) } });
  const { fieldState } = useController({ control, name: 'choice' });

  function selectValue(value: T): void {
    pendingEntry.commit();
    const message = value === storedValue ? null : onChange(value);
    if (message) setError('choice', { message });
    else clearErrors();
  }

  return { error: fieldState.error?.message, selectValue };
}
