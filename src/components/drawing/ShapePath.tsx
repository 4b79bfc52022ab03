import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Viewport } from '../../api/drawing/viewport';
import { useColors } from '../common/theme';
import type { ShapeStyle } from './drawingStyles';

interface ShapePathProps {
  /** Path data in model millimeters. */
  path: string;
  style: ShapeStyle;
  viewport: Viewport;
}

export function ShapePath({ path, style, viewport }: ShapePathProps): ReactElement | null {
  const colors = useColors();
  const { fill, stroke, strokeWidth = 1, dashes, opacity } = style;
  const { x, y, scale } = viewport;
  if (path === '') return null;
  return (
    <Path
      d={path}
      transform={`matrix(${scale} 0 0 ${scale} ${x} ${y})`}
      fill={fill ? colors[fill] : 'none'}
      fillOpacity={opacity}
      stroke={stroke ? colors[stroke] : 'none'}
      strokeOpacity={opacity}
      strokeWidth={strokeWidth / scale}
      strokeDasharray={dashes?.map((length) => length / scale)}
      strokeLinejoin="round"
    />
  );
}
