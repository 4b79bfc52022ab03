import { sumBy } from '../../collections';
import { getLongestStockMm } from '../../lumber/stockLengths';
import type { Project } from '../../project/projectSchema';
import type { Decking } from '../../project/sectionSchema';
import { isLessThan } from '../../units/tolerance';
import type { Assembly } from '../assembly';
import type { JoistLayer } from '../blocking/fitBlock';
import { assignFindings, checkLimit, type Finding } from '../checks/finding';
import type { Connection } from '../connection';
import type { UnmarkedMember } from '../member';
import { createMemberList } from '../memberList';
import { MIN_RIP_WIDTH_MM, SCREWS_PER_BEARING } from './boardStock';
import { addBorder } from './border';
import { getBorderStrips } from './borderStrips';
import type { DeckingLayout } from './deckingLayout';
import { checkDeckingSpan } from './deckingSpan';
import { addEndBlocking } from './endBlocking';
import { getField } from './field';
import { getLastRowWidthMm, getRowCount } from './lastRow';
import { addRows } from './rows';

export interface SectionDecking extends Assembly {
  layout: DeckingLayout;
}

interface BearingCounts {
  rowBearingCount: number;
  borderBearingCount: number;
  joistCount: number;
}

/** With clips, the first board on each joist takes a starter. A border is always face-screwed. */
function getFasteners({ fastening }: Decking, counts: BearingCounts): Connection[] {
  const { rowBearingCount, borderBearingCount, joistCount } = counts;
  const fasteners: Connection[] =
    fastening === 'face_screws'
      ? [{ kind: 'deck_screw', count: (rowBearingCount + borderBearingCount) * SCREWS_PER_BEARING }]
      : [
          { kind: 'deck_screw', count: borderBearingCount * SCREWS_PER_BEARING },
          { kind: 'hidden_clip', count: rowBearingCount - joistCount },
          { kind: 'starter_clip', count: joistCount },
        ];
  return fasteners.filter(({ count }) => count > 0);
}

function checkLastRow(widthMm: number, boards: readonly UnmarkedMember[]): Finding {
  const narrowBoards = boards.filter(
    ({ ripWidthMm }) => ripWidthMm !== undefined && isLessThan(ripWidthMm, MIN_RIP_WIDTH_MM),
  );
  return checkLimit(
    'decking_last_row',
    null,
    { actualMm: widthMm, allowableMm: MIN_RIP_WIDTH_MM, bound: 'minimum' },
    { memberIds: narrowBoards.map(({ id }) => id) },
  );
}

/** Builds the boards of one section, notched around its guard posts, and adds their blocking to `layer`. */
export function buildDecking(
  project: Project,
  layer: JoistLayer,
  guardPosts: readonly UnmarkedMember[],
): SectionDecking {
  const { section, frame } = layer;
  const { id: sectionId, decking } = section;
  const list = createMemberList(`${sectionId}-decking`, { sectionId });
  const longestStockMm = getLongestStockMm(project.priceList.stockLengthsFt, decking.boardMaterial);
  const context = { layer, list, guardPosts, longestStockMm };

  const borderStrips = getBorderStrips(section);
  const borderBearingCount = addBorder(context, borderStrips);
  const fields = frame.layout.zones.map((zone) => getField(section, zone, borderStrips));
  for (const field of fields) addEndBlocking(layer, field);
  const rowBearingCount = sumBy(fields, (field) => addRows(context, field));
  const joistCount = sumBy(frame.layout.zones, ({ joistLines }) => joistLines.length);

  const zones = fields.map((field) => ({
    boardDirection: field.axes.xAxis,
    rowCount: getRowCount(field, decking),
  }));
  const lastRowWidthMm = Math.min(...fields.map((field) => getLastRowWidthMm(field, decking)));
  const findings = [
    checkDeckingSpan(layer, list.members),
    checkLastRow(lastRowWidthMm, list.members),
  ];
  return {
    members: list.members,
    connections: getFasteners(decking, { rowBearingCount, borderBearingCount, joistCount }),
    checks: assignFindings(findings, { sectionId }),
    layout: { sectionId, rowCount: sumBy(zones, (zone) => zone.rowCount), lastRowWidthMm, zones },
  };
}
