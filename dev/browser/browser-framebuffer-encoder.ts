import type { FramebufferEncoder } from '../../src/data/services/framebuffer-encoder';

/** In a browser, expo-gl's snapshot ignores the framebuffer that it is given and returns the canvas. */
export const browserFramebufferEncoder: FramebufferEncoder = {
  async encodePng({ gl, framebuffer, width, height }) {
    const pixels = new ImageData(width, height);
    gl.bindFramebuffer(gl.READ_FRAMEBUFFER, framebuffer);
    gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels.data);
    gl.bindFramebuffer(gl.READ_FRAMEBUFFER, null);

    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(await createImageBitmap(pixels, { imageOrientation: 'flipY' }), 0, 0);
    return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/png' })).arrayBuffer());
  },
};
