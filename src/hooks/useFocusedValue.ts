import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** `value` while the screen is focused; otherwise the value that it last had when focused. */
export function useFocusedValue<T extends object>(value: T): T {
  const isFocused = useIsFocused();
  const [lastFocusedValue, setLastFocusedValue] = useState(value);
  if (isFocused && lastFocusedValue !== value) setLastFocusedValue(value);
  return isFocused ? value : lastFocusedValue;
}
