import { createFileStem, flattenText } from './userText';

test.each([
  ['Deck <!--', 'Deck-Cut-list'],
  ['Peña 45°', 'Peña-45-Cut-list'],
  ['Pen\u0303a', 'Peña-Cut-list'],
  ['../Smith 3/4', 'Smith-3-4-Cut-list'],
  ['Back\nyard', 'Back-yard-Cut-list'],
  ['😀'.repeat(60), 'Cut-list'],
])('the file of %j is named %s', (projectName, expected) => {
  expect(createFileStem(projectName, 'Cut list')).toBe(expected);
});

test('a name of four-byte letters is cut to 160 bytes', () => {
  expect(Buffer.byteLength(createFileStem('𠀀'.repeat(60), ''))).toBe(160);
});

test('code points that XML forbids become spaces, and emoji stay', () => {
  expect(flattenText('a\u0000b\ud83dc\r\n😀')).toBe('a b c 😀');
});
