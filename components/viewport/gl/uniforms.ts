import { Matrix3, Uniform, Vector2, Vector3, type DataTexture } from 'three';
import { projectPoint, type Camera, type ScreenRectangle } from '../../../src/utils/camera/camera';
import type { SceneBounds } from '../../../src/utils/scene/types';
import type { ViewportPalette } from '../types';

/** How one frame maps the camera's screen coordinates to the drawing buffer. */
export interface FrameView {
  readonly camera: Camera;
  /** The part of the screen that the buffer covers, in points. */
  readonly region: ScreenRectangle;
  readonly pixelsPerPoint: number;
  /** In points; 0 for a flat background. */
  readonly glowRadius: number;
}

/** Fog grows with the radius of the scene: a small molecule needs little depth cueing. */
const HALF_FOG_RADIUS_ANGSTROM = 5;

/** The shaders work on sRGB values, so three's `Color`, which converts to linear light, is not used. */
function setColor(uniform: Uniform<Vector3>, hexColor: string): void {
  const bits = Number.parseInt(hexColor.slice(1), 16);
  uniform.value.set(bits >> 16, (bits >> 8) & 255, bits & 255).divideScalar(255);
}

/** The uniforms that all materials share, under their GLSL names. */
export class SharedUniforms {
  private fogStrength = 0;
  readonly values = {
    uRotation: new Uniform(new Matrix3()),
    uSceneCenter: new Uniform(new Vector3()),
    uSceneCenterPixel: new Uniform(new Vector2()),
    uSceneRadiusPixels: new Uniform(1),
    uPixelsPerAngstrom: new Uniform(1),
    uPixelsPerPoint: new Uniform(1),
    uBufferSize: new Uniform(new Vector2()),
    uGlowCenter: new Uniform(new Vector2()),
    uGlowRadius: new Uniform(1),
    uFogStrength: new Uniform(0),
    uAmbientLight: new Uniform(0),
    uBackgroundColor: new Uniform(new Vector3()),
    uGlowColor: new Uniform(new Vector3()),
    uTextColor: new Uniform(new Vector3()),
    uBadgeColor: new Uniform(new Vector3()),
    uSelectionColor: new Uniform(new Vector3()),
    uHiddenRingOpacity: new Uniform(0),
    uPolyhedronFaceCount: new Uniform(0),
    uFontAtlas: new Uniform<DataTexture | null>(null),
  };

  setPalette(palette: ViewportPalette): void {
    setColor(this.values.uBackgroundColor, palette.background);
    setColor(this.values.uGlowColor, palette.glow);
    setColor(this.values.uTextColor, palette.text);
    setColor(this.values.uBadgeColor, palette.badge);
    setColor(this.values.uSelectionColor, palette.selection);
    this.values.uAmbientLight.value = palette.ambientLight;
    this.fogStrength = palette.fogStrength;
  }

  setView({ camera, region, pixelsPerPoint, glowRadius }: FrameView, bounds: SceneBounds): void {
    const { values } = this;
    const setPixel = (uniform: Uniform<Vector2>, x: number, y: number): void => {
      uniform.value.set(x - region.x, region.y + region.height - y).multiplyScalar(pixelsPerPoint);
    };
    const sceneCenter = projectPoint(camera, bounds.center);
    const [right, up, toward] = camera.rotation;
    values.uRotation.value.set(...right, ...up, ...toward);
    values.uSceneCenter.value.set(...bounds.center);
    setPixel(values.uSceneCenterPixel, sceneCenter.x, sceneCenter.y);
    setPixel(values.uGlowCenter, camera.center.x, camera.center.y);
    values.uGlowRadius.value = glowRadius * pixelsPerPoint;
    values.uPixelsPerPoint.value = pixelsPerPoint;
    values.uPixelsPerAngstrom.value = camera.scale * pixelsPerPoint;
    values.uSceneRadiusPixels.value = Math.max(bounds.radius * camera.scale * pixelsPerPoint, 1);
    values.uBufferSize.value.set(region.width, region.height).multiplyScalar(pixelsPerPoint);
    values.uFogStrength.value = (this.fogStrength * bounds.radius) / (bounds.radius + HALF_FOG_RADIUS_ANGSTROM);
  }
}
