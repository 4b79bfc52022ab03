import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';

import { TextEntry } from './TextEntry';

interface FormTextEntryProps<Values extends Record<string, string>> extends Omit<
  ComponentProps<typeof TextEntry>,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Returns a translated message for invalid text. */
  findError: (text: string) => string | undefined;
}

/** A field of a form that is submitted as a whole. It holds its own text, as `Overlay` requires. */
export function FormTextEntry<Values extends Record<string, string>>({
  control,
  name,
  findError,
  ...entryProps
}: FormTextEntryProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { validate: findError } });
  return (
    <TextEntry
      {...entryProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
    />
  );
}
