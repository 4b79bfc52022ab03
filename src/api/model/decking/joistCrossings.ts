import { CONTACT_TOLERANCE_MM } from '../../geometry/halfPlane';
import { getLocalPoint } from '../../geometry/localAxes';
import { LUMBER_THICKNESS_MM } from '../../lumber/sizes';
import type { Decking } from '../../project/sectionSchema';
import type { Field } from './field';
import { getRowCount } from './lastRow';

/** The two pieces of a lapped joist are nearer than this, and are one bearing. */
const MIN_CROSSING_DISTANCE_MM = 1.5 * LUMBER_THICKNESS_MM;

/** For each row, in order, the x where each joist under it meets the row's near side. */
export function findJoistCrossings(field: Field, decking: Decking): number[][] {
  const pitchMm = decking.boardWidthMm + decking.gapMm;
  const rows = Array.from({ length: getRowCount(field, decking) }, (): number[] => []);
  for (const line of field.zone.joistLines) {
    const start = getLocalPoint(field.axes, line.start);
    const end = getLocalPoint(field.axes, line.end);
    const xPerY = (end.x - start.x) / (end.y - start.y);
    const minY = Math.min(start.y, end.y) + CONTACT_TOLERANCE_MM;
    const maxY = Math.max(start.y, end.y) - CONTACT_TOLERANCE_MM;
    const firstIndex = Math.max(0, Math.ceil((minY - decking.boardWidthMm) / pitchMm));
    const lastIndex = Math.min(rows.length - 1, Math.floor(maxY / pitchMm));
    for (let rowIndex = firstIndex; rowIndex <= lastIndex; rowIndex++) {
      rows[rowIndex].push(start.x + (rowIndex * pitchMm - start.y) * xPerY);
    }
  }
  return rows.map((xs) =>
    xs
      .sort((first, second) => first - second)
      .filter((x, index) => index === 0 || x - xs[index - 1] > MIN_CROSSING_DISTANCE_MM),
  );
}
