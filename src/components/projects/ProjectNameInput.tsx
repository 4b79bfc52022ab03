import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { MAX_NAME_LENGTH } from '../../api/project/limits';
import { TextEntry } from '../common/TextEntry';
import { findTextError } from '../common/TextField';

interface ProjectNameInputProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  control: Control<{ name: string }>;
}

export function ProjectNameInput({ control, ...inputProps }: ProjectNameInputProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'name',
    rules: {
      validate: (name) => findTextError(name, { maxLength: MAX_NAME_LENGTH, isRequired: true }, t),
    },
  });
  return (
    <TextEntry
      {...inputProps}
      ref={ref}
      label={t('projects.name')}
      value={value}
      error={fieldState.error?.message}
      selectTextOnFocus
      onChangeText={onChange}
    />
  );
}
