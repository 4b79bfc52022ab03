import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Drawing } from '../../api/drawing/drawing';
import { fitDrawing } from '../../api/drawing/fitDrawing';
import { findNearestEdge } from '../../api/drawing/sectionEdges';
import { getSegmentsPath } from '../../api/drawing/svgPath';
import { getDrawingPoint } from '../../api/drawing/viewport';
import type { Segment } from '../../api/geometry/segment';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePendingEntry } from '../../hooks/usePendingEntry';
import { FillingSvg } from '../common/FillingSvg';
import { DrawingAnnotations } from './DrawingAnnotations';
import { DrawingLayers } from './DrawingLayers';
import { SELECTED_EDGE_STYLE, useDrawingFontSize } from './drawingStyles';
import { ShapePath } from './ShapePath';

interface DrawingViewProps<Edge extends Segment> {
  /** Keep its identity between renders, or it is laid out again. */
  drawing: Drawing;
  /** It grows into any free height of its parent. */
  height: number;
  highlightedEdge?: Segment | null;
  /** The edges that a tap chooses from. */
  edges?: readonly Edge[];
  onPressEdge?: (edge: Edge) => void;
}

/** Any drawing, fitted to the width of its parent. */
export function DrawingView<Edge extends Segment>({
  drawing,
  height,
  highlightedEdge,
  edges = [],
  onPressEdge,
}: DrawingViewProps<Edge>): ReactElement {
  const fontSize = useDrawingFontSize();
  const pendingEntry = usePendingEntry();
  const { size, onLayout } = useLayoutSize({ width: useWindowDimensions().width, height });
  const { layout, viewport } = useMemo(
    () => fitDrawing(drawing, size, fontSize),
    [drawing, size, fontSize],
  );
  const tapGesture = Gesture.Tap()
    .withTestId('drawing-tap')
    .enabled(onPressEdge !== undefined)
    .runOnJS(true)
    .onEnd((screenPoint, isSuccess) => {
      const edge = findNearestEdge(edges, getDrawingPoint(viewport, screenPoint));
      if (isSuccess && edge && pendingEntry.commit()) onPressEdge?.(edge);
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        role="img"
        accessible
        aria-label={drawing.summary}
        collapsable={false}
        onLayout={onLayout}
        style={{ height, flexGrow: 1 }}
      >
        <FillingSvg>
          <DrawingLayers layers={layout.layers} viewport={viewport} />
          {highlightedEdge && (
            <ShapePath
              path={getSegmentsPath([highlightedEdge])}
              style={SELECTED_EDGE_STYLE}
              viewport={viewport}
            />
          )}
          <DrawingAnnotations layout={layout} viewport={viewport} />
        </FillingSvg>
      </View>
    </GestureDetector>
  );
}
