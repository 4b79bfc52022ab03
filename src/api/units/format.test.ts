import { formatArea } from './formatArea';
import { formatLength, formatShortLength } from './formatLength';
import { formatLoad, formatPressure } from './formatLoad';

test.each([
  [304.8, 'imperial', `1'-0"`],
  [3657, 'imperial', `12'-0"`],
  [3740, 'imperial', `12'-3 1/4"`],
  [3741.7375, 'imperial', `12'-3 5/16"`],
  [3670.3, 'imperial', `12'-0 1/2"`],
  [-1219.2, 'imperial', `-4'-0"`],
  [-0.1, 'imperial', `0'-0"`],
  [3740, 'metric', '3.740 m'],
  [999.5, 'metric', '1.000 m'],
])('formatLength shows %p mm in %s units as %s', (lengthMm, units, expected) => {
  expect(formatLength(lengthMm, units)).toBe(expected);
});

test.each([
  [190.5, 'imperial', '7 1/2"'],
  [3.175, 'imperial', '1/8"'],
  [3225.8, 'imperial', '127"'],
  [0, 'imperial', '0"'],
  [190.5, 'metric', '191 mm'],
])('formatShortLength shows %p mm in %s units as %s', (lengthMm, units, expected) => {
  expect(formatShortLength(lengthMm, units)).toBe(expected);
});

test.each([
  [3657.6 * 4876.8, 'imperial', '192 ft²'],
  [3657.6 * 4876.8, 'metric', '17.84 m²'],
  [4e9, 'metric', '4,000 m²'],
])('formatArea shows %p mm² in %s units as %s', (areaMm2, units, expected) => {
  expect(formatArea(areaMm2, units)).toBe(expected);
});

test.each([
  ['imperial', '2,400 lb'],
  ['metric', '10.7 kN'],
])('formatLoad shows 2400 lb in %s units as %s', (units, expected) => {
  expect(formatLoad(2400, units)).toBe(expected);
});

test.each([
  ['imperial', '1,500 psf'],
  ['metric', '71.82 kPa'],
])('formatPressure shows 1500 psf in %s units as %s', (units, expected) => {
  expect(formatPressure(1500, units)).toBe(expected);
});
