import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import type { Translator } from '../../api/i18n/translator';
import { useFieldDraft } from '../../hooks/useFieldDraft';
import type { Refusal } from './field';
import { TextEntry } from './TextEntry';

interface TextRules {
  /** In code points, as the schemas count. */
  maxLength: number;
  isRequired?: boolean;
}

type InputProps = Pick<
  TextInputProps,
  'placeholder' | 'inputMode' | 'autoCapitalize' | 'autoComplete' | 'multiline'
>;

interface TextFieldProps extends TextRules, InputProps {
  label: string;
  hint?: string;
  value: string;
  /** Receives the trimmed text, and only after the user edited it. */
  onCommit: (value: string) => Refusal;
}

export function findTextError(
  text: string,
  { maxLength, isRequired }: TextRules,
  t: Translator,
): string | undefined {
  const codePointCount = Array.from(text.trim()).length;
  if (isRequired && codePointCount === 0) return t('fields.textRequired');
  return codePointCount > maxLength ? t('fields.textTooLong', { maxLength }) : undefined;
}

export function TextField({
  value,
  maxLength,
  isRequired,
  onCommit,
  ...entryProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { inputProps } = useFieldDraft(
    value,
    (text) => findTextError(text, { maxLength, isRequired }, t) ?? onCommit(text.trim()),
  );
  return <TextEntry {...entryProps} {...inputProps} />;
}
