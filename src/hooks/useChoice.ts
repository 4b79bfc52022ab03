import { useController, useForm } from 'react-hook-form';
import { useShallow } from 'zustand/shallow';

import { usePendingEntry } from './usePendingEntry';
import { useStableCallback } from './useStableCallback';

/** Each member keeps its identity until it changes, so that a control can be memoized on them. */
export interface Choice {
  optionLabels: readonly string[];
  /** -1 when no option has the stored value. */
  selectedIndex: number;
  error: string | undefined;
  selectIndex: (index: number) => void;
}

/** Reports a changed selection, and keeps a refusal's message until `storedValue` changes. */
export function useChoice<T>(
  storedValue: T,
  options: readonly { value: T; label: string }[],
  onChange: (value: T) => string | null | void,
): Choice {
  const pendingEntry = usePendingEntry();
  const { control, setError, clearErrors } = useForm({ values: { choice: String(storedValue) } });
  const { fieldState } = useController({ control, name: 'choice' });
  const listLabels = useShallow((items: typeof options) => items.map(({ label }) => label));

  const selectIndex = useStableCallback((index: number) => {
    const { value } = options[index];
    pendingEntry.commit();
    const message = value === storedValue ? null : onChange(value);
    if (message) setError('choice', { message });
    else clearErrors();
  });

  return {
    optionLabels: listLabels(options),
    selectedIndex: options.findIndex(({ value }) => value === storedValue),
    error: fieldState.error?.message,
    selectIndex,
  };
}
