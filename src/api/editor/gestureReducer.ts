// Interprets every touch on the plan. It runs on the UI thread, where a worklet is not hoisted and
// can call only other worklets.
import { getDrawingPoint, type Viewport } from '../drawing/viewport';
import type { Point } from '../geometry/point';
import { zoomViewport } from './zoomViewport';

/** Half of a 48 pt touch target. */
export const TOUCH_RADIUS_PT = 24;
const MAX_TAP_DISTANCE_PT = 6;

/** In points on the canvas. */
export interface Touch extends Point {
  id: number;
}

export interface TouchEvent {
  type: 'down' | 'move' | 'up' | 'cancel';
  changedTouches: readonly Touch[];
}

/** What one finger can drag: handles, in model millimeters, or a new point from any position. */
export type DragTargets = readonly Point[] | 'anywhere';

/** In model millimeters. */
export interface Drag {
  /** -1 when the drag began on no handle. */
  handleIndex: number;
  origin: Point;
  point: Point;
}

export type GestureAction =
  | { type: 'tap'; point: Point }
  | { type: 'drag'; drag: Drag }
  | { type: 'drop' }
  | { type: 'cancel' }
  | { type: 'navigate'; viewport: Viewport };

export interface GestureState {
  /** `pressing` can still become a tap, a drag or a pan. */
  mode: 'idle' | 'pressing' | 'dragging' | 'navigating';
  touches: readonly Touch[];
  /** Where the first finger landed. */
  origin: Point;
  handleIndex: number;
}

export interface GestureStep {
  state: GestureState;
  /** Set while panning or zooming, which needs no React render. */
  viewport?: Viewport;
  action?: GestureAction;
}

export const IDLE_GESTURE: GestureState = {
  mode: 'idle',
  touches: [],
  origin: { x: 0, y: 0 },
  handleIndex: -1,
};

function findHandleIndex(handles: readonly Point[], touch: Point, viewport: Viewport): number {
  'worklet';
  const point = getDrawingPoint(viewport, touch);
  const distancesPt = handles.map(
    ({ x, y }) => Math.hypot(x - point.x, y - point.y) * viewport.scale,
  );
  return distancesPt.indexOf(Math.min(TOUCH_RADIUS_PT, ...distancesPt));
}

function continueDrag(state: GestureState, viewport: Viewport): GestureStep {
  'worklet';
  const drag = {
    handleIndex: state.handleIndex,
    origin: getDrawingPoint(viewport, state.origin),
    point: getDrawingPoint(viewport, state.touches[0]),
  };
  return { state: { ...state, mode: 'dragging' }, action: { type: 'drag', drag } };
}

function addTouches(
  state: GestureState,
  added: readonly Touch[],
  viewport: Viewport,
  targets: DragTargets,
): GestureStep {
  'worklet';
  const touches = [...state.touches, ...added];
  // A second finger cancels what the first began. `navigating` lasts until every finger lifts.
  if (touches.length > 1) {
    const action = state.mode === 'dragging' ? ({ type: 'cancel' } as const) : undefined;
    return { state: { ...state, mode: 'navigating', touches }, action };
  }
  const pressed: GestureState = { mode: 'pressing', touches, origin: touches[0], handleIndex: -1 };
  if (targets === 'anywhere') return continueDrag(pressed, viewport);
  return { state: { ...pressed, handleIndex: findHandleIndex(targets, touches[0], viewport) } };
}

function moveTouches(
  state: GestureState,
  moved: readonly Touch[],
  viewport: Viewport,
): GestureStep {
  'worklet';
  const { mode, origin, handleIndex } = state;
  const touches = state.touches.map((touch) => moved.find(({ id }) => id === touch.id) ?? touch);
  const distancePt = Math.hypot(touches[0].x - origin.x, touches[0].y - origin.y);
  if (mode === 'pressing' && distancePt <= MAX_TAP_DISTANCE_PT) return { state };
  if (mode === 'dragging' || (mode === 'pressing' && handleIndex >= 0))
    return continueDrag({ ...state, touches }, viewport);
  return {
    state: { ...state, mode: 'navigating', touches },
    viewport: zoomViewport(viewport, state.touches, touches),
  };
}

function endGesture(
  { mode, origin }: GestureState,
  isCanceled: boolean,
  viewport: Viewport,
): GestureAction {
  'worklet';
  if (mode === 'navigating') return { type: 'navigate', viewport };
  if (isCanceled) return { type: 'cancel' };
  if (mode === 'dragging') return { type: 'drop' };
  return { type: 'tap', point: getDrawingPoint(viewport, origin) };
}

export function reduceGesture(
  state: GestureState,
  { type, changedTouches }: TouchEvent,
  viewport: Viewport,
  targets: DragTargets,
): GestureStep {
  'worklet';
  if (type === 'down') return addTouches(state, changedTouches, viewport, targets);
  if (state.mode === 'idle') return { state };
  if (type === 'move') return moveTouches(state, changedTouches, viewport);
  const touches = state.touches.filter(
    (touch) => !changedTouches.some(({ id }) => id === touch.id),
  );
  if (type === 'up' && touches.length > 0) return { state: { ...state, touches } };
  return { state: IDLE_GESTURE, action: endGesture(state, type === 'cancel', viewport) };
}
