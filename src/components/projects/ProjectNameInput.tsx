import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { MAX_NAME_LENGTH } from '../../api/project/limits';
import { FormTextEntry } from '../common/FormTextEntry';
import { findTextError } from '../common/TextField';

interface ProjectNameInputProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  control: Control<{ name: string }>;
}

export function ProjectNameInput({ control, ...inputProps }: ProjectNameInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextEntry
      {...inputProps}
      control={control}
      name="name"
      label={t('projects.name')}
      findError={(name) => findTextError(name, { maxLength: MAX_NAME_LENGTH, isRequired: true }, t)}
      selectTextOnFocus
    />
  );
}
