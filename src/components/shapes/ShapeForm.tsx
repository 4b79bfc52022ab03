import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProject } from '../../hooks/useProject';
import { Card } from '../common/Card';
import { UnitsControl } from '../common/UnitsControl';
import { ChangeShapeButton } from './ChangeShapeButton';
import { AddSectionButton, RemoveSectionButton } from './SectionButtons';
import { SectionFields } from './SectionFields';

/** The cards that edit the open project's shape. Render it inside a `FormScreen`. */
export function ShapeForm(): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const { sections } = project;
  return (
    <>
      {sections.map(({ id }, index) => (
        <Card
          key={id}
          title={
            sections.length > 1
              ? t('common.level', { number: index + 1 })
              : t('shapes.dimensionsTitle')
          }
        >
          <SectionFields sectionIndex={index} />
          {index > 0 && <RemoveSectionButton sectionIndex={index} />}
        </Card>
      ))}
      {project.shape.type === 'multi_level' && <AddSectionButton />}
      <Card>
        <UnitsControl
          value={project.units}
          onChange={(units) =>
            editProject((draft) => {
              draft.units = units;
            })
          }
        />
        <ChangeShapeButton />
      </Card>
    </>
  );
}
