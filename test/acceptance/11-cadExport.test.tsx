import { strFromU8, unzipSync } from 'fflate';
import { exportAndWait, openExportTab } from '../support/exportActions';
import { pressControl } from '../support/renderApp';

async function exportCadFile(name) {
  const services = await openExportTab();
  await pressControl('CAD', 'radio');
  await pressControl(name, 'radio');
  await exportAndWait();
  const [[uri, { mimeType }]] = services.share.shareFile.mock.calls;
  return { ...services.files.getFile(uri), mimeType };
}

test('exporting DXF writes a .dxf file and opens the share sheet', async () => {
  const { fileName, bytes } = await exportCadFile(/DXF/);

  expect(fileName).toBe('Test-deck-DXF-drawings.dxf');
  expect(strFromU8(bytes)).toContain('\nDIMENSION\n');
});

test('exporting OBJ shares its .obj and .mtl files in one ZIP', async () => {
  const { bytes, mimeType } = await exportCadFile(/OBJ/);

  expect(mimeType).toBe('application/zip');
  expect(Object.keys(unzipSync(bytes))).toEqual([
    'Test-deck-OBJ-model.obj',
    'Test-deck-OBJ-model.mtl',
  ]);
});
