import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform } from 'react-native';

import { createTestProject } from '../../../test/support/createTestProject';
import { createTestServices, getStoredProjects } from '../../../test/support/createTestServices';
import { formatRingFt } from '../../../test/support/feet';
import {
  createTouch,
  dragOnPlan,
  getPlanViewport,
  sendTouches,
  startDrag,
  tapPlan,
} from '../../../test/support/planTouches';
import {
  emitDeviceEvent,
  enterText,
  openProject,
  pressControl,
  renderEditor,
  typeText,
} from '../../../test/support/renderApp';
import { App } from '../../App';

const RECTANGLE_FT = '0,0 16,0 16,12 0,12';

let services;

async function openPlan(options, seed) {
  services = await renderEditor(createTestProject(options), seed);
}

function getStoredOutline() {
  return formatRingFt(getStoredProjects(services)[0].sections[0].outline);
}

describe('without Premium', () => {
  test('a drag shows its value and changes nothing before release', async () => {
    await openPlan();
    await startDrag([8, 12], [8, 13.6]);
    expect(screen.getByText(/^Depth 13'-[67]"$/)).toBeOnTheScreen();
    expect(getStoredOutline()).toBe(RECTANGLE_FT);
  });

  test('a drag of several steps is one undo step', async () => {
    await openPlan();
    await dragOnPlan([16, 6], [17, 6], [18, 6]);
    expect(getStoredOutline()).toBe('0,0 18,0 18,12 0,12');
    await pressControl('Undo');
    expect(getStoredOutline()).toBe(RECTANGLE_FT);
  });

  test('a drag that returns to its start is no undo step', async () => {
    await openPlan();
    await dragOnPlan([16, 6], [18, 6], [16, 6]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a second finger cancels a drag', async () => {
    await openPlan();
    await startDrag([16, 6], [18, 6]);
    const touches = [createTouch([18, 6]), createTouch([4, 4], 1)];
    await sendTouches('onTouchesDown', [touches[1]], 2);
    await sendTouches('onTouchesUp', touches, 0);
    expect(getStoredOutline()).toBe(RECTANGLE_FT);
  });

  test('undo during a drag voids the drag', async () => {
    await openPlan();
    await dragOnPlan([16, 6], [18, 6]);
    await startDrag([18, 6], [14, 6]);
    await pressControl('Undo');
    await sendTouches('onTouchesUp', [createTouch([14, 6])], 0);
    expect(getStoredOutline()).toBe(RECTANGLE_FT);
  });

  test('a tapped edge takes a typed length', async () => {
    await openPlan();
    await tapPlan([16.5, 6]);
    await typeText('Edge length', `10' 6"`);
    await pressControl('Apply');
    expect(getStoredOutline()).toBe('0,0 16,0 16,10.5 0,10.5');
  });

  test('a length out of range keeps the dialog open with the cause', async () => {
    await openPlan();
    await tapPlan([16.5, 6]);
    await typeText('Edge length', '500');
    await pressControl('Apply');
    expect(screen.getByText(/^Out of range/)).toBeOnTheScreen();
  });

  test('the tapped height label takes a typed height', async () => {
    await openPlan();
    await tapPlan([8, 6]);
    await enterText('Deck height', '5');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue(`5'-0"`);
  });

  test('a freehand deck is sized by its edge lengths', async () => {
    await openPlan({ shapeType: 'freehand' });
    await enterText('Edge 1', '20');
    await enterText('Edge 4', '10');
    expect(getStoredOutline()).toBe('0,0 20,0 20,10 0,10');
  });

  test.each(['Draw outline', 'Edit corners'])('%s opens the paywall', async (label) => {
    await openPlan();
    await pressControl(`${label}, needs Premium`);
    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  test('zoom to fit undoes a pan', async () => {
    await openPlan();
    const fittedViewport = getPlanViewport();
    await dragOnPlan([4, 4], [9, 4]);
    expect(getPlanViewport().x).toBeGreaterThan(fittedViewport.x);
    await pressControl('Zoom to fit');
    expect(getPlanViewport()).toEqual(fittedViewport);
  });

  test('a pinch causes no React render until release', async () => {
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={createTestServices({ projects: [createTestProject()] })} />
      </Profiler>,
    );
    await openProject('Test deck');
    onRender.mockClear();
    const touches = [createTouch([4, 6]), createTouch([12, 6], 1)];
    await sendTouches('onTouchesDown', touches, 2);
    await sendTouches('onTouchesMove', [createTouch([15, 9], 1)], 2);
    expect(onRender).toHaveBeenCalledTimes(0);
    await sendTouches('onTouchesUp', touches, 0);
    expect(onRender).toHaveBeenCalledTimes(1);
  });
});

describe('drawing', () => {
  beforeEach(async () => {
    await openPlan({}, { isPremium: true });
    await pressControl('Draw outline');
  });

  test('an open outline disables Confirm and says why', async () => {
    await tapPlan([0, 0], [10, 0], [10, 10]);
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
    expect(screen.getByText(/^Outline is open/)).toBeOnTheScreen();
  });

  test('a held finger shows the magnifier and adds no vertex yet', async () => {
    await startDrag([5, 5]);
    expect(screen.getByTestId('plan-magnifier', { hidden: true })).toBeOnTheScreen();
    expect(screen.getByLabelText('New outline with 0 corners')).toBeOnTheScreen();
  });

  test('sliding onto the house wall and along it ticks once', async () => {
    await startDrag([5, 5], [5, 0.2], [8, 0.2]);
    expect(services.haptics.playTick).toHaveBeenCalledTimes(1);
  });

  test('typed edges turn right by default', async () => {
    for (const length of [`14' 3"`, '9', `14' 3"`]) {
      await pressControl('Type edge');
      await typeText('Length', length);
      await pressControl('Add edge');
    }
    await pressControl('Close shape');
    await pressControl('Confirm');
    expect(getStoredOutline()).toBe('0,0 14.25,0 14.25,9 0,9');
  });

  test('Remove last takes back one vertex', async () => {
    await tapPlan([0, 0], [10, 0]);
    await pressControl('Remove last');
    expect(screen.getByLabelText('New outline with 1 corner')).toBeOnTheScreen();
  });

  test('changing tabs keeps an unfinished drawing', async () => {
    await tapPlan([0, 0], [10, 0]);
    await pressControl('Cost', 'tab');
    await pressControl('Plan', 'tab');
    expect(screen.getByLabelText('New outline with 2 corners')).toBeOnTheScreen();
  });

  test('leaving the project asks before it discards a drawing', async () => {
    await tapPlan([0, 0], [10, 0]);
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.getByRole('button', { name: /^New project/ })).toBeOnTheScreen();
  });
});

describe('editing corners', () => {
  beforeEach(async () => {
    await openPlan({}, { isPremium: true });
    await pressControl('Edit corners');
    await pressControl('Convert');
  });

  test('a dragged corner moves alone', async () => {
    await dragOnPlan([16, 12], [13, 12]);
    expect(getStoredOutline()).toBe('0,0 16,0 13,12 0,12');
  });

  test('Add corner splits the selected edge', async () => {
    await tapPlan([4, 12]);
    await pressControl('Add corner');
    expect(getStoredOutline()).toBe('0,0 16,0 16,12 8,12 0,12');
  });

  test('deleting a corner of a triangle is refused with the cause', async () => {
    for (const corner of [
      [16, 12],
      [0, 12],
    ]) {
      await tapPlan(corner);
      await pressControl('Delete corner');
    }
    expect(getStoredOutline()).toBe('0,0 16,0 0,12');
    expect(screen.getByText('An outline needs at least three corners.')).toBeOnTheScreen();
  });

  test('House wall marks the selected edge', async () => {
    await tapPlan([16, 3]);
    await pressControl('House wall', 'checkbox');
    const { outline } = getStoredProjects(services)[0].sections[0];
    expect(outline.map(({ isHouseEdge }) => isHouseEdge)).toEqual([true, true, false, false]);
  });
});

if (Platform.OS === 'android') {
  test('the back button closes the drawing tool and keeps the project open', async () => {
    await openPlan({}, { isPremium: true });
    await pressControl('Draw outline');
    await emitDeviceEvent('hardwareBackPress');
    expect(screen.getByRole('button', { name: 'Draw outline' })).toBeOnTheScreen();
  });
}
