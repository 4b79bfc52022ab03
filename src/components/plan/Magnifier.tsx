import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import {
  createViewport,
  getScreenPoint,
  type Size,
  type Viewport,
} from '../../api/drawing/viewport';
import type { Snap } from '../../api/editor/snapping';
import type { Point } from '../../api/geometry/point';
import { clampToRange } from '../../api/units/range';
import { useColors } from '../common/theme';

const RADIUS = 48;
const ZOOM_FACTOR = 2.5;
/** From the finger to the magnifier's center. */
const FINGER_OFFSET = 96;
const CROSSHAIR_PATH = `M0 ${RADIUS}H${2 * RADIUS}M${RADIUS} 0V${2 * RADIUS}`;

/** In model millimeters. */
export interface MagnifierFocus {
  fingerPoint: Point;
  /** The crosshair marks its point. */
  snap: Snap;
}

interface MagnifierProps {
  focus: MagnifierFocus;
  viewport: Viewport;
  canvasSize: Size;
  renderScene: (viewport: Viewport) => ReactNode;
}

/** Above the finger, or beside it near the top of the canvas. */
function getCenter(finger: Point, { width }: Size): Point {
  if (finger.y >= FINGER_OFFSET + RADIUS)
    return {
      x: clampToRange(finger.x, { min: RADIUS, max: width - RADIUS }),
      y: finger.y - FINGER_OFFSET,
    };
  return {
    x: finger.x + (finger.x < width / 2 ? FINGER_OFFSET : -FINGER_OFFSET),
    y: FINGER_OFFSET,
  };
}

export function Magnifier({
  focus,
  viewport,
  canvasSize,
  renderScene,
}: MagnifierProps): ReactElement {
  const { surface, primary, textSecondary } = useColors();
  const { x, y } = getCenter(getScreenPoint(viewport, focus.fingerPoint), canvasSize);
  const lensCenter = { x: RADIUS, y: RADIUS };
  return (
    <View
      testID="plan-magnifier"
      aria-hidden
      style={[
        styles.lens,
        { left: x - RADIUS, top: y - RADIUS, backgroundColor: surface, borderColor: primary },
      ]}
    >
      <Svg width={2 * RADIUS} height={2 * RADIUS}>
        {renderScene(createViewport(focus.snap.point, lensCenter, viewport.scale * ZOOM_FACTOR))}
        <Path d={CROSSHAIR_PATH} stroke={textSecondary} strokeWidth={0.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 2 * RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
