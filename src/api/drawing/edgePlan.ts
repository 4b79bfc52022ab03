import { findMaxBy } from '../collections';
import { ANGLE_TOLERANCE_RAD } from '../geometry/angle';
import { movePoint } from '../geometry/point';
import { getMidpoint } from '../geometry/segment';
import { getSection } from '../project/getSection';
import type { Project } from '../project/projectSchema';
import { isAtLeast, isGreaterThan } from '../units/tolerance';
import { MIN_STAIR_WIDTH_MM } from '../irc/stairLimits';
import { drawDeckPlan } from './deckPlan';
import type { Drawing, DrawingSource } from './drawing';
import { isEdgeAdjoined, listSectionEdges, type SectionEdge } from './sectionEdges';

/** How far inside its edge a number sits, as a share of the plan's longer side. */
const NUMBER_INSET_SHARE = 0.06;

export function getEdgeSide({
  isHouseEdge,
  outwardNormal: { x, y },
}: SectionEdge): 'house' | 'back' | 'front' | 'left' | 'right' | 'angled' {
  if (isHouseEdge) return 'house';
  if (Math.abs(x) < ANGLE_TOLERANCE_RAD) return y < 0 ? 'back' : 'front';
  if (Math.abs(y) < ANGLE_TOLERANCE_RAD) return x < 0 ? 'left' : 'right';
  return 'angled';
}

/** Where two levels meet, the steps and the guard belong to the higher one's edge. */
export function isEdgeBelowSection(edge: SectionEdge, project: Project): boolean {
  const { elevationMm } = getSection(project, edge.sectionId);
  return isEdgeAdjoined(
    edge,
    project.sections.filter((section) => isGreaterThan(section.elevationMm, elevationMm)),
  );
}

/** The edge farthest out in the yard, among those that have no stair and room for one. */
export function proposeStairEdge(project: Project): SectionEdge | undefined {
  const openEdges = listSectionEdges(project.sections).filter(
    (edge) => !edge.isHouseEdge && !isEdgeBelowSection(edge, project),
  );
  const freeEdges = openEdges.filter(
    ({ id, sectionId, lengthMm }) =>
      isAtLeast(lengthMm, MIN_STAIR_WIDTH_MM) &&
      !project.stairs.some((stair) => stair.sectionId === sectionId && stair.edgeId === id),
  );
  return findMaxBy(freeEdges.length > 0 ? freeEdges : openEdges, (edge) => getMidpoint(edge).y);
}

/** The deck plan with each open edge's number in place of the dimensions. */
export function drawEdgePlan(source: DrawingSource): Drawing {
  const { project } = source;
  const plan = drawDeckPlan(source);
  const { minX, minY, maxX, maxY } = plan.bounds;
  const insetMm = NUMBER_INSET_SHARE * Math.max(maxX - minX, maxY - minY);
  return {
    ...plan,
    dimensions: [],
    labels: listSectionEdges(project.sections).flatMap((edge, index) =>
      edge.isHouseEdge
        ? []
        : [
            {
              text: String(index + 1),
              anchor: movePoint(getMidpoint(edge), edge.inwardNormal, insetMm),
            },
          ],
    ),
  };
}
