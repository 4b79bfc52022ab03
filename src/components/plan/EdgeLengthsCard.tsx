import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listSectionEdges, type SectionEdge } from '../../api/drawing/sectionEdges';
import { setFreehandEdgeLength } from '../../api/editor/edgeLength';
import { ANGLE_TOLERANCE_RAD } from '../../api/geometry/angle';
import { EDGE_LENGTH_RANGE_MM } from '../../api/geometry/outlineLimits';
import { useProject } from '../../hooks/useProject';
import { Card } from '../common/Card';
import { Collapsible } from '../common/Collapsible';
import { FieldRow } from '../common/FieldRow';
import { LengthField } from '../common/LengthField';

/** A longer list is folded, so that the rest of the form stays within reach. */
const MAX_UNFOLDED_EDGE_COUNT = 8;

function getEdgeSide({
  isHouseEdge,
  outwardNormal: { x, y },
}: SectionEdge): 'house' | 'back' | 'front' | 'left' | 'right' | 'angled' {
  if (isHouseEdge) return 'house';
  if (Math.abs(x) < ANGLE_TOLERANCE_RAD) return y < 0 ? 'back' : 'front';
  if (Math.abs(y) < ANGLE_TOLERANCE_RAD) return x < 0 ? 'left' : 'right';
  return 'angled';
}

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
