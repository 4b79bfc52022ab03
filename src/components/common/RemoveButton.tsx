import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface RemoveButtonProps {
  label: string;
  /** Says what else is removed. */
  confirmMessage: string;
  onRemove: () => void;
}

/** Calls `onRemove` only after the user confirms. */
export function RemoveButton({ label, confirmMessage, onRemove }: RemoveButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    onRemove();
  }

  return (
    <>
      <Button
        variant="text"
        icon="trash-can-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={label}
          message={confirmMessage}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
