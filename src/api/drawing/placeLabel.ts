import { getDirection, movePoint, type Point } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import { DOWN, RIGHT } from './dimensions';
import type { Label } from './drawing';
import { getTextWidthEm, placeText, TEXT_HEIGHT_EM, type PlacedText } from './placedText';

export interface PlacedLabel {
  label: Label;
  /** The leader, if the label has one. */
  strokes: Segment[];
  text: PlacedText;
}

/** How far a label may slide from its anchor, as a share of the room that it has. */
const SLIDE_FRACTIONS = [0, 0.35, -0.35, 0.7, -0.7, 1, -1];
const LEADER_LENGTHS_EM = [0.6, 1.8];
/** The corners and then the sides of a symbol. */
const LEADER_SIDES: readonly Point[] = [
  { x: 1, y: -1 },
  { x: -1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];

function* generateLeaderPlacements(
  label: Label,
  standoffMm: number,
  fontSizeMm: number,
): Generator<PlacedLabel> {
  const { preferredSide } = label;
  const sides = preferredSide
    ? [{ x: Math.round(preferredSide.x), y: Math.round(preferredSide.y) }, ...LEADER_SIDES]
    : LEADER_SIDES;
  for (const lengthEm of LEADER_LENGTHS_EM) {
    for (const side of sides) {
      const direction = getDirection({ x: 0, y: 0 }, side);
      const start = movePoint(label.anchor, direction, standoffMm);
      const end = movePoint(start, direction, lengthEm * fontSizeMm);
      const center = {
        x: end.x + (side.x * getTextWidthEm(label.text) * fontSizeMm) / 2,
        y: end.y + (side.y * TEXT_HEIGHT_EM * fontSizeMm) / 2,
      };
      yield {
        label,
        strokes: [{ start, end }],
        text: placeText(label.text, center, RIGHT, fontSizeMm),
      };
    }
  }
}

function* generateInlinePlacements(label: Label, fontSizeMm: number): Generator<PlacedLabel> {
  const { text, anchor, direction, maxWidthMm } = label;
  const widthMm = getTextWidthEm(text) * fontSizeMm;
  const maxSlideMm = maxWidthMm === undefined ? widthMm / 2 : (maxWidthMm - widthMm) / 2;
  if (maxSlideMm < 0) return;
  for (const fraction of SLIDE_FRACTIONS) {
    // Text that follows no member clears an obstacle soonest by moving up or down.
    const center = movePoint(anchor, direction ?? DOWN, fraction * maxSlideMm);
    yield { label, strokes: [], text: placeText(text, center, direction ?? RIGHT, fontSizeMm) };
  }
}

/** The positions that a label can take, best first. */
export function* generateLabelPlacements(label: Label, fontSizeMm: number): Generator<PlacedLabel> {
  const { direction, standoffMm } = label;
  if (direction || standoffMm === undefined) yield* generateInlinePlacements(label, fontSizeMm);
  if (standoffMm !== undefined) yield* generateLeaderPlacements(label, standoffMm, fontSizeMm);
}
