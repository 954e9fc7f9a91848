import { WebGLRenderTarget, type WebGLRenderer } from 'three';
import type { FramebufferEncoder } from '../../../src/data/services/framebuffer-encoder';
import type { Camera, ScreenRectangle } from '../../../src/utils/camera/camera';
import type { FrameView } from './uniforms';

const RESOLUTION_FACTOR = 2;

export interface CaptureRequest {
  readonly renderer: WebGLRenderer;
  readonly camera: Camera;
  /** The part of the view to capture, in points. */
  readonly region: ScreenRectangle;
  /** Draws the scene into the renderer's current target. Without `view`, draws it as on screen. */
  readonly draw: (view?: FrameView) => void;
  readonly encoder: FramebufferEncoder;
}

/** Draws the view offscreen, on a flat background as a figure needs, and returns it as a PNG file. */
export async function capturePng({ renderer, camera, region, draw, encoder }: CaptureRequest): Promise<Uint8Array> {
  const gl = renderer.getContext() as WebGL2RenderingContext;
  const pixelsPerPoint = Math.min(
    Math.ceil(RESOLUTION_FACTOR * renderer.getPixelRatio()),
    Math.floor(renderer.capabilities.maxTextureSize / Math.ceil(Math.max(region.width, region.height))),
  );
  const wholeRegion = { ...region, width: Math.ceil(region.width), height: Math.ceil(region.height) };
  const width = wholeRegion.width * pixelsPerPoint;
  const height = wholeRegion.height * pixelsPerPoint;

  const target = new WebGLRenderTarget(width, height);
  renderer.setRenderTarget(target);
  draw({ camera, region: wholeRegion, pixelsPerPoint, glowRadius: 0 });

  // The encoder needs a framebuffer object, and three keeps those of its render targets private.
  const framebuffer = gl.createFramebuffer();
  const colorBuffer = gl.createRenderbuffer();
  gl.bindRenderbuffer(gl.RENDERBUFFER, colorBuffer);
  gl.renderbufferStorage(gl.RENDERBUFFER, gl.RGBA8, width, height);
  gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, framebuffer);
  gl.framebufferRenderbuffer(gl.DRAW_FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.RENDERBUFFER, colorBuffer);
  gl.blitFramebuffer(0, 0, width, height, 0, 0, width, height, gl.COLOR_BUFFER_BIT, gl.NEAREST);
  renderer.setRenderTarget(null);
  target.dispose();
  // expo-gl queues calls until a frame ends, so this also submits the copy before the encoder reads it.
  draw();

  try {
    return await encoder.encodePng({ gl, framebuffer, width, height });
  } finally {
    gl.deleteFramebuffer(framebuffer);
    gl.deleteRenderbuffer(colorBuffer);
  }
}
