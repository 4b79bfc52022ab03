import fc from 'fast-check';

import { validateOutline } from '../../src/api/geometry/validateOutline';
import { MM_PER_FOOT } from '../../src/api/units/conversion';

type OutlineFt = number[][];

export interface RandomOutline {
  outlineFt: OutlineFt;
  houseEdgeIndexes: number[];
}

function createFeetArbitrary(minFt: number, maxFt: number): fc.Arbitrary<number> {
  return fc.oneof(
    fc.integer({ min: minFt, max: maxFt }),
    fc.integer({ min: minFt * 12, max: maxFt * 12 }).map((lengthIn) => lengthIn / 12),
  );
}

/** Vertices at arbitrary angles around a center: tips, notches and oblique walls. */
const starArbitrary = fc
  .array(
    fc.record({ radiusFt: createFeetArbitrary(4, 18), jitter: fc.integer({ min: 0, max: 80 }) }),
    { minLength: 3, maxLength: 12 },
  )
  .map((vertices) =>
    vertices.map(({ radiusFt, jitter }, index) => {
      const angle = ((index + jitter / 100) / vertices.length) * 2 * Math.PI;
      return [radiusFt * Math.cos(angle), radiusFt * Math.sin(angle)];
    }),
  );

function removeRepeatedVertices(outlineFt: OutlineFt): OutlineFt {
  return outlineFt.filter(
    ([x, y], index) =>
      index === 0 || x !== outlineFt[index - 1][0] || y !== outlineFt[index - 1][1],
  );
}

/** Rectangles side by side, each with its own back and front: L, T, U, jogs and house corners. */
const rectilinearArbitrary = fc
  .array(
    fc.record({
      widthFt: createFeetArbitrary(1, 16),
      backFt: fc.oneof(fc.constant(0), createFeetArbitrary(-14, 3)),
      frontFt: createFeetArbitrary(5, 26),
    }),
    { minLength: 1, maxLength: 4 },
  )
  .map((columns) => {
    const back: OutlineFt = [];
    const front: OutlineFt = [];
    let x = 0;
    for (const { widthFt, backFt, frontFt } of columns) {
      back.push([x, backFt], [x + widthFt, backFt]);
      front.unshift([x + widthFt, frontFt], [x, frontFt]);
      x += widthFt;
    }
    return removeRepeatedVertices([...back, ...front]);
  });

function moveToward([x, y]: number[], [targetX, targetY]: number[], distanceFt: number): number[] {
  return [x + Math.sign(targetX - x) * distanceFt, y + Math.sign(targetY - y) * distanceFt];
}

const chamferedArbitrary = fc
  .tuple(
    rectilinearArbitrary,
    fc.array(fc.constantFrom(0, 0, 0, 1, 2, 4), { minLength: 16, maxLength: 16 }),
  )
  .map(([outlineFt, legsFt]) =>
    outlineFt.flatMap((vertex, index) => {
      const neighbors = [
        outlineFt[(index + outlineFt.length - 1) % outlineFt.length],
        outlineFt[(index + 1) % outlineFt.length],
      ];
      return legsFt[index] === 0
        ? [vertex]
        : neighbors.map((neighbor) => moveToward(vertex, neighbor, legsFt[index]));
    }),
  );

/** Rectilinear outlines as a finger draws them, with every edge slightly off square. */
const skewedArbitrary = fc
  .tuple(
    rectilinearArbitrary,
    fc.array(fc.integer({ min: -6, max: 6 }), { minLength: 32, maxLength: 32 }),
  )
  .map(([outlineFt, shiftsIn]) =>
    outlineFt.map(([x, y], index) => [
      x + shiftsIn[2 * index] / 12,
      y + shiftsIn[2 * index + 1] / 12,
    ]),
  );

function isValidOutline(outlineFt: OutlineFt): boolean {
  const result = validateOutline(
    outlineFt.map(([x, y], index) => ({
      x: x * MM_PER_FOOT,
      y: y * MM_PER_FOOT,
      edgeId: `${index}`,
      isHouseEdge: false,
    })),
  );
  return result.ok && result.value.length === outlineFt.length;
}

/** Valid outlines with no house, a run of house edges, or scattered ones; options for `createTestProject`. */
export const outlineArbitrary: fc.Arbitrary<RandomOutline> = fc
  .noBias(fc.oneof(starArbitrary, rectilinearArbitrary, chamferedArbitrary, skewedArbitrary))
  .filter(isValidOutline)
  .chain((outlineFt) => {
    const edgeIndexes = [...outlineFt.keys()];
    const leadingRun = fc
      .integer({ min: 0, max: 3 })
      .map((edgeCount) => edgeIndexes.slice(0, Math.min(edgeCount, outlineFt.length - 2)));
    return fc.record({
      outlineFt: fc.constant(outlineFt),
      houseEdgeIndexes: fc.oneof(
        { arbitrary: leadingRun, weight: 3 },
        { arbitrary: fc.subarray(edgeIndexes), weight: 1 },
      ),
    });
  });
