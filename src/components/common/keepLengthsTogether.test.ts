import { keepLengthsTogether } from './keepLengthsTogether';

test.each([
  [`Joist span: 9'-10 1/2"`, ['Joist', 'span:', `9'-10\u00a01/2"`]],
  ['Max. 3.607 m', ['Max.', '3.607\u00a0m']],
  ['3 more', ['3', 'more']],
])('%s can wrap only outside a length', (text, expectedWords) => {
  expect(keepLengthsTogether(text).split(' ')).toEqual(expectedWords);
});
