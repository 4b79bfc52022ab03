import { screen, waitFor } from '@testing-library/react-native';
import type { AppSeed } from './appSeed';
import { createTestProject } from './createTestProject';
import type { TestServices } from './createTestServices';
import { pressControl, renderEditor } from './renderApp';

export async function openExportTab(seed: AppSeed = {}): Promise<TestServices> {
  const services = await renderEditor(createTestProject(), { isPremium: true, ...seed });
  await pressControl('Export', 'tab');
  return services;
}

export async function waitForExport(): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText('Cancel').length).toBe(0), { timeout: 30_000 });
}

export async function exportAndWait(): Promise<void> {
  await pressControl('Export and share');
  await waitForExport();
}
