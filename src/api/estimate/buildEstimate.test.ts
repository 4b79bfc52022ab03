import fc from 'fast-check';

import { createTestProject, editTestProject } from '../../../test/support/createTestProject';
import { outlineArbitrary } from '../../../test/support/outlineArbitrary';
import { groupBy, sumBy } from '../collections';
import { BOARD_MATERIALS, FRAMING_SPECIES } from '../lumber/species';
import { buildDeckModel } from '../model/buildDeckModel';
import { getItemId, setUnitPrice } from '../pricing/itemPrices';
import { PRESET_IDS } from '../project/presets';
import { buildEstimate } from './buildEstimate';

async function estimateDeck(options = {}, edit = () => {}) {
  const project = editTestProject(createTestProject(options), edit);
  const model = buildDeckModel(project);
  return { model, ...(await buildEstimate(project, model)) };
}

function findLine({ billOfMaterials }, id) {
  return billOfMaterials.find((line) => line.id === id);
}

function findStockLines({ cost }, size) {
  return cost.categories
    .flatMap(({ lines }) => lines)
    .filter(({ item }) => item.product?.size === size);
}

function listSlots({ stockPlans }) {
  return stockPlans.flatMap(({ product, patterns }) =>
    patterns.flatMap(({ slots, boardCount }) =>
      slots.map((slot) => ({ ...slot, product, boardCount })),
    ),
  );
}

function countSpares(lines) {
  return lines
    .map(({ item, purchaseQuantity, requiredQuantity }) => ({
      lengthFt: item.lengthFt,
      spareCount: purchaseQuantity - requiredQuantity,
    }))
    .filter(({ spareCount }) => spareCount > 0);
}

describe('a 12 × 16 ft deck, 60 in high, with a stair', () => {
  let estimate;

  beforeAll(async () => {
    estimate = await estimateDeck({ heightIn: 60, stairEdgeIndex: 2 });
  });

  test.each([
    ['ledger', 1, 192],
    ['post', 3, 39.5],
    ['beam', 2, 192],
    ['joist', 13, 141],
    ['rim', 1, 192],
    ['board', 26, 192],
    ['stringer', 4, 86.3],
  ])('the %s group has %i pieces of %d in', (memberType, expectedCount, expectedLengthIn) => {
    const { rows } = estimate.cutList.find((group) => group.memberType === memberType);
    const lengthsIn = rows.flatMap(({ memberIds, lengthMm }) =>
      memberIds.map(() => lengthMm / 25.4),
    );
    expect(lengthsIn).toEqual(Array(expectedCount).fill(expect.closeTo(expectedLengthIn)));
  });

  test.each([
    ['hanger_face:2x8', 11],
    ['hanger_concealed:2x8', 2],
    ['joist_tie', 13],
    ['ledger_lag', 14],
    ['lateral_tie', 4],
    ['post_base:6x6', 3],
    ['post_base:4x4', 2],
    ['post_anchor', 5],
    ['post_cap:6x6:2', 3],
    ['form_tube_4ft', 5],
    ['angle_bracket', 2],
    ['stringer_connector', 4],
    ['plate_anchor', 2],
    ['flashing', 2],
    ['membrane', 2],
  ])('the purchase quantity of %s is %i', (id, expectedQuantity) => {
    expect(findLine(estimate, id).purchaseQuantity).toBe(expectedQuantity);
  });

  test('connector nails are summed over every connector before they are boxed', () => {
    // 32 hangers, ties and brackets at 10, 3 caps at 16 and 5 bases at 12.
    expect(findLine(estimate, 'connector_nails')).toMatchObject({
      requiredQuantity: 428,
      purchaseQuantity: 1,
    });
  });

  test('concrete covers the footings, the piers and the landing pad, plus 10%', () => {
    // 10.25 ft³ under the deck, 5.33 in the pad and 4.97 under the stair header.
    expect(findLine(estimate, 'concrete')).toMatchObject({
      requiredQuantity: expect.closeTo(20.56, 1),
      purchaseQuantity: 38,
    });
  });

  test.each([
    ['P1', '6 in over its length', 45.5],
    ['S1', '12 in over the slope of the stair', 104.195],
  ])('the slot of %s is %s', (mark, _rule, expectedLengthIn) => {
    const slot = listSlots(estimate).find((candidate) => candidate.mark === mark);
    expect(slot.lengthMm / 25.4).toBeCloseTo(expectedLengthIn);
  });

  test('13 joists get one spare that is long enough to replace one', () => {
    expect(countSpares(findStockLines(estimate, '2x8'))).toEqual([{ lengthFt: 12, spareCount: 1 }]);
  });
});

test('676 deck screws are bought as two boxes', async () => {
  expect(findLine(await estimateDeck({ heightIn: 30 }), 'deck_screws')).toMatchObject({
    requiredQuantity: 676,
    purchaseQuantity: 2,
  });
});

test('26 deck boards and 4% spare are 28 boards', async () => {
  expect(findStockLines(await estimateDeck(), '5/4')).toMatchObject([
    { item: { lengthFt: 16 }, requiredQuantity: 26, purchaseQuantity: 28 },
  ]);
});

test('a 20 ft ledger needs a third piece of flashing for the laps', async () => {
  const estimate = await estimateDeck({}, ({ shape }) => {
    shape.widthMm = 6096;
  });
  expect(findLine(estimate, 'flashing').purchaseQuantity).toBe(3);
});

test('a freestanding deck needs no flashing', async () => {
  const estimate = await estimateDeck({}, ({ sections }) => {
    sections[0].structure.attachment = 'freestanding';
  });
  expect(findLine(estimate, 'flashing')).toBeUndefined();
});

test.each([
  [18, 'form_tube_4ft', 1],
  [60, 'form_tube_8ft', 3],
])('three piers for a frost depth of %i in take %s × %i', async (depthIn, id, expectedCount) => {
  const estimate = await estimateDeck({}, ({ site }) => {
    site.frostDepthMm = depthIn * 25.4;
  });
  expect(findLine(estimate, id).purchaseQuantity).toBe(expectedCount);
});

test('raising the price of one length moves the order to another', async () => {
  const product = { kind: 'decking', material: 'pt_pine', size: '5/4', widthMm: 139.7 };
  const edit = setUnitPrice({ kind: 'stock', product, lengthFt: 16 }, 3000);
  const estimate = await estimateDeck({}, ({ priceList }) => edit(priceList));
  expect(findStockLines(estimate, '5/4')).toMatchObject([{ item: { lengthFt: 18 } }]);
});

test('a stringer longer than the longest stock is a priced special order', async () => {
  const estimate = await estimateDeck({ heightIn: 120, stairEdgeIndex: 2 }, ({ priceList }) => {
    priceList.stockLengthsFt.wood = [8, 12];
  });
  expect(findStockLines(estimate, '2x12')).toMatchObject([
    { item: { lengthFt: 18 }, isSpecialOrder: true, purchaseQuantity: 4, unitPriceCents: 6417 },
  ]);
});

test('a trim allowance alone does not cause a special order', async () => {
  const estimate = await estimateDeck({ heightIn: 60, stairEdgeIndex: 2 }, ({ priceList }) => {
    priceList.stockLengthsFt.wood = [8];
  });
  expect(findStockLines(estimate, '2x12')).toMatchObject([
    { item: { lengthFt: 8 }, isSpecialOrder: false },
  ]);
});

test.each([
  ['pt_pine', 25, 40],
  ['cedar', 35, 55],
])(
  'a %s deck costs $%i to $%i per square foot at the default prices',
  async (boardMaterial, min, max) => {
    const { cost } = await estimateDeck({ boardMaterial, stairEdgeIndex: 2 });
    expect(cost.totalPerAreaCents / 100).toBeGreaterThan(min);
    expect(cost.totalPerAreaCents / 100).toBeLessThan(max);
  },
);

describe('on presets and random outlines, in any material and with any stock', () => {
  const deckArbitrary = fc.record({
    design: fc.oneof(fc.record({ presetId: fc.constantFrom(...PRESET_IDS) }), outlineArbitrary),
    boardMaterial: fc.constantFrom(...BOARD_MATERIALS),
    boardAngleDeg: fc.constantFrom(0, 45, 90),
    species: fc.constantFrom(...FRAMING_SPECIES),
    woodLengthsFt: fc.subarray([8, 10, 12, 14, 16, 18, 20], { minLength: 1 }),
  });
  const estimates = [];

  beforeAll(async () => {
    for (const { design, species, woodLengthsFt, ...decking } of fc.sample(deckArbitrary, {
      seed: 5,
      numRuns: 24,
    })) {
      estimates.push(
        await estimateDeck({ ...design, ...decking }, ({ sections, priceList }) => {
          sections[0].structure.species = species;
          priceList.stockLengthsFt.wood = woodLengthsFt;
        }),
      );
    }
  }, 180_000);

  test('every member is in the cut list exactly once', () => {
    for (const { model, cutList } of estimates) {
      const listedIds = cutList.flatMap(({ rows }) => rows).flatMap(({ memberIds }) => memberIds);
      expect(listedIds.sort()).toEqual(model.members.map(({ id }) => id).sort());
    }
  });

  test('every member has its own slot, long enough and on a board of its size', () => {
    for (const estimate of estimates) {
      const slotsByMark = groupBy(listSlots(estimate), ({ mark }) => mark);
      for (const [mark, members] of groupBy(estimate.model.members, (member) => member.mark)) {
        const usableSlots = slotsByMark
          .get(mark)
          .filter((slot) =>
            members.every(
              ({ size, lengthMm }) => size === slot.product.size && lengthMm <= slot.lengthMm,
            ),
          );
        expect(sumBy(usableSlots, ({ boardCount }) => boardCount)).toBe(members.length);
      }
    }
  });

  test('the slots of a board and the kerfs between them fit its length', () => {
    const patterns = estimates
      .flatMap(({ stockPlans }) => stockPlans)
      .flatMap((plan) => plan.patterns);
    for (const { slots, stockLengthFt } of patterns) {
      const usedMm = sumBy(slots, ({ lengthMm }) => lengthMm) + 3.175 * (slots.length - 1);
      expect(usedMm).toBeLessThan(stockLengthFt * 304.8 + 0.05);
    }
  });

  test('every planned board is on the purchase list', () => {
    for (const estimate of estimates) {
      for (const { product, patterns } of estimate.stockPlans) {
        for (const [lengthFt, group] of groupBy(patterns, ({ stockLengthFt }) => stockLengthFt)) {
          const line = findLine(estimate, getItemId({ kind: 'stock', product, lengthFt }));
          expect(line.purchaseQuantity).toBeGreaterThanOrEqual(
            sumBy(group, ({ boardCount }) => boardCount),
          );
        }
      }
    }
  });

  test('every line has a default price', () => {
    const lines = estimates.flatMap(({ cost }) => cost.categories).flatMap((group) => group.lines);
    expect(lines.filter(({ amountCents }) => !(amountCents > 0))).toEqual([]);
  });
});

test('the purchase list gives its lumber in order of size', async () => {
  const { billOfMaterials } = await estimateDeck();
  const sizes = billOfMaterials
    .filter(({ category }) => category === 'lumber')
    .map(({ item }) => item.product.size);

  expect([...new Set(sizes)]).toEqual(['2x2', '2x4', '2x6', '2x8', '2x10', '4x4', '6x6']);
});
