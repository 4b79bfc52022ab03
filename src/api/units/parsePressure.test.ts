import { parsePressure } from './parsePressure';

test.each([
  ['60', 'imperial', 60],
  [' 60 PSF ', 'imperial', 60],
  ['60 lb/ft²', 'metric', 60],
  ['2,4', 'metric', 50.13],
  ['2.40 kPa', 'imperial', 50.13],
  ['2.4kN/m2', 'metric', 50.13],
])('%j in %s units is %d psf', (text, units, expectedPsf) => {
  expect(parsePressure(text, units)).toEqual({ ok: true, value: expect.closeTo(expectedPsf) });
});

test.each([
  ['', 'empty'],
  ['-40', 'negative'],
  ['40 psi', 'malformed'],
])('%j is refused as %s', (text, error) => {
  expect(parsePressure(text, 'imperial')).toEqual({ ok: false, error });
});
