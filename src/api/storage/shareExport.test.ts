import { createExportOptions, createExportSource } from '../../../test/support/createExportSource';
import { createTestProject } from '../../../test/support/createTestProject';
import { createTestServices } from '../../../test/support/createTestServices';
import { shareExport } from './shareExport';

const source = createExportSource(createTestProject());

function runExport(services, kind, signal = new AbortController().signal) {
  return shareExport(source, createExportOptions(kind), services, { signal, onStage: jest.fn() });
}

afterEach(() => jest.useRealTimers());

test('an export replaces the previous one', async () => {
  const services = createTestServices();

  await runExport(services, 'dxf');
  await runExport(services, 'permit');

  expect(await services.files.listFileNames()).toEqual(['Test-deck-Permit-set.pdf']);
});

test('a print that never returns times out after 90 s', async () => {
  jest.useFakeTimers();
  const services = createTestServices();
  services.print.printToPdf.mockReturnValue(new Promise(() => undefined));

  const result = runExport(services, 'permit');
  await jest.advanceTimersByTimeAsync(90_000);

  expect(await result).toEqual({ ok: false, error: 'print_timeout' });
});

test.each([
  [0, 'no_space'],
  [1e9, 'build_failed'],
])('a print that fails with %d bytes free reports %s', async (freeBytes, error) => {
  const services = createTestServices();
  services.print.printToPdf.mockRejectedValue(new Error('write failed'));
  services.files.setFreeBytes(freeBytes);

  expect(await runExport(services, 'permit')).toEqual({ ok: false, error });
});

test('a print that finishes after a cancel is not shared', async () => {
  const services = createTestServices();
  const controller = new AbortController();
  services.print.printToPdf.mockImplementation(async () => {
    controller.abort();
    return Uint8Array.of(1);
  });

  await runExport(services, 'permit', controller.signal);

  expect(services.share.shareFile).not.toHaveBeenCalled();
});
