import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { DialogActions, type DialogActionsProps } from './DialogActions';

interface ConfirmDialogProps extends DialogActionsProps {
  title: string;
  message: string;
}

/** Shown while it is mounted. */
export function ConfirmDialog({ title, message, ...actions }: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} onDismiss={actions.onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      <DialogActions {...actions} />
    </Dialog>
  );
}
