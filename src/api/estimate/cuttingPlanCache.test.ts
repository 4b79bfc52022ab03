import { getCuttingPlan } from './cuttingPlanCache';

function createProblem(shortPriceCents) {
  return {
    kerf: 0,
    stockOptions: [
      { length: 8, priceCents: shortPriceCents },
      { length: 10, priceCents: 1000 },
    ],
    requiredCuts: [{ length: 7, count: 1 }],
  };
}

test('an unchanged problem is not optimized again', async () => {
  expect(await getCuttingPlan(createProblem(800))).toBe(await getCuttingPlan(createProblem(800)));
});

test('a changed price gets a new plan', async () => {
  await getCuttingPlan(createProblem(800));
  expect((await getCuttingPlan(createProblem(1100))).patterns[0].stockLength).toBe(10);
});
