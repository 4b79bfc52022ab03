import fc from 'fast-check';

import lengthInputs from '../../../test/fixtures/length-inputs.json';
import { formatLength, formatShortLength } from './formatLength';
import { parseLength, parseSignedLength } from './parseLength';

const FUZZ_PARAMETERS = { seed: 507, numRuns: 2000 };

describe('parseLength', () => {
  test.each([
    ...lengthInputs.filter((input) => 'expectedMm' in input),
    { text: '3½″', defaultUnit: 'ft', expectedMm: 88.9 },
    { text: '3¹⁄₂"', defaultUnit: 'ft', expectedMm: 88.9 },
    { text: '12 ft, 6 in', defaultUnit: 'm', expectedMm: 3810 },
    { text: '12 feet and 6 inches', defaultUnit: 'm', expectedMm: 3810 },
    { text: '12-foot', defaultUnit: 'm', expectedMm: 3657.6 },
    { text: '12´6´´', defaultUnit: 'm', expectedMm: 3810 },
    { text: '１２ ｆｔ', defaultUnit: 'm', expectedMm: 3657.6 },
    { text: '3 m 74 cm', defaultUnit: 'ft', expectedMm: 3740 },
    { text: '3.5 mts.', defaultUnit: 'ft', expectedMm: 3500 },
    { text: '5 1 / 2', defaultUnit: 'in', expectedMm: 139.7 },
    { text: '5/4"', defaultUnit: 'in', expectedMm: 31.75 },
    { text: '12.', defaultUnit: 'ft', expectedMm: 3657.6 },
  ])('reads $text in a $defaultUnit field', ({ text, defaultUnit, expectedMm }) => {
    expect(parseLength(text, defaultUnit)).toEqual({
      ok: true,
      value: expect.closeTo(expectedMm, 6),
    });
  });

  test.each([
    ...lengthInputs.filter((input) => 'expectedError' in input),
    { text: '12-6', defaultUnit: 'ft', expectedError: 'malformed' },
    { text: '12 6', defaultUnit: 'ft', expectedError: 'malformed' },
    { text: '71/2', defaultUnit: 'in', expectedError: 'malformed' },
    { text: '6" 12\'', defaultUnit: 'ft', expectedError: 'malformed' },
    { text: "12' 6'", defaultUnit: 'ft', expectedError: 'malformed' },
    { text: '3 m 74', defaultUnit: 'm', expectedError: 'malformed' },
    { text: '10 pies y 1/2', defaultUnit: 'ft', expectedError: 'malformed' },
    { text: '3.740 mm', defaultUnit: 'mm', expectedError: 'ambiguous_separator' },
  ])('refuses $text as $expectedError', ({ text, defaultUnit, expectedError }) => {
    expect(parseLength(text, defaultUnit)).toEqual({ ok: false, error: expectedError });
  });

  test('refuses an area', () => {
    expect(parseLength('12 ft²', 'ft').ok).toBe(false);
  });

  test('refuses text longer than 64 characters', () => {
    expect(parseLength('1'.repeat(65), 'mm')).toEqual({ ok: false, error: 'too_long' });
  });

  test.each([
    ['imperial', 25.4 / 32],
    ['metric', 0.5],
  ])('reads every formatted %s length back within half a display step', (units, toleranceMm) => {
    const lengthsMm = fc.integer({ min: -6_000_000, max: 6_000_000 }).map((value) => value / 100);
    const formatters = fc.constantFrom(formatLength, formatShortLength);
    fc.assert(
      fc.property(lengthsMm, formatters, (lengthMm, format) => {
        const { value } = parseSignedLength(format(lengthMm, units), 'ft');
        expect(Math.abs(value - lengthMm)).toBeLessThanOrEqual(toleranceMm + 0.001);
      }),
      FUZZ_PARAMETERS,
    );
  });

  test('never returns a negative or non-finite length', () => {
    const fragments = fc.constantFrom(...'0129.,/- \'"½e', 'ft', 'in', 'mm', 'm', ' y ', '000');
    fc.assert(
      fc.property(fc.array(fragments, { maxLength: 8 }), (parts) => {
        const result = parseLength(parts.join(''), 'ft');
        return !result.ok || (Number.isFinite(result.value) && result.value >= 0);
      }),
      FUZZ_PARAMETERS,
    );
  });
});
