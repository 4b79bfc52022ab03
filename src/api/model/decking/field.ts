import { subtractRings } from '../../geometry/clipping';
import { CONTACT_TOLERANCE_MM, type Rings } from '../../geometry/halfPlane';
import {
  createLocalAxes,
  getLocalRing,
  getPlanPoint,
  type LocalAxes,
} from '../../geometry/localAxes';
import { addPoints, getDirection, type Point } from '../../geometry/point';
import { getBounds, getRings } from '../../geometry/polygon';
import type { Segment } from '../../geometry/segment';
import type { Section } from '../../project/sectionSchema';
import type { FrameZone } from '../framing/frame';
import type { BorderStrip } from './borderStrips';

/** The part of a frame zone that the rows cover, which is all of it but the border. */
export interface Field {
  zone: FrameZone;
  /** x runs along the boards. The first row starts at y = 0, on the ledger's side. */
  axes: LocalAxes;
  /** In `axes`. */
  rings: Rings;
  /** The extent across the rows. */
  widthMm: number;
}

const PLAN_ORIGIN: Point = { x: 0, y: 0 };

/** The frame has already turned its joists for boards at 90°, so only 45° is not square to them. */
function getBoardDirection({ joistDirection }: FrameZone, section: Section): Point {
  const square = { x: joistDirection.y, y: -joistDirection.x };
  return section.decking.boardAngleDeg === 45
    ? getDirection(PLAN_ORIGIN, addPoints(square, joistDirection))
    : square;
}

export function getField(section: Section, zone: FrameZone, border: readonly BorderStrip[]): Field {
  const planRings = subtractRings(
    getRings(zone),
    border.map(({ cutoutRing }) => cutoutRing),
  );
  const boardAxes = createLocalAxes(PLAN_ORIGIN, getBoardDirection(zone, section));
  if (planRings.length === 0) return { zone, axes: boardAxes, rings: [], widthMm: 0 };
  const { minY, maxY } = getBounds(getLocalRing(boardAxes, planRings.flat()));
  const axes = createLocalAxes(getPlanPoint(boardAxes, 0, minY), boardAxes.xAxis);
  const rings = planRings.map((ring) => getLocalRing(axes, ring));
  return { zone, axes, rings, widthMm: maxY - minY };
}

/** For a segment in a field's axes. */
export function isAlongRows({ start, end }: Segment): boolean {
  return Math.abs(start.y - end.y) < CONTACT_TOLERANCE_MM;
}
