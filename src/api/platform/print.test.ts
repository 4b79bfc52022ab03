import { Directory, File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { print } from './print';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Paths: {}, File: jest.fn(), Directory: jest.fn() }));

const JOB = { html: '<p>Deck</p>', widthPt: 1224, heightPt: 792 };

test('the printed file is read and then deleted', async () => {
  const file = { bytes: async () => Uint8Array.of(7), delete: jest.fn() };
  File.mockImplementation(() => file);
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });

  expect(await print.printToPdf(JOB)).toEqual(Uint8Array.of(7));
  expect(file.delete).toHaveBeenCalled();
});

test('a failed print leaves no partial file', async () => {
  const directory = { exists: true, delete: jest.fn() };
  Directory.mockImplementation(() => directory);
  printToFileAsync.mockRejectedValue(new Error('write failed'));

  await expect(print.printToPdf(JOB)).rejects.toThrow('write failed');
  expect(directory.delete).toHaveBeenCalled();
});
