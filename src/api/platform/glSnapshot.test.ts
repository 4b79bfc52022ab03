import { File } from 'expo-file-system';
import { GLView } from 'expo-gl';

import { readExpoGlMethods } from '../../../test/support/expoGlMethods';
import { glSnapshot } from './glSnapshot';

jest.mock('expo-gl', () => ({
  GLView: { takeSnapshotAsync: jest.fn(async () => ({ localUri: 'file:///snapshot.png' })) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ bytes: async () => Uint8Array.of(1, 2), delete: jest.fn() })),
}));

/** Has only the methods that expo-gl implements, so calling any other throws. */
function createContext() {
  const methods = Object.fromEntries(
    [...readExpoGlMethods().keys()].map((name) => [name, jest.fn()]),
  );
  return {
    ...methods,
    createFramebuffer: () => ({ id: 7 }),
    drawingBufferWidth: 800,
    drawingBufferHeight: 1000,
  };
}

test('the snapshot is read from a full-size copy of the frame', async () => {
  const gl = createContext();
  expect(await glSnapshot.capturePng(gl)).toEqual(Uint8Array.of(1, 2));
  expect(GLView.takeSnapshotAsync).toHaveBeenLastCalledWith(gl, {
    framebuffer: { id: 7 },
    rect: { x: 0, y: 0, width: 800, height: 1000 },
    format: 'png',
  });
});

test('the temporary file is deleted', async () => {
  await glSnapshot.capturePng(createContext());
  expect(jest.mocked(File).mock.results.at(-1).value.delete).toHaveBeenCalledTimes(1);
});

test('a failed snapshot still deletes the framebuffer', async () => {
  const gl = createContext();
  jest.mocked(GLView.takeSnapshotAsync).mockRejectedValueOnce(new Error('write failed'));
  await expect(glSnapshot.capturePng(gl)).rejects.toThrow('write failed');
  expect(gl.deleteFramebuffer).toHaveBeenCalledWith({ id: 7 });
});
