import { fireEvent, screen } from '@testing-library/react-native';
import { getStoredProjects } from '../../../test/support/createTestServices';
import { exportAndWait, openExportTab, waitForExport } from '../../../test/support/exportActions';
import {
  enterText,
  performAction,
  pressControl,
  setAppState,
  typeText,
} from '../../../test/support/renderApp';

test('the document’s language, paper and ink are chosen apart from the app’s', async () => {
  const { print } = await openExportTab();

  for (const name of ['Español', 'A4', 'Ink-saving']) await pressControl(name, 'radio');
  await exportAndWait();

  const [[{ html, widthPt, heightPt }]] = print.printToPdf.mock.calls;
  expect([widthPt, heightPt]).toEqual([595, 842]);
  expect(html).toContain('Firma del cliente');
  expect(html).not.toContain('#1f5c4a');
});

test('the permit set defaults to 11 × 17 in landscape', async () => {
  const { print } = await openExportTab();

  await pressControl(/Permit set/, 'radio');
  await exportAndWait();

  expect(print.printToPdf.mock.calls[0][0]).toMatchObject({ widthPt: 1224, heightPt: 792 });
});

test('the client and the site address are stored with the project', async () => {
  const services = await openExportTab();

  await enterText('Client name', 'Dana Peña');
  await enterText('Site address', '27 Alder Lane');
  await setAppState('background');

  expect(getStoredProjects(services)).toMatchObject([
    { clientName: 'Dana Peña', siteAddress: '27 Alder Lane' },
  ]);
});

test('a name that is still being typed is in the document', async () => {
  const { print } = await openExportTab();

  await typeText('Client name', 'Dana Peña');
  await exportAndWait();

  expect(print.printToPdf.mock.calls[0][0].html).toContain('Dana Peña');
});

test('a full disk is reported and leaves no file', async () => {
  const { files } = await openExportTab();
  files.setFreeBytes(0);

  await exportAndWait();

  expect(screen.getByText('Not enough space to save the file.')).toBeOnTheScreen();
  expect(await files.listFileNames()).toEqual([]);
});

test('a double tap exports once', async () => {
  const { share } = await openExportTab();
  const button = screen.getByText('Export and share');

  await performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitForExport();

  expect(share.shareFile).toHaveBeenCalledTimes(1);
});

test('a print that never returns can be cancelled and started again', async () => {
  const { print, share } = await openExportTab();
  print.printToPdf.mockReturnValueOnce(new Promise(() => undefined));
  await pressControl('Export and share');
  await screen.findByText('Making the PDF…', {}, { timeout: 30_000 });

  await pressControl('Cancel');
  await exportAndWait();

  expect(share.shareFile).toHaveBeenCalledTimes(1);
});
