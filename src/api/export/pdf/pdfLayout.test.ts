import { listSvgTexts } from '../../../../test/support/listSvgTexts';
import { createHeading, createText } from './blocks';
import { condenseBlocks, paginateBlocks } from './paginate';
import { COLOR_PALETTE } from './palette';
import { formatScale } from './scales';
import { createTable } from './table';
import { wrapText } from './wrapText';

const COLUMN = { widthPt: 200, palette: COLOR_PALETTE };

function createRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({ cells: [`r${index + 1}`, ''] }));
}

function listColumnTexts(blocks, heightPt) {
  return paginateBlocks(blocks, heightPt).map(({ svg }) => listSvgTexts(svg).join(' '));
}

test('a table repeats its header after a break', () => {
  const blocks = createTable(COLUMN, { titles: ['Mark', ''], rows: createRows(8) });

  expect(listColumnTexts(blocks, 100)).toEqual(['Mark r1 r2 r3 r4 r5', 'Mark r6 r7 r8']);
});

test('a heading moves to the next column with its table', () => {
  const blocks = [
    { ...createText(COLUMN, 'Plan'), heightPt: 60 },
    createHeading(COLUMN, 'Cuts'),
    ...createTable(COLUMN, { rows: createRows(2) }),
  ];

  expect(listColumnTexts(blocks, 100)).toEqual(['Plan', 'Cuts r1 r2']);
});

test.each([
  [7, 1],
  [10, 2],
])('condensed for a height of 6.5 rows, %d rows take %d columns', (rowCount, expectedCount) => {
  const blocks = condenseBlocks(createTable(COLUMN, { rows: createRows(rowCount) }), 100);

  expect(paginateBlocks(blocks, 100)).toHaveLength(expectedCount);
});

test('a line breaks between phrases where it can', () => {
  expect(wrapText('J1: 9" · Offcut 12"', 7)).toEqual(['J1: 9" ·', 'Offcut 12"']);
});

test('a length is not split from its fraction', () => {
  expect(wrapText('span of 9 1/2"', 5.5)).toEqual(['span of', '9 1/2"']);
});

test('a word that is wider than the line is split', () => {
  expect(wrapText('😀😀😀😀😀', 3)).toEqual(['😀😀', '😀😀', '😀']);
});

test.each([
  [48, 'imperial', `1/4" = 1'-0"`],
  [128, 'imperial', `3/32" = 1'-0"`],
  [240, 'imperial', `1" = 20'-0"`],
  [50, 'metric', '1:50'],
])('ratio %d in %s reads %s', (ratio, units, expected) => {
  expect(formatScale(ratio, units)).toBe(expected);
});
