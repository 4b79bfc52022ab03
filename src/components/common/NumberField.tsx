import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Result } from '../../api/result';
import type { LengthParseError } from '../../api/units/parseLength';
import { fitToRange, type Range } from '../../api/units/range';
import { useFieldDraft } from '../../hooks/useFieldDraft';
import type { FieldLabelProps, Refusal } from './field';
import { IconButton } from './IconButton';
import type { SymbolKey } from './KeyboardBar';
import { TextEntry } from './TextEntry';

export interface NumberFieldProps extends FieldLabelProps {
  autoFocus?: boolean;
  /** Null reads "Automatic". */
  value: number | null;
  format: (value: number) => string;
  parse: (text: string) => Result<number, LengthParseError>;
  range: Range;
  /** An entry at most this far outside `range` is clamped to it. */
  rangeTolerance?: number;
  /** Accepted text, shown when an entry cannot be read. Defaults to the current value. */
  example?: string;
  symbolKeys?: readonly SymbolKey[];
  /** Called only with a valid value that the user edited. */
  onCommit: (value: number) => Refusal;
  /** Lets the user return the field to "Automatic", by emptying it or with a button. */
  onAutomatic?: () => Refusal;
  /** Replaces "Automatic" where a null value means something else. */
  nullLabel?: string;
}

const NO_SYMBOL_KEYS: readonly SymbolKey[] = [];

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function NumberField({
  value,
  format,
  parse,
  range,
  rangeTolerance = 0,
  example = format(value ?? range.min),
  symbolKeys = NO_SYMBOL_KEYS,
  onCommit,
  onAutomatic,
  nullLabel,
  ...labelProps
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const nullText = nullLabel ?? t('fields.automatic');

  function commitText(text: string): Refusal {
    const parsed = parse(text);
    const result = parsed.ok ? fitToRange(parsed.value, range, rangeTolerance) : parsed;
    if (result.ok) return onCommit(result.value);
    if (result.error === 'empty' && onAutomatic) return onAutomatic();
    return t('fields.invalidNumber', {
      cause: t(`fields.errors.${result.error}`, { example: preventLineBreaks(example) }),
      min: preventLineBreaks(format(range.min)),
      max: preventLineBreaks(format(range.max)),
      current: value === null ? nullText : preventLineBreaks(format(value)),
    });
  }

  const { inputProps, isEdited } = useFieldDraft(value === null ? '' : format(value), commitText);
  const preview = isEdited ? parse(inputProps.value) : null;
  return (
    <TextEntry
      {...labelProps}
      {...inputProps}
      preview={preview?.ok ? `= ${format(preview.value)}` : undefined}
      placeholder={onAutomatic && nullText}
      selectTextOnFocus
      symbolKeys={symbolKeys}
      trailing={
        onAutomatic &&
        value !== null && (
          <IconButton
            icon="restore"
            color="primary"
            label={t(nullLabel ? 'fields.clear' : 'fields.useAutomatic', {
              label: labelProps.label,
            })}
            onPress={onAutomatic}
          />
        )
      }
    />
  );
}
