import { runInNewContext } from 'node:vm';

import { IDLE_GESTURE, reduceGesture } from './gestureReducer';

const HANDLES = [{ x: 100, y: 100 }];

/** Rebuilds a worklet from its compiled code and closure alone, as the UI thread does. */
function unpackWorklet(worklet) {
  const entries = Object.entries(worklet.__closure).map(([name, value]) => [
    name,
    typeof value === 'function' ? unpackWorklet(value) : value,
  ]);
  return runInNewContext(`(${worklet.__initData.code})`).bind({
    __closure: Object.fromEntries(entries),
  });
}

const reduceOnUiThread = unpackWorklet(reduceGesture);

/** Each event is `type id x y`. Returns the actions in order. */
function playEvents(targets, ...events) {
  let state = IDLE_GESTURE;
  let viewport = { x: 0, y: 0, scale: 0.5 };
  return events.flatMap((text) => {
    const [type, ...numbers] = text.split(' ');
    const [id, x, y] = numbers.map(Number);
    const step = reduceOnUiThread(
      state,
      { type, changedTouches: [{ id, x, y }] },
      viewport,
      targets,
    );
    state = step.state;
    viewport = step.viewport ?? viewport;
    return step.action ?? [];
  });
}

function listTypes(actions) {
  return actions.map(({ type }) => type);
}

test('a finger that barely moves is a tap where it landed', () => {
  expect(playEvents(HANDLES, 'down 0 50 50', 'move 0 54 50', 'up 0 54 50')).toEqual([
    { type: 'tap', point: { x: 100, y: 100 } },
  ]);
});

test('a finger within 24 pt of a handle drags it', () => {
  expect(listTypes(playEvents(HANDLES, 'down 0 73 50', 'move 0 90 50', 'up 0 90 50'))).toEqual([
    'drag',
    'drop',
  ]);
});

test('a finger farther from every handle pans', () => {
  expect(playEvents(HANDLES, 'down 0 75 50', 'move 0 95 60', 'up 0 95 60')).toEqual([
    { type: 'navigate', viewport: { x: 20, y: 10, scale: 0.5 } },
  ]);
});

test('a pinch keeps the drawing under a finger that stays still', () => {
  const [{ viewport }] = playEvents(
    [],
    'down 0 0 0',
    'down 1 100 0',
    'move 1 50 0',
    'up 0 0 0',
    'up 1 50 0',
  );
  expect(viewport).toEqual({ x: 0, y: 0, scale: 0.25 });
});

test('a finger that lands again while the other is still down does not draw', () => {
  const actions = playEvents(
    'anywhere',
    'down 0 0 0',
    'down 1 9 9',
    'up 0 0 0',
    'down 0 5 5',
    'up 1 9 9',
    'up 0 5 5',
  );
  expect(listTypes(actions)).toEqual(['drag', 'cancel', 'navigate']);
});

test('a drag that the system interrupts is canceled', () => {
  expect(listTypes(playEvents('anywhere', 'down 0 0 0', 'cancel 0 0 0'))).toEqual([
    'drag',
    'cancel',
  ]);
});

test('the cancel event that follows the end of a gesture does nothing', () => {
  expect(listTypes(playEvents('anywhere', 'down 0 0 0', 'up 0 0 0', 'cancel 0 0 0'))).toEqual([
    'drag',
    'drop',
  ]);
});
