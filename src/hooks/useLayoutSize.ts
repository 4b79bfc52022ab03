import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../api/drawing/viewport';

export interface LayoutSize {
  size: Size;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A view's size: `initialSize` until it is measured, and its last size while it is hidden. */
export function useLayoutSize(initialSize: Size): LayoutSize {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const hasChanged = width !== size.width || height !== size.height;
    if (hasChanged && width > 0 && height > 0) setSize({ width, height });
  }

  return { size, onLayout: handleLayout };
}
