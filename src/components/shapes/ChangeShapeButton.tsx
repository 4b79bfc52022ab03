import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Design } from '../../api/project/design';
import { replaceDesign } from '../../api/project/edits/shapeEdits';
import { useProject } from '../../hooks/useProject';
import { ActionRow } from '../common/ActionRow';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Sheet } from '../common/Sheet';
import { DesignPicker } from './DesignPicker';

export function ChangeShapeButton(): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickedDesign, setPickedDesign] = useState<Design | null>(null);
  return (
    <>
      <ActionRow
        icon="shape-outline"
        label={t('shapes.changeShape')}
        hint={t(`shapes.types.${project.shape.type}`)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet title={t('shapes.changeShape')} onClose={() => setIsPickerOpen(false)}>
          <DesignPicker
            units={project.units}
            onSelect={(design) => {
              setIsPickerOpen(false);
              setPickedDesign(design);
            }}
          />
        </Sheet>
      )}
      {pickedDesign && (
        <ConfirmDialog
          title={t('shapes.changeShapeTitle')}
          message={t('shapes.changeShapeMessage')}
          confirmLabel={t('common.replace')}
          isDestructive
          onConfirm={() => {
            editProject(replaceDesign(pickedDesign));
            setPickedDesign(null);
          }}
          onCancel={() => setPickedDesign(null)}
        />
      )}
    </>
  );
}
