import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl, waitForEstimate } from './renderApp';

/** Presses an option of one segmented control, where several have the same options. */
export async function pressOption(groupLabel: string, name: string): Promise<void> {
  const option = within(screen.getByLabelText(groupLabel)).getByRole('radio', { name });
  await act(async () => fireEvent.press(option));
  await waitForEstimate();
}

export async function pickOption(label: string, optionIndex: number): Promise<void> {
  const isWheel = Platform.OS === 'ios';
  if (isWheel) await pressControl(label);
  await act(async () =>
    fireEvent(screen.getByLabelText(label), 'valueChange', String(optionIndex), optionIndex),
  );
  await waitForEstimate();
  if (isWheel) await pressControl('Done');
}

export function getCheckRow(title: string) {
  return screen.getByRole('listitem', { name: title });
}

/** The fixes in the open sheet, once they have prices. */
export function findPricedFixes() {
  return screen.findAllByRole('button', { name: /^Apply: .*(\$|Same price)/ }, { timeout: 30_000 });
}

export async function applyFix(name: RegExp): Promise<void> {
  await findPricedFixes();
  await pressControl(name);
}
