import { createTranslator } from '../i18n/translator';
import { HARDWARE_ITEMS } from '../pricing/hardwareItems';
import { describeCuts, describeItem, describeProduct, describeRequiredQuantity } from './labels';

const t = createTranslator('en');

test.each([
  ['5/4', 139.7, '5/4x6 cedar decking'],
  ['2x', 88.9, '2x4 cedar decking'],
  ['5/4', 133.35, '5/4 × 5 1/4" cedar decking'],
])('%s decking %d mm wide reads %s', (size, widthMm, expectedText) => {
  expect(
    describeProduct({ kind: 'decking', material: 'cedar', size, widthMm }, t, 'imperial'),
  ).toBe(expectedText);
});

test.each([
  [[0, 0], null, []],
  [[0, 45], null, ['45° one end']],
  [[22.5, 22.5001], null, ['22.5° both ends']],
  [[22.5, 45], null, ['45° and 22.5° ends']],
  [[0, 0], 85.725, ['Rip to 3 3/8"']],
])('angles %j and rip width %j read %j', (cutAnglesDeg, ripWidthMm, expectedNotes) => {
  expect(describeCuts({ cutAnglesDeg, ripWidthMm }, t, 'imperial')).toEqual(expectedNotes);
});

test.each([
  ['ft', '6.1 m'],
  ['cu_ft', '0.57 m³'],
])('20 %s read %s in metric units', (measure, expectedText) => {
  expect(describeRequiredQuantity({ requiredQuantity: 20, measure }, t, 'metric')).toBe(
    expectedText,
  );
});

test.each(['en', 'es'])('no two hardware items have the same name in %s', (language) => {
  const translator = createTranslator(language);
  const names = HARDWARE_ITEMS.map((item) => describeItem(item, translator, 'imperial'));
  expect([...new Set(names)]).toEqual(names);
});
