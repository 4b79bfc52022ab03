import { createDrawingSource } from '../../../test/support/createDrawingSource';
import { drawFootingPlan } from './footingPlan';

test.each([
  ['under a drop beam', 36, `10'-0"`],
  ['inside a flush edge beam', 20, `11'-9 1/4"`],
])('footings %s are dimensioned from the wall to their centers', (_, heightIn, expected) => {
  expect(drawFootingPlan(createDrawingSource({ heightIn })).dimensions[0].text).toBe(expected);
});
