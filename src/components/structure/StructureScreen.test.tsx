import { screen } from '@testing-library/react-native';

import { createTestProject, editTestProject } from '../../../test/support/createTestProject';
import { getStoredProjects } from '../../../test/support/createTestServices';
import { getCheckRow, pickOption, pressOption } from '../../../test/support/formQueries';
import { enterText, pressControl, renderEditor } from '../../../test/support/renderApp';

const SNOW_70_INDEX = 3;
const CUSTOM_LOAD_INDEX = 4;

async function renderStructure(project = createTestProject()) {
  const services = await renderEditor(project);
  await pressControl('Structure', 'tab');
  await pressControl('More options');
  return () => getStoredProjects(services)[0];
}

test('each framing input is stored in its own field', async () => {
  const getProject = await renderStructure();
  await pressOption('Joist size', '2x10');
  await pressOption('Joist spacing, on center', '12"');
  await pickOption('Lumber species', 2);
  await pressOption('Beam size', '2x12');
  await pressOption('Beam plies', '3');
  await pickOption('Design load', SNOW_70_INDEX);
  await enterText('Footing diameter', '30');
  await enterText('Cantilever', '10');
  await enterText('Maximum distance between beams', '10');
  await pressOption('Beam position', 'Flush');
  await pressOption('Post size', '8x8');
  await pickOption('Ledger fastener', 1);
  await pressOption('Attachment', 'Freestanding');
  expect(getProject().sections[0].structure).toEqual({
    attachment: 'freestanding',
    species: 'hem_fir',
    joistSize: '2x10',
    joistSpacingIn: 12,
    beamSize: '2x12',
    beamPlyCount: 3,
    beamStyle: 'flush',
    postSize: '8x8',
    designLoad: { kind: 'snow', groundSnowLoadPsf: 70 },
    ledgerFastener: 'bolt',
    cantileverMm: 254,
    footingDiameterMm: 762,
    maxJoistBayMm: 3048,
  });
});

test('each site input is stored in its own field', async () => {
  const getProject = await renderStructure();
  await pickOption('Soil bearing', 2);
  await enterText('Frost depth', '50');
  await pickOption('House wall at the ledger', 1);
  expect(getProject().site).toEqual({
    soilBearingPsf: 3000,
    frostDepthMm: 1270,
    houseWallType: 'concrete',
  });
});

test('each decking input is stored in its own field', async () => {
  const getProject = await renderStructure();
  await pressControl('More decking options');
  await pickOption('Board material', 1);
  await enterText('Board width', '5');
  await enterText('Board gap', '1/4');
  await pressControl('45°', 'radio');
  await pressOption('Board thickness', '2x');
  await pressControl('Hidden clips', 'radio');
  await pressControl('Picture-frame border', 'switch');
  expect(getProject().sections[0].decking).toEqual({
    boardMaterial: 'cedar',
    boardThickness: '2x',
    boardWidthMm: 127,
    gapMm: 6.35,
    boardAngleDeg: 45,
    fastening: 'hidden_clips',
    hasBorder: true,
  });
});

test('a footing diameter out of range is refused with the range', async () => {
  await renderStructure();
  await enterText('Footing diameter', '4');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Out of range. Enter 8" to 48". Still using Automatic.',
  );
});

test('a custom live load under 40 psf is refused', async () => {
  await renderStructure();
  await pickOption('Design load', CUSTOM_LOAD_INDEX);
  await enterText('Live load', '0');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Out of range. Enter 40 psf to 150 psf. Still using 40 psf.',
  );
});

test('a custom load of 60 + 10 psf gives an estimated 10 ft joist span', async () => {
  await renderStructure();
  await pickOption('Design load', CUSTOM_LOAD_INDEX);
  await enterText('Live load', '60');
  expect(getCheckRow('Joist span')).toHaveTextContent(/Max\. 10'-0".*2021 IRC R507\.6Estimate$/);
});

test('a custom load starts from the snow load that it replaces', async () => {
  await renderStructure();
  await pickOption('Design load', SNOW_70_INDEX);
  await pickOption('Design load', CUSTOM_LOAD_INDEX);
  expect(screen.getByLabelText('Live load')).toHaveDisplayValue('70 psf');
});

test('a metric project takes a custom load in kPa', async () => {
  const getProject = await renderStructure({ ...createTestProject(), units: 'metric' });
  await pickOption('Design load', CUSTOM_LOAD_INDEX);
  await enterText('Live load', '2,4');
  expect(getProject().sections[0].structure.designLoad.liveLoadPsf).toBeCloseTo(50.13);
});

test('one tap sets the recommended distance between beams', async () => {
  await renderStructure();
  await pressControl(/^Use recommended/);
  expect(screen.getByLabelText('Maximum distance between beams')).toHaveDisplayValue(`11'-2 7/8"`);
});

test.each([
  [{ boardAngleDeg: 90 }, /^Boards at 90° turn the joists/],
  [{ heightIn: 12 }, /^There is no room for a beam under the joists/],
  [{ houseEdgeIndexes: [] }, /^No edge here can take a ledger/],
  [{ heightIn: 12, cantileverIn: 18 }, /^Joists end at a flush beam/],
  [{ shapeType: 'gazebo', cantileverIn: 18 }, /^A gazebo’s beams follow its edges/],
])('a notice says how the frame of %j differs from its inputs', async (options, notice) => {
  await renderStructure(createTestProject(options));
  expect(screen.getByText(notice)).toBeOnTheScreen();
});

test('a frame that matches its inputs has no notice', async () => {
  await renderStructure();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failing check is listed first', async () => {
  await renderStructure(createTestProject({ footingDiameterIn: 12 }));
  expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/^Footing size.*Fail/);
});

test('the result bar follows an edit', async () => {
  await renderStructure();
  await pressOption('Joist size', '2x10');
  expect(screen.getByRole('button', { name: /^Joist span/ })).toHaveTextContent(/Max\. 14'-0"/);
});

test('each footing is listed with its mark, position and load', async () => {
  await renderStructure();
  expect(screen.getAllByLabelText(/^Mark: /).map((row) => row.props['aria-label'])).toEqual([
    `Mark: F1, From left: 1'-0", From back: 10'-0", Load: 1,646 lb`,
    `Mark: F2, From left: 8'-0", From back: 10'-0", Load: 2,469 lb`,
    `Mark: F3, From left: 15'-0", From back: 10'-0", Load: 1,646 lb`,
  ]);
});

test('a deck with hundreds of footings mounts only the rows near the viewport', async () => {
  const project = editTestProject(createTestProject({ maxJoistBayIn: 36 }), ({ shape }) =>
    Object.assign(shape, { depthMm: 25_000, widthMm: 25_000 }),
  );
  await renderStructure(project);
  expect(screen.getByLabelText(/^Footings: [2-9]\d\d$/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Mark: /).length).toBeLessThan(150);
});

test('an edit changes only the selected level', async () => {
  const getProject = await renderStructure(createTestProject({ shapeType: 'multi_level' }));
  await pressControl('Level 2', 'radio');
  await pressOption('Joist size', '2x12');
  expect(getProject().sections.map(({ structure }) => structure.joistSize)).toEqual([
    '2x8',
    '2x12',
  ]);
});

test('the red banner selects the level that fails', async () => {
  await renderEditor(
    editTestProject(createTestProject({ shapeType: 'multi_level' }), ({ sections }) => {
      sections[1].structure.footingDiameterMm = 254;
    }),
  );
  await pressControl('1 check fails: Footing size');
  await pressControl('Close');
  expect(screen.getByRole('radio', { name: 'Level 2, fails a check' })).toBeChecked();
});
