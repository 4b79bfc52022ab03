import { subtractPoints, type Point } from '../geometry/point';
import { getBounds } from '../geometry/polygon';
import type { DeckModel } from '../model/deckModel';
import type { Footing } from '../model/footing';
import type { Section } from '../project/sectionSchema';
import { getFootingMark } from './framingLabels';

export interface ScheduledFooting extends Footing {
  /** Its label on the framing plan. */
  mark: string;
  /** Its center, from the leftmost and the rearmost point of its section's outline. */
  offsetMm: Point;
}

export function listScheduledFootings(model: DeckModel, section: Section): ScheduledFooting[] {
  const { minX, minY } = getBounds(section.outline);
  return model.footings
    .map((footing, index) => ({
      ...footing,
      mark: getFootingMark(index),
      offsetMm: subtractPoints(footing.centerMm, { x: minX, y: minY }),
    }))
    .filter(({ sectionId }) => sectionId === section.id);
}
