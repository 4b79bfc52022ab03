import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../common/Dialog';
import { DialogActions } from '../common/DialogActions';
import { ProjectNameInput } from './ProjectNameInput';

interface RenameProjectDialogProps {
  currentName: string;
  onRename: (name: string) => void;
  onCancel: () => void;
}

export function RenameProjectDialog({
  currentName,
  onRename,
  onCancel,
}: RenameProjectDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { name: currentName } });
  const submitName = handleSubmit(({ name }) => onRename(name.trim()));
  return (
    <Dialog title={t('projects.rename')} onDismiss={onCancel}>
      <ProjectNameInput control={control} autoFocus onSubmitEditing={submitName} />
      <DialogActions confirmLabel={t('common.save')} onConfirm={submitName} onCancel={onCancel} />
    </Dialog>
  );
}
