import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEdgeSide } from '../../api/drawing/edgePlan';
import { listSectionEdges } from '../../api/drawing/sectionEdges';
import { setFreehandEdgeLength } from '../../api/editor/edgeLength';
import { EDGE_LENGTH_RANGE_MM } from '../../api/geometry/outlineLimits';
import { useProject } from '../../hooks/useProject';
import { Card } from '../common/Card';
import { Collapsible } from '../common/Collapsible';
import { FieldRow } from '../common/FieldRow';
import { LengthField } from '../common/LengthField';

/** A longer list is folded, so that the rest of the form stays within reach. */
const MAX_UNFOLDED_EDGE_COUNT = 8;

/** A freehand deck has no shape dimensions, so its form lists the length of each edge. */
export function EdgeLengthsCard(): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const edges = listSectionEdges(project.sections);
  const fields = (
    <FieldRow>
      {edges.map((edge, index) => (
        <LengthField
          key={`${edge.sectionId} ${edge.id}`}
          label={t('plan.edge', { number: index + 1 })}
          hint={t(`plan.edgeSides.${getEdgeSide(edge)}`)}
          valueMm={edge.lengthMm}
          rangeMm={EDGE_LENGTH_RANGE_MM}
          units={project.units}
          onCommit={(lengthMm) => editProject(setFreehandEdgeLength(project, edge, lengthMm))}
        />
      ))}
    </FieldRow>
  );
  if (edges.length <= MAX_UNFOLDED_EDGE_COUNT)
    return <Card title={t('plan.edgeLengths')}>{fields}</Card>;
  return (
    <Card>
      <Collapsible title={t('plan.edgeLengths')}>{fields}</Collapsible>
    </Card>
  );
}
