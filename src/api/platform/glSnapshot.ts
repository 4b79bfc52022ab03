import { File } from 'expo-file-system';
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';

import type { GlSnapshotService } from '../services';

/**
 * The view's own framebuffer cannot be relied on for reading: on iOS it is multisampled, and on
 * Android a buffer swap may discard it. So the frame is first copied to a plain framebuffer.
 */
async function capturePng(gl: ExpoWebGLRenderingContext): Promise<Uint8Array> {
  const { drawingBufferWidth: width, drawingBufferHeight: height } = gl;
  const renderbuffer = gl.createRenderbuffer();
  const framebuffer = gl.createFramebuffer();
  gl.bindRenderbuffer(gl.RENDERBUFFER, renderbuffer);
  gl.renderbufferStorage(gl.RENDERBUFFER, gl.RGBA8, width, height);
  gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, framebuffer);
  gl.framebufferRenderbuffer(
    gl.DRAW_FRAMEBUFFER,
    gl.COLOR_ATTACHMENT0,
    gl.RENDERBUFFER,
    renderbuffer,
  );
  gl.blitFramebuffer(0, 0, width, height, 0, 0, width, height, gl.COLOR_BUFFER_BIT, gl.NEAREST);
  gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, null);
  gl.flushEXP();

  try {
    const rect = { x: 0, y: 0, width, height };
    const { localUri } = await GLView.takeSnapshotAsync(gl, { framebuffer, rect, format: 'png' });
    const file = new File(localUri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  } finally {
    gl.deleteFramebuffer(framebuffer);
    gl.deleteRenderbuffer(renderbuffer);
  }
}

export const glSnapshot: GlSnapshotService = { capturePng };
