import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Size, Viewport } from '../api/drawing/viewport';
import { useLayoutSize, type LayoutSize } from './useLayoutSize';

export interface PlanViewport extends LayoutSize {
  viewport: Viewport;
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
  return { size, onLayout, viewport, isFitted: userViewport === null, setViewport };
}
