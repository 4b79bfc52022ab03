import { useLayoutEffect, useMemo, useState } from 'react';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand/vanilla';

import type { Viewport } from '../api/drawing/viewport';
import {
  IDLE_GESTURE,
  reduceGesture,
  type DragTargets,
  type GestureAction,
  type GestureState,
  type TouchEvent,
} from '../api/editor/gestureReducer';

interface GestureValues {
  state: SharedValue<GestureState>;
  viewport: SharedValue<Viewport>;
  targets: SharedValue<DragTargets>;
}

/**
 * One manual gesture feeds every touch to the reducer. Separate Tap and Pinch gestures would not
 * do, because a native Tap accepts two stationary fingers.
 */
function createPlanGesture(
  { state, viewport, targets }: GestureValues,
  onAction: (action: GestureAction) => void,
): ManualGesture {
  function dispatchTouches(event: TouchEvent): void {
    'worklet';
    const step = reduceGesture(state.get(), event, viewport.get(), targets.get());
    state.set(step.state);
    if (step.viewport) viewport.set(step.viewport);
    if (step.action) scheduleOnRN(onAction, step.action);
  }

  return Gesture.Manual()
    .withTestId('plan-gesture')
    .onTouchesDown(({ changedTouches }, manager) => {
      const isFirstTouch = state.get().mode === 'idle';
      dispatchTouches({ type: 'down', changedTouches });
      // Activating at once takes the touch from the scroll view around the canvas.
      if (isFirstTouch) manager.activate();
    })
    .onTouchesMove(({ changedTouches }) => dispatchTouches({ type: 'move', changedTouches }))
    .onTouchesUp(({ changedTouches, numberOfTouches }, manager) => {
      dispatchTouches({ type: 'up', changedTouches });
      if (numberOfTouches === 0) manager.end();
    })
    .onTouchesCancelled(() => dispatchTouches({ type: 'cancel', changedTouches: [] }))
    .onFinalize(() => dispatchTouches({ type: 'cancel', changedTouches: [] }));
}

interface PlanGestures {
  gesture: ManualGesture;
  /** Follows the fingers on the UI thread. React learns of it only on release. */
  liveViewport: SharedValue<Viewport>;
}

export function usePlanGestures(
  viewport: Viewport,
  dragTargets: DragTargets,
  onAction: (action: GestureAction) => void,
): PlanGestures {
  const state = useSharedValue(IDLE_GESTURE);
  const liveViewport = useSharedValue(viewport);
  const targets = useSharedValue(dragTargets);
  // Actions pass through a store, so that a new `onAction` does not rebuild the gesture mid-drag.
  const [actionStore] = useState(() => createStore<GestureAction>(() => ({ type: 'cancel' })));

  useLayoutEffect(() => {
    // The next pan can begin before React has rendered the last one, and must not be pulled back.
    if (state.get().mode !== 'navigating') liveViewport.set(viewport);
  }, [state, liveViewport, viewport]);
  useLayoutEffect(() => targets.set(dragTargets), [targets, dragTargets]);
  useLayoutEffect(() => actionStore.subscribe(onAction), [actionStore, onAction]);

  const gesture = useMemo(
    () =>
      createPlanGesture({ state, viewport: liveViewport, targets }, (action) =>
        actionStore.setState(action, true),
      ),
    [state, liveViewport, targets, actionStore],
  );
  return { gesture, liveViewport };
}
