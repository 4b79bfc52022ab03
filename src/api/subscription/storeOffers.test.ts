import { PRODUCT_IDS } from './products';
import { selectPlanOffers } from './storeOffers';

const RECURRING_PHASE = { priceText: '$9.99', isFree: false, period: 'P1M', cycleCount: 0 };

function selectTrial(period, cycleCount) {
  const phases = [{ priceText: 'Free', isFree: true, period, cycleCount }, RECURRING_PHASE];
  const offers = [
    { token: 'trial', phases },
    { token: 'base', phases: [RECURRING_PHASE] },
  ];
  return selectPlanOffers([{ productId: PRODUCT_IDS.monthly, offers }])[0].plan.freeTrial;
}

test.each([
  ['P3D', 3, 'day'],
  ['P2W', 2, 'week'],
  ['P4W2D', 30, 'day'],
  ['P1Y6M', 18, 'month'],
  ['P1Y', 1, 'year'],
])('a trial of %s is stated as %d of unit %s', (period, count, unit) => {
  expect(selectTrial(period, 1)).toEqual({ count, unit });
});

test('a trial with a cycle count of 0 lasts one period', () => {
  expect(selectTrial('P1W', 0)).toEqual({ count: 1, unit: 'week' });
});

test('a trial that no single unit can state is not offered', () => {
  expect(selectTrial('P1M3D', 1)).toBeNull();
});
