import fc from 'fast-check';

import { createDrawingSource } from '../../../test/support/createDrawingSource';
import { parsePoints } from '../../../test/support/feet';
import { outlineArbitrary } from '../../../test/support/outlineArbitrary';
import { getOverlapAreaMm2 } from '../geometry/clipping';
import { PRESET_IDS } from '../project/presets';
import { fitDrawing } from './fitDrawing';
import { layOutDrawing, listTexts } from './layout';
import { DRAWING_VIEWS, drawView } from './views';

const PHONE_CANVAS = { width: 360, height: 320 };
/** 8 pt at 1/4 in = 1 ft. */
const PERMIT_FONT_SIZE_MM = 135;
const ROUNDING_AREA_MM2 = 1;

/** Uses Clipper, which shares no code with the layout's own collision test. */
function listOverlaps(layout) {
  const texts = listTexts(layout).map(({ content, box }) => ({ content, outline: box, holes: [] }));
  return texts.flatMap((text, index) =>
    texts
      .slice(0, index)
      .filter((other) => getOverlapAreaMm2(text, other) > ROUNDING_AREA_MM2)
      .map((other) => [text.content, other.content]),
  );
}

test('no two texts overlap in any view of any outline at any scale', () => {
  fc.assert(
    fc.property(
      outlineArbitrary,
      fc.noBias(fc.integer({ min: 15, max: 900 })),
      (options, fontSizeMm) => {
        const source = createDrawingSource(options);
        for (const view of DRAWING_VIEWS)
          expect(listOverlaps(layOutDrawing(drawView(view, source), fontSizeMm))).toEqual([]);
      },
    ),
    { seed: 7, numRuns: 30 },
  );
});

test('every edge of a 1 ft notch keeps its dimension at 1/4 in scale', () => {
  const source = createDrawingSource({
    outlineFt: parsePoints('0,0 16,0 16,12 9,12 9,11 8,11 8,12 0,12'),
  });
  const layout = layOutDrawing(drawView('deck', source), PERMIT_FONT_SIZE_MM);
  expect(layout.dimensions).toHaveLength(8);
  expect(listOverlaps(layout)).toEqual([]);
});

test('boards are left out at a scale that would blur them', () => {
  const drawing = drawView('deck', createDrawingSource());
  const hasBoards = (fontSizeMm) =>
    layOutDrawing(drawing, fontSizeMm).layers.some(({ role }) => role === 'board');
  expect([200, 2000].map(hasBoards)).toEqual([true, false]);
});

describe.each(PRESET_IDS)('%s', (presetId) => {
  const source = createDrawingSource({ presetId });
  const drawings = DRAWING_VIEWS.map((view) => drawView(view, source));

  test('every view fits a phone with its annotations', () => {
    for (const drawing of drawings) {
      const {
        layout: { bounds },
        viewport,
      } = fitDrawing(drawing, PHONE_CANVAS, 11);
      expect((bounds.maxX - bounds.minX) * viewport.scale).toBeLessThanOrEqual(360);
      expect((bounds.maxY - bounds.minY) * viewport.scale).toBeLessThanOrEqual(320);
    }
  });

  test('no dimension or footing number is left out at 1/4 in scale', () => {
    const omittedTexts = drawings.flatMap((drawing) => {
      const { dimensions, labels } = layOutDrawing(drawing, PERMIT_FONT_SIZE_MM);
      const placed = [
        ...dimensions.map(({ dimension }) => dimension),
        ...labels.map(({ label }) => label),
      ];
      return [...drawing.dimensions, ...drawing.labels.filter(({ text }) => /^F\d/.test(text))]
        .filter((annotation) => !placed.includes(annotation))
        .map(({ text }) => `${drawing.title}: ${text}`);
    });
    expect(omittedTexts).toEqual([]);
  });
});
