import { createDrawing } from '../drawing/drawing';
import { layOutAnnotations } from '../drawing/layout';
import { protectHandles } from './protectHandles';

const FONT_SIZE_MM = 100;
const DRAWING = createDrawing({
  layers: [],
  dimensions: [],
  labels: [{ text: 'Height', anchor: { x: 0, y: 0 } }],
});

test.each([
  [0, 0],
  [2000, 1],
])('a handle %d mm from a label leaves %d label on its anchor', (x, expectedCount) => {
  const { labels } = layOutAnnotations(protectHandles(DRAWING, [{ x, y: 0 }], 100), FONT_SIZE_MM);
  expect(labels.filter(({ text }) => Math.hypot(text.center.x, text.center.y) < 100)).toHaveLength(
    expectedCount,
  );
});
