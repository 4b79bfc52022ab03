import { getRegionEdges } from '../geometry/outline';
import { MIN_STAIR_WIDTH_MM, MIN_TREAD_MM } from '../irc/stairLimits';
import { proposeBoardGapMm } from '../model/decking/lastRow';
import { repositionStair } from '../model/stairs/positionStair';
import type { ProjectEdit } from '../project/applyEdit';
import { DEFAULT_GUARD } from '../project/defaultSection';
import { updateDecking } from '../project/edits/deckingEdits';
import { updateGuard } from '../project/edits/guardEdits';
import { removeStair, updateStair } from '../project/edits/stairEdits';
import type { Stair } from '../project/projectSchema';
import { MM_PER_INCH } from '../units/conversion';
import type { Remedy, RemedyContext } from './remedy';

const MAX_ALTERNATIVE_EDGE_COUNT = 4;
/** Enough to clear a guard post on each side. */
const STAIR_WIDENING_MM = 12 * MM_PER_INCH;

export const thickenBoards: Remedy = ({ section }) => [
  updateDecking(section.id, { boardThickness: '2x' }),
];

export const straightenBoards: Remedy = ({ section }) =>
  section.decking.boardAngleDeg === 45 ? [updateDecking(section.id, { boardAngleDeg: 0 })] : [];

export const changeBoardGap: Remedy = ({ project, model, section }) => {
  const gapMm = proposeBoardGapMm(section, model.frames[project.sections.indexOf(section)]);
  return gapMm === null ? [] : [updateDecking(section.id, { gapMm })];
};

/** An automatic edge has a guard only where one is required, so no other edge gains one. */
export const restoreGuards: Remedy = ({ section }) => {
  const keptModes = Object.entries(section.guard.modeByEdgeId).filter(([, mode]) => mode !== 'off');
  return [updateGuard(section.id, { modeByEdgeId: Object.fromEntries(keptModes) })];
};

export const resetBalusterGap: Remedy = ({ section }) => [
  updateGuard(section.id, { maxBalusterGapMm: DEFAULT_GUARD.maxBalusterGapMm }),
];

function createStairRemedy(
  listEdits: (stair: Stair, context: RemedyContext) => ProjectEdit[],
): Remedy {
  return (context) =>
    context.project.stairs
      .filter(({ id }) => id === context.check.stairId)
      .flatMap((stair) => listEdits(stair, context));
}

export const moveStairAlongEdge = createStairRemedy((stair, { project }) => [
  repositionStair(project, stair),
]);

export const moveStairToOtherEdge = createStairRemedy((stair, { project, section }) =>
  getRegionEdges(section)
    .filter((edge) => !edge.isHouseEdge && edge.id !== stair.edgeId)
    .sort((first, second) => second.lengthMm - first.lengthMm)
    .slice(0, MAX_ALTERNATIVE_EDGE_COUNT)
    .map((edge) => repositionStair(project, stair, { sectionId: section.id, edgeId: edge.id })),
);

export const resetStairWidth = createStairRemedy(({ id }) => [
  updateStair(id, { widthMm: MIN_STAIR_WIDTH_MM }),
]);
export const widenStair = createStairRemedy(({ id, widthMm }) => [
  updateStair(id, { widthMm: widthMm + STAIR_WIDENING_MM }),
]);
export const resetTread = createStairRemedy(({ id }) => [
  updateStair(id, { treadMm: MIN_TREAD_MM }),
]);
export const resetStairRise = createStairRemedy(({ id }) => [
  updateStair(id, { totalRiseMm: null }),
]);
export const deleteStair = createStairRemedy(({ id }) => [removeStair(id)]);
