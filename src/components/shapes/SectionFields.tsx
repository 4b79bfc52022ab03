import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getShapeChoices, type ShapeChoice } from '../../api/project/edits/shapeChoices';
import { setShapeDimension } from '../../api/project/edits/shapeEdits';
import { getShapeDimensions } from '../../api/project/shapes/shapeDimensions';
import { useProject } from '../../hooks/useProject';
import { FieldRow } from '../common/FieldRow';
import { HeightField } from '../common/HeightField';
import { LengthField } from '../common/LengthField';
import { SegmentedControl } from '../common/SegmentedControl';

function ShapeChoiceControl({ choice }: { choice: ShapeChoice }): ReactElement {
  const { t } = useTranslation();
  const { editProject } = useProject();
  return (
    <SegmentedControl
      label={t(`shapes.choices.${choice.key}`)}
      hint={choice.key === 'variant' ? t('shapes.variantHint') : undefined}
      value={choice.options.findIndex(({ value }) => value === choice.value)}
      options={choice.options.map(({ value }, index) => ({
        value: index,
        label: typeof value === 'number' ? String(value) : t(`shapes.options.${value}`),
      }))}
      onChange={(index) => editProject(choice.options[index].edit)}
    />
  );
}

/** The shape's dimensions and choices that belong to one level, and that level's height. */
export function SectionFields({ sectionIndex }: { sectionIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const { shape, units } = project;
  const section = project.sections[sectionIndex];
  const dimensions = getShapeDimensions(shape).filter((item) => item.sectionIndex === sectionIndex);
  const choices = getShapeChoices(shape).filter((item) => item.sectionIndex === sectionIndex);
  return (
    <>
      {dimensions.length > 0 && (
        <FieldRow>
          {dimensions.map((dimension) => (
            <LengthField
              key={dimension.key}
              label={t(`shapes.dimensions.${dimension.key}.label`)}
              hint={t(`shapes.dimensions.${dimension.key}.hint`)}
              valueMm={dimension.valueMm}
              rangeMm={dimension.rangeMm}
              units={units}
              onCommit={(valueMm) => editProject(setShapeDimension(dimension, valueMm))}
            />
          ))}
        </FieldRow>
      )}
      <HeightField section={section} />
      {choices.map((choice) => (
        <ShapeChoiceControl key={choice.key} choice={choice} />
      ))}
    </>
  );
}
