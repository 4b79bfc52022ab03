import type { Drawing } from './drawing';
import { layOutDrawing, type DrawingLayout } from './layout';
import { centerBounds, getFitScale, type Size, type Viewport } from './viewport';

export interface FittedDrawing {
  viewport: Viewport;
  layout: DrawingLayout;
}

const PADDING_EM = 0.6;
/** The padding and one row of dimensions, which is all that most drawings need. */
const FIRST_MARGIN_EM = 3.2;
/** Annotations keep their size as the drawing shrinks, so each attempt shrinks a little extra. */
const SHRINK_FACTOR = 0.98;
const MAX_ATTEMPT_COUNT = 6;

/** Never less than half of the size, so that a tiny box still has a positive scale. */
function insetSize({ width, height }: Size, margin: number): Size {
  return {
    width: Math.max(width / 2, width - 2 * margin),
    height: Math.max(height / 2, height - 2 * margin),
  };
}

/** Centers the drawing and its annotations in `size`. `fontSize` is in the same unit as `size`. */
export function fitDrawing(drawing: Drawing, size: Size, fontSize: number): FittedDrawing {
  const paddedSize = insetSize(size, PADDING_EM * fontSize);
  let scale = getFitScale(drawing.bounds, insetSize(size, FIRST_MARGIN_EM * fontSize));
  let layout = layOutDrawing(drawing, fontSize / scale);
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const fitScale = getFitScale(layout.bounds, paddedSize);
    if (fitScale >= scale) break;
    scale = fitScale * SHRINK_FACTOR;
    layout = layOutDrawing(drawing, fontSize / scale);
  }
  return { viewport: centerBounds(layout.bounds, size, scale), layout };
}
