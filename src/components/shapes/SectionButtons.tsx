import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addSection, removeSection } from '../../api/project/edits/sectionEdits';
import { MAX_SECTION_COUNT } from '../../api/project/limits';
import { useEditAction } from '../../hooks/useEditAction';
import { useProject } from '../../hooks/useProject';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { RemoveButton } from '../common/RemoveButton';

export function AddSectionButton(): ReactElement {
  const { t } = useTranslation();
  const { project } = useProject();
  const { refusal, runEdit } = useEditAction();
  if (project.sections.length >= MAX_SECTION_COUNT)
    return <Banner tone="info" message={t('shapes.levelLimit', { max: MAX_SECTION_COUNT })} />;
  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={t('shapes.addLevel')}
        onPress={() => runEdit(addSection(project))}
      />
      {refusal !== null && <Banner tone="fail" message={refusal} />}
    </>
  );
}

export function RemoveSectionButton({ sectionIndex }: { sectionIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { project } = useProject();
  const { refusal, runEdit } = useEditAction();
  return (
    <>
      <RemoveButton
        label={t('shapes.removeLevel', { number: sectionIndex + 1 })}
        confirmMessage={t('shapes.removeLevelMessage')}
        onRemove={() => runEdit(removeSection(project.sections[sectionIndex].id))}
      />
      {refusal !== null && <Banner tone="fail" message={refusal} />}
    </>
  );
}
