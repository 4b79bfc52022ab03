import { getAllowableBeamSpanMm } from './beamSpans';
import { getMinFootingSize } from './footingSizes';
import { createCantileverLookup } from './joistCantilevers';
import { getAllowableJoistSpanMm } from './joistSpans';
import { getLedgerFastenerSpacingMm } from './ledgerFasteners';
import { getAllowablePostHeightMm } from './postHeights';

const INCH = 25.4;
const STANDARD = { kind: 'standard' };
const SNOW_70 = { kind: 'snow', groundSnowLoadPsf: 70 };
const CUSTOM_60 = { kind: 'custom', liveLoadPsf: 60, deadLoadPsf: 10 };
const PINE = { species: 'southern_pine', designLoad: STANDARD };

describe('joist spans', () => {
  test.each([
    ['southern_pine', '2x6', 12, 119],
    ['southern_pine', '2x8', 16, 142],
    ['southern_pine', '2x12', 24, 162],
    ['hem_fir', '2x10', 16, 163],
    ['redwood_cedar', '2x8', 16, 127],
  ])('%s %s at %i in spans %i in', (species, size, spacingIn, expectedIn) => {
    const spanMm = getAllowableJoistSpanMm({ species, size, spacingIn, designLoad: STANDARD });
    expect(spanMm / INCH).toBeCloseTo(expectedIn);
  });

  test('a custom load scales the span by the square root of the load ratio', () => {
    const spanMm = getAllowableJoistSpanMm({
      ...PINE,
      size: '2x8',
      spacingIn: 16,
      designLoad: CUSTOM_60,
    });
    expect(spanMm / INCH / 12).toBeCloseTo(10.001, 3);
  });

  test('a snow load reads its own row', () => {
    const spanMm = getAllowableJoistSpanMm({
      ...PINE,
      size: '2x8',
      spacingIn: 16,
      designLoad: SNOW_70,
    });
    expect(spanMm / INCH).toBeCloseTo(118);
  });

  test('a load below the code minimum throws instead of lengthening the span', () => {
    const designLoad = { kind: 'custom', liveLoadPsf: 0, deadLoadPsf: 10 };
    expect(() =>
      getAllowableJoistSpanMm({ ...PINE, size: '2x8', spacingIn: 16, designLoad }),
    ).toThrow('liveLoadPsf 0');
  });
});

describe('cantilever of a southern pine 2x8', () => {
  test.each([
    ['a quarter of a back span under 4 ft', 36, 9],
    ['interpolated between columns', 132, 28.5],
    ['the table value where that is under a quarter', 144, 27],
    ['zero between a permitted cell and an NP cell', 145, 0],
    ['zero past the table', 300, 0],
  ])('is %s', (_rule, backSpanIn, expectedIn) => {
    const getCantileverMm = createCantileverLookup({ ...PINE, size: '2x8' });
    expect(getCantileverMm(backSpanIn * INCH) / INCH).toBeCloseTo(expectedIn);
  });
});

describe('span of a two-ply southern pine 2x10 beam', () => {
  const BEAM = { ...PINE, size: '2x10', plyCount: 2 };

  test.each([
    ['the 6 ft column below 6 ft', 24, 124],
    ['interpolated between columns', 132, 92],
    ['the last column at exactly 18 ft', 216, 72],
  ])('is %s', (_rule, joistSpanIn, expectedIn) => {
    const spanMm = getAllowableBeamSpanMm({ ...BEAM, effectiveJoistSpanMm: joistSpanIn * INCH });
    expect(spanMm / INCH).toBeCloseTo(expectedIn);
  });

  test.each([217 * INCH, NaN])('is null for a joist span of %d mm', (effectiveJoistSpanMm) => {
    expect(getAllowableBeamSpanMm({ ...BEAM, effectiveJoistSpanMm })).toBeNull();
  });

  test('under a custom load is the scaled look-up where that is below the formula', () => {
    const spanMm = getAllowableBeamSpanMm({
      ...BEAM,
      effectiveJoistSpanMm: 144 * INCH,
      designLoad: CUSTOM_60,
    });
    expect(spanMm / INCH).toBeCloseTo(72);
  });
});

test('a southern pine 4x4 under 60 sq ft may be 11 ft high', () => {
  expect(
    getAllowablePostHeightMm({ ...PINE, size: '4x4', tributaryAreaSqft: 60 }) / INCH,
  ).toBeCloseTo(132);
});

test('a post under more than 160 sq ft is outside the table', () => {
  expect(getAllowablePostHeightMm({ ...PINE, size: '6x6', tributaryAreaSqft: 161 })).toBeNull();
});

test('a footing under 80 sq ft on 1,500 psf soil is 22 in across and 7 in thick', () => {
  expect(
    getMinFootingSize({ tributaryAreaSqft: 80, soilBearingPsf: 1500, designLoad: STANDARD }),
  ).toEqual({
    diameterMm: expect.closeTo(22 * INCH),
    thicknessMm: expect.closeTo(7 * INCH),
  });
});

test('lag screws under a 10 ft joist span are 18 in apart', () => {
  const spacingMm = getLedgerFastenerSpacingMm({
    fastener: 'lag_screw',
    joistSpanMm: 120 * INCH,
    designLoad: STANDARD,
  });
  expect(spacingMm / INCH).toBeCloseTo(18);
});
