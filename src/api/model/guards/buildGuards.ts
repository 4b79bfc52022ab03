import { getRingEdges } from '../../geometry/outline';
import { getDotProduct, movePoint } from '../../geometry/point';
import { getRings, isPointInRegion } from '../../geometry/polygon';
import { GUARD_SPHERE_MM } from '../../irc/guardLimits';
import { LUMBER_THICKNESS_MM } from '../../lumber/sizes';
import { getLongestStockMm } from '../../lumber/stockLengths';
import type { Project } from '../../project/projectSchema';
import type { Assembly } from '../assembly';
import { fitBlock, type JoistLayer } from '../blocking/fitBlock';
import { addToIndex } from '../blocking/framingIndex';
import { assignFindings } from '../checks/finding';
import type { UnmarkedMember } from '../member';
import { createMemberList, type MemberList } from '../memberList';
import { createPlumbSolid } from '../solids';
import {
  checkBalusterGap,
  checkGapUnderSection,
  checkGuardPosts,
  checkGuardRequired,
} from './guardChecks';
import {
  getCapUndersideMm,
  getGuardHeightMm,
  getGuardStock,
  POST_WIDTH_MM,
} from './guardDimensions';
import { planGuardedEdge, type GuardOpening } from './guardedEdges';
import type { GuardRun } from './guardRun';
import { layOutUprights, type Upright } from './layOutUprights';
import { addLevelBay, getLevelBays } from './levelBay';
import { addLevelCaps } from './levelCaps';

export interface SectionGuards extends Assembly {
  runs: GuardRun[];
  /** The posts, and the balusters that end runs. Each profile is a plan footprint. */
  uprights: UnmarkedMember[];
}

export interface StairOpening extends GuardOpening {
  /** The greater of the drops from the two sides of the flight. */
  sideDropMm: number;
}

/** An edge within 30° of the joists runs along them. */
const ALONG_JOISTS_COSINE = Math.cos(Math.PI / 6);

export function isGuardPost({ type }: Pick<UnmarkedMember, 'type'>): boolean {
  return type === 'guard_post';
}

function addUpright(list: MemberList, layer: JoistLayer, upright: Upright): UnmarkedMember {
  const { section, frame, index } = layer;
  const { type, line, bounds } = upright;
  const isPost = isGuardPost(upright);
  const bottomMm = isPost ? frame.layout.joistTopMm - line.framing.depthMm : section.elevationMm;
  const solid = createPlumbSolid(line.axes, bounds, {
    min: bottomMm,
    max: getCapUndersideMm(section),
  });
  const member = list.addMember(getGuardStock(section, type), solid);
  if (isPost) addToIndex(index, member);
  return member;
}

/** One block behind a post where joists meet the edge; one on each side where they run along it. */
function addPostBlocking(layer: JoistLayer, { center, line }: Upright): void {
  const { xAxis, yAxis } = line.axes;
  const { joistSize } = layer.section.structure;
  const { zones } = layer.frame.layout;
  const { joistDirection } = zones.find((zone) => isPointInRegion(center, zone)) ?? zones[0];
  const offsetMm = (POST_WIDTH_MM + LUMBER_THICKNESS_MM) / 2;
  const isAlongJoists = Math.abs(getDotProduct(joistDirection, xAxis)) > ALONG_JOISTS_COSINE;
  if (isAlongJoists) {
    fitBlock(layer, movePoint(center, xAxis, -offsetMm), yAxis, joistSize);
    fitBlock(layer, movePoint(center, xAxis, offsetMm), yAxis, joistSize);
  } else {
    fitBlock(layer, movePoint(center, yAxis, offsetMm), xAxis, joistSize);
  }
}

/** Builds the level guards of one section, and adds their posts and blocking to `layer`. */
export function buildGuards(
  project: Project,
  layer: JoistLayer,
  openings: readonly StairOpening[],
): SectionGuards {
  const { section } = layer;
  const sectionId = section.id;
  const otherSections = project.sections.filter(({ id }) => id !== sectionId);
  const rings = getRings(section).map((ring) =>
    getRingEdges(ring).map((edge) => planGuardedEdge(section, edge, otherSections, openings)),
  );
  const runLayouts = rings.flatMap((ring) => layOutUprights(layer, ring));

  const list = createMemberList(`${sectionId}-guard`, { sectionId });
  const uprights = [...new Set(runLayouts.flatMap((run) => run.uprights))];
  const uprightMembers = uprights.map((upright) => addUpright(list, layer, upright));
  for (const post of uprights.filter(isGuardPost)) addPostBlocking(layer, post);

  const baysByRun = runLayouts.map((run) => getLevelBays(run.uprights));
  const runs = runLayouts.map((run, runIndex): GuardRun => ({
    sectionId,
    edgeId: run.edge.id,
    start: movePoint(run.edge.start, run.edge.direction, run.span.min),
    end: movePoint(run.edge.start, run.edge.direction, run.span.max),
    heightMm: getGuardHeightMm(section),
    postCenters: run.uprights.filter(isGuardPost).map(({ center }) => center),
    bays: baysByRun[runIndex].flatMap((bay) => addLevelBay(list, section, bay) ?? []),
  }));
  const { stockLengthsFt } = project.priceList;
  addLevelCaps(
    list,
    section,
    baysByRun,
    getLongestStockMm(stockLengthsFt, section.structure.species),
  );

  const findings = [
    ...checkGuardRequired(
      rings.flat(),
      openings.map(({ sideDropMm }) => sideDropMm),
    ),
    ...checkGapUnderSection(rings.flat(), section.elevationMm),
    ...checkBalusterGap(
      runs.flatMap(({ bays }) => bays),
      GUARD_SPHERE_MM,
      list.members,
    ),
    ...checkGuardPosts(runLayouts, uprightMembers.filter(isGuardPost)),
  ];
  return {
    members: list.members,
    connections: [],
    checks: assignFindings(findings, { sectionId }),
    runs,
    uprights: uprightMembers,
  };
}
