import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';

import type { Project } from '../../src/api/project/projectSchema';
import { App } from '../../src/App';
import type { AppSeed } from './appSeed';
import { createTestProject } from './createTestProject';
import { createTestServices, type TestServices } from './createTestServices';

/** The tab navigator updates its state from a timer after it mounts and after each switch. */
const TAB_TRANSITION_MS = 100;
const WAIT_OPTIONS = { timeout: 30_000 };
/** Rendering never settles when these are faked. */
export const SCHEDULER_FUNCTIONS = [
  'nextTick',
  'queueMicrotask',
  'setImmediate',
  'requestAnimationFrame',
];

/** Mounts the real `App`. Call it again with the same services, after unmounting, to restart. */
export async function startApp(services: TestServices): Promise<TestServices> {
  render(<App services={services} />);
  await screen.findAllByRole('heading', {}, WAIT_OPTIONS);
  await performAction(() => undefined);
  return services;
}

export function renderApp(seed: AppSeed = {}): Promise<TestServices> {
  return startApp(createTestServices(seed));
}

function waitForTabTransition(): Promise<void> {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));
}

export async function openProject(name: string): Promise<void> {
  const card = await screen.findByText(name);
  fireEvent.press(card);
  await waitForTabTransition();
  await waitForEstimate();
}

/** Starts the app with `project` stored, and opens it in the editor. */
export async function renderEditor(
  project: Project = createTestProject(),
  seed: AppSeed = {},
): Promise<TestServices> {
  const services = await renderApp({ ...seed, projects: [project] });
  await openProject(project.name);
  return services;
}

/** Waits until no total, in the editor's header or on a card, is being recalculated. */
export async function waitForEstimate(): Promise<void> {
  function isCalculating(): boolean {
    const runningTotal = screen.queryByLabelText(/^(Running total|Total actual)/, { hidden: true });
    return runningTotal
      ? runningTotal.props['aria-busy']
      : screen.queryAllByText(/^Calcula(ting|ndo)…$/).length > 0;
  }
  if (isCalculating()) await waitFor(() => expect(isCalculating()).toBe(false), WAIT_OPTIONS);
}

/** Runs a user action, and waits for the promises and the estimate that it starts. */
export async function performAction(action: () => void): Promise<void> {
  await act(async () => action());
  await waitForEstimate();
}

/** Presses a control by its accessible name, and lets the promises that it starts settle. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await performAction(() => fireEvent.press(control));
  if (role === 'tab') await waitForTabTransition();
}

/** Replaces a field's text without leaving the field. */
export async function typeText(label: string | RegExp, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus');
  await performAction(() => fireEvent.changeText(input, text));
}

/** Replaces a field's text and leaves the field, which commits it. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await typeText(label, text);
  await performAction(() => fireEvent(screen.getByLabelText(label), 'blur'));
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await performAction(() => {
    for (const [index, [, listener]] of calls.entries())
      if (results[index].value.remove.mock.calls.length === 0) listener(status);
  });
}

/** Sends an event as the native side does, such as `hardwareBackPress` or `keyboardDidHide`. */
export function emitDeviceEvent(eventName: string): Promise<void> {
  return performAction(() => DeviceEventEmitter.emit(eventName, {}));
}
