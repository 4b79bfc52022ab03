import type { OutlineVertex } from '../../geometry/outline';
import type { Bounds } from '../../geometry/polygon';
import { isSameLength } from '../../units/tolerance';
import type { AttachedSection, ShapeOfType } from '../shapeSchema';
import { createRing, getRectangleCorners } from './ring';

function getAttachedBounds(previous: Bounds, section: AttachedSection): Bounds {
  const { x, y } = {
    front: { x: previous.minX + section.offsetMm, y: previous.maxY },
    left: { x: previous.minX - section.widthMm, y: previous.minY + section.offsetMm },
    right: { x: previous.maxX, y: previous.minY + section.offsetMm },
  }[section.side];
  return { minX: x, minY: y, maxX: x + section.widthMm, maxY: y + section.depthMm };
}

/** The rectangle of each section, in the project's order. */
export function getMultiLevelBounds(shape: ShapeOfType<'multi_level'>): Bounds[] {
  const rectangles = [{ minX: 0, minY: 0, maxX: shape.widthMm, maxY: shape.depthMm }];
  for (const [index, section] of shape.attachedSections.entries()) {
    rectangles.push(getAttachedBounds(rectangles[index], section));
  }
  return rectangles;
}

export function createMultiLevelOutlines(shape: ShapeOfType<'multi_level'>): OutlineVertex[][] {
  return getMultiLevelBounds(shape).map((bounds) =>
    createRing(getRectangleCorners(bounds), isSameLength(bounds.minY, 0) ? ['back'] : []),
  );
}
