import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestProject, editTestProject } from '../../../test/support/createTestProject';
import { getStoredProjects } from '../../../test/support/createTestServices';
import { applyFix, getCheckRow, pickOption } from '../../../test/support/formQueries';
import {
  enterText,
  pressControl,
  renderEditor,
  waitForEstimate,
} from '../../../test/support/renderApp';

const STAIR_PROJECT = createTestProject({ stairEdgeIndex: 2 });

function editStair(changes) {
  return editTestProject(STAIR_PROJECT, ({ stairs }) => Object.assign(stairs[0], changes));
}

async function renderStairs(project = STAIR_PROJECT) {
  const services = await renderEditor(project);
  await pressControl('Stairs & Rails', 'tab');
  return () => getStoredProjects(services)[0];
}

async function renderGuards(project = createTestProject()) {
  const getProject = await renderStairs(project);
  await pressControl('Railings', 'radio');
  return getProject;
}

async function tapPlan(point) {
  await act(async () => fireGestureHandler(getByGestureTestId('drawing-tap'), [point]));
  await waitForEstimate();
}

describe('stairs', () => {
  test('a stair is added on the edge that was tapped', async () => {
    const getProject = await renderStairs(createTestProject());
    await tapPlan({ x: 0, y: 200 });
    await pressControl('Add stair');
    expect(getProject().stairs).toMatchObject([{ edgeId: 'left' }]);
  });

  test('a tap on the house edge is refused', async () => {
    await renderStairs(createTestProject());
    await tapPlan({ x: Dimensions.get('window').width / 2, y: 0 });
    expect(screen.getByText(/^That edge is against the house/)).toBeOnTheScreen();
  });

  test('the fields edit the stair that was just added', async () => {
    const getProject = await renderStairs();
    await pressControl('New stair', 'radio');
    await pressControl('Add stair');
    await enterText('Stair width', '50');
    await enterText('Tread depth', '280 mm');
    await enterText('Total rise', '35');
    await enterText('Distance from the corner', '5');
    expect(getProject().stairs).toMatchObject([
      STAIR_PROJECT.stairs[0],
      { widthMm: 1270, treadMm: 280, totalRiseMm: 889, offsetMm: 1524 },
    ]);
  });

  test('the edge list moves a stair', async () => {
    const getProject = await renderStairs();
    await pickOption('Edge', 0);
    expect(getProject().stairs).toMatchObject([{ edgeId: 'right' }]);
  });

  test.each([
    ['Stair width', '17 ft', 'Enter 24" to 192". Still using 36".'],
    ['Tread depth', '5', 'Enter 8" to 18". Still using 10".'],
    ['Distance from the corner', '14', `Enter 0'-0" to 13'-0". Still using 6'-6".`],
  ])('%s refuses %s with its range', async (label, text, message) => {
    await renderStairs();
    await enterText(label, text);
    expect(screen.getByText(`Out of range. ${message}`)).toBeOnTheScreen();
  });

  test('a typed rise can be returned to automatic', async () => {
    await renderStairs(editStair({ totalRiseMm: 500 }));
    await pressControl('Set Total rise to automatic');
    expect(screen.getByLabelText('Risers: 5')).toBeOnTheScreen();
  });

  test('the tape marks of 17 risers end at exactly 127 in', async () => {
    await renderStairs(createTestProject({ stairEdgeIndex: 2, heightIn: 127 }));
    expect(screen.getByLabelText(/^Step: 17, Height: 127", Run: 160"/)).toBeOnTheScreen();
  });

  test('the top run is cut shorter by the thickness of a riser board', async () => {
    await renderStairs();
    expect(screen.getByText('9 1/4"')).toBeOnTheScreen();
  });

  test('a stair whose edge is gone says so', async () => {
    await renderStairs(editStair({ edgeId: 'removed-edge' }));
    expect(
      screen.getByRole('alert', { name: /^The edge this stair was on is gone/ }),
    ).toBeOnTheScreen();
  });

  test('a stair whose edge is gone is built once it has another', async () => {
    await renderStairs(editStair({ edgeId: 'removed-edge' }));
    await pickOption('Edge', 1);
    expect(screen.getByLabelText('Risers: 5')).toBeOnTheScreen();
  });

  test('a stair is removed only after confirmation', async () => {
    const getProject = await renderStairs();
    await pressControl('Remove stair 1');
    expect(getProject().stairs).toHaveLength(1);
    await pressControl('Remove');
    expect(getProject().stairs).toEqual([]);
  });

  test('a seventeenth stair cannot be added', async () => {
    const stairs = Array.from({ length: 16 }, (_, index) => ({
      ...STAIR_PROJECT.stairs[0],
      id: `stair-${index}`,
    }));
    await renderStairs({ ...STAIR_PROJECT, stairs });
    await pressControl('New stair', 'radio');
    expect(screen.getByText('A deck can have up to 16 stairs.')).toBeOnTheScreen();
    expect(screen.queryByText('Add stair')).toBeNull();
  });

  test('the red banner selects the stair that fails', async () => {
    const [stair] = STAIR_PROJECT.stairs;
    const shallowStair = { ...stair, id: 'stair-2', edgeId: 'left', treadMm: 220 };
    await renderEditor({ ...STAIR_PROJECT, stairs: [stair, shallowStair] });
    await pressControl('1 check fails: Tread depth');
    await applyFix(/^Apply: Use 10" treads/);
    expect(screen.getByRole('radio', { name: 'Stair 2' })).toBeChecked();
  });
});

describe('guards', () => {
  test('the height, the gap and the mode of the tapped edge are stored', async () => {
    const getProject = await renderGuards();
    await pressControl('42"', 'radio');
    await enterText('Maximum baluster gap', '90 mm');
    await tapPlan({ x: 0, y: 200 });
    await pressControl('On', 'radio');
    expect(getProject().sections[0].guard).toEqual({
      heightIn: 42,
      maxBalusterGapMm: 90,
      modeByEdgeId: { left: 'on' },
    });
  });

  test('switching off a required guard fails', async () => {
    await renderGuards();
    await pressControl('Off', 'radio');
    expect(getCheckRow('Railings required')).toHaveTextContent(/Fail/);
  });

  test('a gap that lets the 4 in sphere pass fails', async () => {
    await renderGuards();
    await enterText('Maximum baluster gap', '5');
    expect(getCheckRow('Baluster spacing')).toHaveTextContent(/Fail/);
  });

  test('a 30 in deck has no guard and requires none', async () => {
    await renderGuards(createTestProject({ heightIn: 30 }));
    expect(screen.getByRole('alert')).toHaveTextContent(/No edge has a railing/);
  });

  test('equal bays share one set of tape marks', async () => {
    await renderGuards();
    expect(screen.getByRole('group', { name: 'Bays 1, 2' })).toHaveTextContent(
      /12 balusters · 3 5\/8" gaps3 5\/8"8 3\/4".*60 1\/8"$/,
    );
  });
});
