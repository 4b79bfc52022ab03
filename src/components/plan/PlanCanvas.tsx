import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Viewport } from '../../api/drawing/viewport';
import type { DragTargets, GestureAction } from '../../api/editor/gestureReducer';
import type { Point } from '../../api/geometry/point';
import type { DragHandlers } from '../../hooks/useDragPreview';
import { usePendingEntry } from '../../hooks/usePendingEntry';
import { usePlanGestures } from '../../hooks/usePlanGestures';
import type { PlanViewport } from '../../hooks/usePlanViewport';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { RADIUS, SPACING, useColors } from '../common/theme';
import { LiveScene } from './LiveScene';
import { Magnifier, type MagnifierFocus } from './Magnifier';

interface PlanCanvasProps {
  planViewport: PlanViewport;
  summary: string;
  /** SVG content. The magnifier renders it a second time, with its own viewport. */
  renderScene: (viewport: Viewport) => ReactNode;
  /** SVG content above the scene that is not magnified, such as text. */
  children?: ReactNode;
  dragTargets: DragTargets;
  dragHandlers: DragHandlers;
  onTap?: (point: Point) => void;
  magnifierFocus?: MagnifierFocus | null;
  /** The live value of a drag. */
  readout?: string | null;
}

/** The surface that pans, zooms and passes one-finger gestures to a tool. It fills its parent. */
export function PlanCanvas({
  planViewport,
  summary,
  renderScene,
  children,
  dragTargets,
  dragHandlers,
  onTap,
  magnifierFocus,
  readout,
}: PlanCanvasProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pendingEntry = usePendingEntry();
  const { size, onLayout, viewport, isFitted, setViewport } = planViewport;

  function handleAction(action: GestureAction): void {
    switch (action.type) {
      case 'tap':
        Keyboard.dismiss();
        if (pendingEntry.commit()) onTap?.(action.point);
        return;
      case 'drag':
        pendingEntry.commit();
        return dragHandlers.onDrag(action.drag);
      case 'drop':
        return dragHandlers.onDrop();
      case 'cancel':
        return dragHandlers.onCancel();
      case 'navigate':
        return setViewport(action.viewport);
    }
  }

  const { gesture, liveViewport } = usePlanGestures(viewport, dragTargets, handleAction);
  return (
    <View style={[styles.canvas, { backgroundColor: colors.surface }]}>
      <GestureDetector gesture={gesture}>
        <View
          testID="plan-canvas"
          role="img"
          accessible
          aria-label={summary}
          collapsable={false}
          onLayout={onLayout}
          style={styles.canvas}
        >
          <LiveScene size={size} viewport={viewport} liveViewport={liveViewport}>
            {renderScene(viewport)}
            {children}
          </LiveScene>
        </View>
      </GestureDetector>
      {!isFitted && (
        <View
          style={[
            styles.fitButton,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          <IconButton
            icon="fit-to-screen-outline"
            color="textSecondary"
            label={t('plan.zoomToFit')}
            onPress={() => setViewport(null)}
          />
        </View>
      )}
      {readout && (
        <View style={[styles.readout, { backgroundColor: colors.primary }]}>
          <AppText variant="heading" color="onPrimary" aria-live="polite">
            {readout}
          </AppText>
        </View>
      )}
      {magnifierFocus && (
        <Magnifier
          focus={magnifierFocus}
          viewport={viewport}
          canvasSize={size}
          renderScene={renderScene}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  fitButton: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  readout: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    pointerEvents: 'none',
  },
});
