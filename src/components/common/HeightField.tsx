import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setElevation } from '../../api/project/edits/sectionEdits';
import { HEIGHT_RANGE_MM } from '../../api/project/limits';
import type { Section } from '../../api/project/sectionSchema';
import { useProject } from '../../hooks/useProject';
import { LengthField } from './LengthField';

export function HeightField({ section }: { section: Section }): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  return (
    <LengthField
      label={t('shapes.height')}
      hint={t('shapes.heightHint', { context: project.units })}
      valueMm={section.elevationMm}
      rangeMm={HEIGHT_RANGE_MM}
      units={project.units}
      onCommit={(elevationMm) => editProject(setElevation(section.id, elevationMm))}
    />
  );
}
