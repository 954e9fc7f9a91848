import { File } from 'expo-file-system';
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';

interface FramebufferImage {
  readonly gl: WebGL2RenderingContext;
  readonly framebuffer: WebGLFramebuffer;
  readonly width: number;
  readonly height: number;
}

export interface FramebufferEncoder {
  encodePng(image: FramebufferImage): Promise<Uint8Array>;
}

/** Uses the platform's encoder, off the JavaScript thread: deflating a picture on Hermes takes several seconds. */
export const nativeFramebufferEncoder: FramebufferEncoder = {
  async encodePng({ gl, framebuffer, width, height }) {
    const snapshot = await GLView.takeSnapshotAsync(gl as ExpoWebGLRenderingContext, {
      framebuffer,
      rect: { x: 0, y: 0, width, height },
      format: 'png',
    });
    const file = new File(snapshot.localUri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
