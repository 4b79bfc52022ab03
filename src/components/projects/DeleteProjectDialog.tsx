import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjectStore } from '../../hooks/useProjectStore';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteProjectDialogProps {
  projectId: string;
  name: string;
  onClose: () => void;
}

export function DeleteProjectDialog({
  projectId,
  name,
  onClose,
}: DeleteProjectDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteProject = useProjectStore((state) => state.deleteProject);
  return (
    <ConfirmDialog
      title={t('projects.deleteTitle', { name })}
      message={t('projects.deleteMessage')}
      confirmLabel={t('projects.delete')}
      isDestructive
      onConfirm={() => {
        deleteProject(projectId);
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
