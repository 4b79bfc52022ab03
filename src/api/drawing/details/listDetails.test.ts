import { createDrawingSource } from '../../../../test/support/createDrawingSource';
import { buildDeckModel } from '../../model/buildDeckModel';
import { listDetails } from './listDetails';

function listTitles(options) {
  return listDetails(createDrawingSource(options)).map(({ drawing }) => drawing.title);
}

function getCalloutText(source) {
  return listDetails(source)
    .flatMap(({ callouts }) => callouts.map(({ text }) => text))
    .join('\n');
}

test('an attached deck with a guard and a stair has every detail', () => {
  expect(listTitles({ heightIn: 60, stairEdgeIndex: 2 })).toEqual([
    'Ledger at the house',
    'Ledger fastener pattern',
    'Railing (guard) post',
    'Railing (guard) openings',
    'Footing, post and beam',
    'Stair 1 profile',
  ]);
});

test('a low freestanding deck has only a footing detail', () => {
  expect(listTitles({ heightIn: 24, boardAngleDeg: 90 })).toEqual(['Footing, post and beam']);
});

test('levels of different heights have a footing detail each', () => {
  expect(
    listTitles({ shapeType: 'multi_level' }).filter((title) => title.startsWith('Footing')),
  ).toEqual(['Footing, post and beam, level 1', 'Footing, post and beam, level 2']);
});

test('a deck too low for posts shows a flush beam in a base', () => {
  const text = getCalloutText(createDrawingSource({ heightIn: 12 }));

  expect(text).toMatch(/flush beam\nNo posts/);
  expect(text).not.toContain('post cap');
});

test.each([
  ['wood_band_joist', 'lag screws with washers at 18" on center'],
  ['concrete', 'concrete anchors'],
  ['masonry_veneer', 'An engineer must design it'],
])('a ledger on %s calls for %s', (houseWallType, expected) => {
  const source = createDrawingSource();
  const project = { ...source.project, site: { ...source.project.site, houseWallType } };

  expect(getCalloutText({ ...source, project, model: buildDeckModel(project) })).toContain(
    expected,
  );
});

test('braced posts are named by their footings', () => {
  expect(getCalloutText(createDrawingSource({ heightIn: 60 }))).toContain('knee braces at F1, F3');
});

test.each([
  [36, 'top 2" above grade'],
  [8, 'top 3 1/4" below the existing grade'],
])('the pier of a deck %d in high has its %s', (heightIn, expected) => {
  expect(getCalloutText(createDrawingSource({ heightIn }))).toContain(expected);
});
