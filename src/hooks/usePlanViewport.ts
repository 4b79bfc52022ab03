import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getDrawingPoint, type Size, type Viewport } from '../api/drawing/viewport';
import { getBounds, type Bounds } from '../api/geometry/polygon';
import { useLayoutSize, type LayoutSize } from './useLayoutSize';

/** Drawn past each side of the canvas, for a pan to reveal before the next render. */
export const OVERSCAN = 100;

export interface PlanViewport extends LayoutSize {
  viewport: Viewport;
  /** The part of the drawing that the canvas and its overscan show. */
  renderedBounds: Bounds;
  /** True until the user pans or zooms. A fitted viewport follows the drawing as it changes. */
  isFitted: boolean;
  /** Null zooms to fit. */
  setViewport: (viewport: Viewport | null) => void;
}

/** Until it is measured, the canvas is taken to span the window and, without `height`, to be square. */
export function usePlanViewport(
  getFittedViewport: (size: Size) => Viewport,
  height?: number,
): PlanViewport {
  const { width } = useWindowDimensions();
  const { size, onLayout } = useLayoutSize({ width, height: height ?? width });
  const [userViewport, setViewport] = useState<Viewport | null>(null);
  const viewport = useMemo(
    () => userViewport ?? getFittedViewport(size),
    [userViewport, getFittedViewport, size],
  );
  const renderedBounds = useMemo(
    () =>
      getBounds([
        getDrawingPoint(viewport, { x: -OVERSCAN, y: -OVERSCAN }),
        getDrawingPoint(viewport, { x: size.width + OVERSCAN, y: size.height + OVERSCAN }),
      ]),
    [viewport, size],
  );
  return { size, onLayout, viewport, renderedBounds, isFitted: userViewport === null, setViewport };
}
