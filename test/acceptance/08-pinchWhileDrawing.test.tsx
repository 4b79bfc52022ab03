import { screen } from '@testing-library/react-native';

import { createTestProject } from '../support/createTestProject';
import { createTouch, getPlanViewport, sendTouches, tapPlan } from '../support/planTouches';
import { pressControl, renderEditor } from '../support/renderApp';

let first;
let second;
beforeEach(async () => {
  await renderEditor(createTestProject({ shapeType: 'freehand' }), { isPremium: true });
  await pressControl('Draw outline');
  first = createTouch([8, 10], 0);
  second = createTouch([14, 10], 1);
});

async function pinchWithLateSecondFinger() {
  const spreadSecond = createTouch([20, 10], 1);
  await sendTouches('onTouchesDown', [first], 1);
  await sendTouches('onTouchesDown', [second], 2);
  await sendTouches('onTouchesMove', [spreadSecond], 2);
  await sendTouches('onTouchesUp', [first], 1);
  await sendTouches('onTouchesMove', [second], 1);
  await sendTouches('onTouchesUp', [second], 0);
}

test('a pinch whose fingers land and lift one at a time adds no vertex', async () => {
  await pinchWithLateSecondFinger();
  expect(screen.getByLabelText('New outline with 0 corners')).toBeOnTheScreen();
});

test('spreading the fingers to twice their distance doubles the scale', async () => {
  const { scale } = getPlanViewport();
  await pinchWithLateSecondFinger();
  expect(getPlanViewport().scale / scale).toBeCloseTo(2);
});

test('a stationary two-finger tap adds no vertex', async () => {
  await sendTouches('onTouchesDown', [first, second], 2);
  await sendTouches('onTouchesUp', [first, second], 0);
  expect(screen.getByLabelText('New outline with 0 corners')).toBeOnTheScreen();
});

test('one finger adds a vertex again once all fingers have lifted', async () => {
  await pinchWithLateSecondFinger();
  await tapPlan([10, 10]);
  expect(screen.getByLabelText('New outline with 1 corner')).toBeOnTheScreen();
});
