// Sends touches to the plan's own gesture handler, as the native side does, in screen tests.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type {
  GestureStateManager,
  GestureTouchEvent,
  ManualGesture,
} from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Viewport } from '../../src/api/drawing/viewport';
import type { Touch } from '../../src/api/editor/gestureReducer';
import { REFERENCE_SCALE } from '../../src/api/editor/zoomViewport';
import { MM_PER_FOOT } from '../../src/api/units/conversion';
import { performAction } from './renderApp';

type TouchCallbackName = 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp';

const STATE_MANAGER: GestureStateManager = {
  handlerTag: 0,
  begin: jest.fn(),
  activate: jest.fn(),
  end: jest.fn(),
  fail: jest.fn(),
};

/** The viewport that the plan was last rendered for. */
export function getPlanViewport(): Viewport {
  const { style } = screen.getByTestId('plan-scene', { hidden: true }).props;
  const { scale, translateX, translateY } = Object.assign(
    {},
    ...StyleSheet.flatten(style).transform,
  );
  return { x: -translateX, y: -translateY, scale: REFERENCE_SCALE / scale };
}

/** A finger on a point of the plan. */
export function createTouch([xFt, yFt]: number[], id = 0): Touch {
  const { x, y, scale } = getPlanViewport();
  return { id, x: x + xFt * MM_PER_FOOT * scale, y: y + yFt * MM_PER_FOOT * scale };
}

/** `numberOfTouches` counts the fingers that are down after the event. */
export async function sendTouches(
  callbackName: TouchCallbackName,
  changedTouches: Touch[],
  numberOfTouches: number,
): Promise<void> {
  const { handlers } = getByGestureTestId('plan-gesture') as ManualGesture;
  const event = { changedTouches, numberOfTouches } as GestureTouchEvent;
  await performAction(() => handlers[callbackName]?.(event, STATE_MANAGER));
}

export async function tapPlan(...pointsFt: number[][]): Promise<void> {
  for (const pointFt of pointsFt) {
    const touch = createTouch(pointFt);
    await sendTouches('onTouchesDown', [touch], 1);
    await sendTouches('onTouchesUp', [touch], 0);
  }
}

/** Presses the first point and moves through the others, leaving the finger down. */
export async function startDrag(...pointsFt: number[][]): Promise<void> {
  for (const [index, pointFt] of pointsFt.entries())
    await sendTouches(index === 0 ? 'onTouchesDown' : 'onTouchesMove', [createTouch(pointFt)], 1);
}

export async function dragOnPlan(...pointsFt: number[][]): Promise<void> {
  await startDrag(...pointsFt);
  await sendTouches('onTouchesUp', [createTouch(pointsFt[pointsFt.length - 1])], 0);
}
