import { createDrawingSource } from '../../../test/support/createDrawingSource';
import { convertToFeet, parsePoints } from '../../../test/support/feet';
import { getBounds } from '../geometry/polygon';
import { drawView } from './views';

function drawTestView(view, options) {
  return drawView(view, createDrawingSource(options));
}

function listTexts(annotations) {
  return annotations.map(({ text }) => text);
}

function findLayer({ layers }, role) {
  return layers.find((layer) => layer.role === role);
}

describe('deck plan', () => {
  test('every edge of an L has its length', () => {
    const { dimensions } = drawTestView('deck', {
      outlineFt: parsePoints('0,0 24,0 24,12 10,12 10,20 0,20'),
    });
    expect(listTexts(dimensions)).toEqual([
      `24'-0"`,
      `12'-0"`,
      `14'-0"`,
      `8'-0"`,
      `10'-0"`,
      `20'-0"`,
    ]);
  });

  test('an overall size that no edge gives is added', () => {
    const { dimensions } = drawTestView('deck', { shapeType: 'octagon' });
    expect(listTexts(dimensions).filter((text) => text === `12'-0"`)).toHaveLength(2);
  });

  test('a dimension clears its own wall, but not a wall that it meets at an angle', () => {
    const { dimensions } = drawTestView('deck', {
      outlineFt: parsePoints('0,0 16,0 16,-12 26,-12 26,10 0,10'),
      houseEdgeIndexes: [0, 1],
    });
    expect(dimensions.map(({ clearanceMm }) => Math.round(clearanceMm))).toEqual([
      300, 300, 0, 0, 0, 0,
    ]);
  });

  test('each level shows its height', () => {
    const { labels } = drawTestView('deck', { shapeType: 'multi_level' });
    expect(listTexts(labels).slice(0, 2)).toEqual([`Level 1: 4'-0"`, `Level 2: 2'-3"`]);
  });

  test('the summary gives the shape, size and area', () => {
    expect(drawTestView('deck').summary).toBe(
      `Deck plan: Rectangle, 16'-0" wide by 12'-0" deep, 192 ft².`,
    );
  });
});

describe('framing plan', () => {
  test('it dimensions the span, cantilever, post spacing and overall size', () => {
    expect(listTexts(drawTestView('framing').dimensions).join(' | ')).toBe(
      `9'-10 1/2" | 2'-0" | 1'-0" | 7'-0" | 7'-0" | 1'-0" | 16'-0" | 12'-0"`,
    );
  });

  test('footings are numbered in the order of the model', () => {
    const { labels } = drawTestView('framing');
    expect(
      labels.slice(0, 3).map(({ text, anchor }) => `${text} ${convertToFeet(anchor.x)}`),
    ).toEqual(['F1 1', 'F2 8', 'F3 15']);
  });

  test('joists, beam and ledger are called out by size', () => {
    expect(listTexts(drawTestView('framing').labels)).toEqual(
      expect.arrayContaining(['J1 2x8 @ 16" o.c.', 'B1 (2) 2x10', 'L1 2x8 ledger']),
    );
  });

  test('a deck that passes has no highlight', () => {
    expect(findLayer(drawTestView('framing'), 'failing')).toBeUndefined();
  });

  test('all 13 joists of an overlong span are highlighted', () => {
    const drawing = drawTestView('framing', { joistSize: '2x6', cantileverIn: 0, heightIn: 30 });
    expect(findLayer(drawing, 'failing').polygons).toHaveLength(13);
  });

  test('a beam within the stock length has no splice', () => {
    expect(findLayer(drawTestView('framing'), 'splice')).toBeUndefined();
  });

  test('the splices of a longer beam are marked over posts', () => {
    const source = createDrawingSource({ outlineFt: parsePoints('0,0 30,0 30,10 0,10') });
    const postsFt = source.model.footings.map(({ centerMm }) => convertToFeet(centerMm.x));
    const { lines } = findLayer(drawView('framing', source), 'splice');
    expect(lines.map(({ start }) => postsFt.includes(convertToFeet(start.x)))).toEqual([
      true,
      true,
    ]);
  });
});

describe('elevations', () => {
  test.each([
    ['front', `16'-0"`],
    ['side', `12'-0"`],
  ])('the %s gives the height, guard height, footing depth and length', (view, length) => {
    expect(listTexts(drawTestView(view, { heightIn: 60 }).dimensions)).toEqual([
      `5'-0"`,
      `3'-0"`,
      `3'-0"`,
      length,
    ]);
  });

  test('the side has the house at the left', () => {
    const { polygons } = findLayer(drawTestView('side'), 'house');
    expect(convertToFeet(getBounds(polygons.flat()).maxX)).toBe(0);
  });
});
