import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnnotationTarget } from '../../api/drawing/drawing';
import { findEdge, listSectionEdges } from '../../api/drawing/sectionEdges';
import { getEdgeLengthInput } from '../../api/editor/edgeLength';
import type { Translator } from '../../api/i18n/translator';
import type { ProjectEdit } from '../../api/project/applyEdit';
import { setElevation } from '../../api/project/edits/sectionEdits';
import { getSection } from '../../api/project/getSection';
import { HEIGHT_RANGE_MM } from '../../api/project/limits';
import type { Project } from '../../api/project/projectSchema';
import type { Range } from '../../api/units/range';
import { useProject } from '../../hooks/useProject';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import type { Refusal } from '../common/field';
import { LengthField } from '../common/LengthField';

interface DimensionInput {
  label: string;
  hint?: string;
  valueMm: number;
  rangeMm: Range;
  createEdit: (valueMm: number) => ProjectEdit;
}

function getDimensionInput(
  project: Project,
  target: AnnotationTarget,
  t: Translator,
): DimensionInput {
  if (target.kind === 'height') {
    return {
      label: t('plan.deckHeight'),
      hint: t('shapes.heightHint', { context: project.units }),
      valueMm: getSection(project, target.sectionId).elevationMm,
      rangeMm: HEIGHT_RANGE_MM,
      createEdit: (elevationMm) => setElevation(target.sectionId, elevationMm),
    };
  }
  const edge = findEdge(listSectionEdges(project.sections), target);
  if (!edge)
    throw new RangeError(`edgeId ${target.edgeId} is not an edge of section ${target.sectionId}`);
  const { dimensionKey, ...input } = getEdgeLengthInput(project, edge);
  const hint = dimensionKey
    ? t('plan.changesDimension', { name: t(`shapes.dimensions.${dimensionKey}.label`) })
    : undefined;
  return { ...input, label: t('plan.edgeLength'), hint, valueMm: edge.lengthMm };
}

interface DimensionDialogProps {
  target: AnnotationTarget;
  onClose: () => void;
}

/** Types the value of a tapped dimension. It closes as soon as a new value is accepted. */
export function DimensionDialog({ target, onClose }: DimensionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const { createEdit, ...fieldProps } = getDimensionInput(project, target, t);

  function handleCommit(valueMm: number): Refusal {
    const refusal = editProject(createEdit(valueMm));
    if (refusal === null) onClose();
    return refusal;
  }

  return (
    <Dialog title={t('plan.setDimension')} onDismiss={onClose}>
      <LengthField {...fieldProps} autoFocus units={project.units} onCommit={handleCommit} />
      <Button label={t('plan.apply')} onPress={onClose} />
    </Dialog>
  );
}
