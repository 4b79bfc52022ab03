import { sumBy } from '../collections';
import { getRegionArea } from '../geometry/polygon';
import type { Project } from '../project/projectSchema';
import { mergeAssemblies } from './assembly';
import { buildSurfaces } from './buildSurfaces';
import { checkPostSpacing } from './checks/crowdedPosts';
import { checkSpecialOrders } from './checks/specialOrderCheck';
import type { DeckModel } from './deckModel';
import { buildFrame } from './framing/buildFrame';
import { assignPartMarks } from './partMarks';

/** Derives every piece of the deck and every check from a valid project. */
export function buildDeckModel(project: Project): DeckModel {
  const frames = project.sections.map((section) => buildFrame(section, project));
  const surfaces = buildSurfaces(project, frames);
  const { members, connections, checks } = mergeAssemblies([...frames, surfaces]);
  return {
    members: assignPartMarks(members),
    connections,
    footings: frames.flatMap((frame) => frame.footings),
    ledgerLoadLb: sumBy(frames, (frame) => frame.ledgerLoadLb),
    areaMm2: sumBy(project.sections, getRegionArea),
    frames: frames.map((frame) => frame.layout),
    deckings: surfaces.deckings,
    stairs: surfaces.stairs,
    guardRuns: surfaces.guardRuns,
    checks: [
      ...checks,
      ...checkPostSpacing(frames),
      ...checkSpecialOrders(members, project.priceList.stockLengthsFt),
    ],
  };
}
