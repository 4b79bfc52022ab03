/** What a field's handler returns: a translated refusal to show beside the field, or nothing. */
export type Refusal = string | null | void;

export interface FieldOption<T> {
  value: T;
  label: string;
}

export interface FieldLabelProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
}

export interface ChoiceFieldProps<T> extends FieldLabelProps {
  value: T;
  options: readonly FieldOption<T>[];
  onChange: (value: T) => Refusal;
}

export function createOptions<T>(
  values: readonly T[],
  getLabel: (value: T) => string = String,
): FieldOption<T>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}
