import { ATOM_LAYOUT } from '../../../src/utils/scene/types';
import { FRAGMENT_PRELUDE, VERTEX_PRELUDE, type ShaderSource } from './common';
import { declareInstance } from './instance';

/** A shadow is a stack of faint disks, so that it fades in with depth. `position.z` is the index of the disk. */
export const SHADOW_DISK_COUNT = 8;

/**
 * Soft contact shadows: each sphere darkens what lies behind it, shifted away from the key light. Shadows multiply, so
 * crevices and channels get darker with their depth.
 */
export const SHADOW_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `${VERTEX_PRELUDE}${declareInstance(ATOM_LAYOUT)}
out vec2 vUnitOffset;

void main() {
  if (!loadInstance()) return;
  float fraction = position.z / ${SHADOW_DISK_COUNT - 1}.0;
  // In radii of the sphere: deeper disks are wider and further shifted.
  vec3 offset = vec3(mix(1.4, 1.9, fraction) * position.xy, 0.1) + fraction * vec3(0.3, -0.38, -1.4);
  vUnitOffset = position.xy;
  // A site with several sectors casts one shadow.
  gl_Position =
    sectorStart > 0.0 ? CULLED_POSITION : toClipSpace(toPixelSpace(center) + radius * uPixelsPerAngstrom * offset);
}`,
  fragmentShader: /* glsl */ `${FRAGMENT_PRELUDE}
in vec2 vUnitOffset;

void main() {
  float opacity = 0.038 * (1.0 - smoothstep(0.3, 1.0, length(vUnitOffset)));
  // Without the noise, the 8-bit rounding of so faint a disk shows as rings.
  outputColor = vec4(0.0, 0.0, 0.0, opacity * (0.9 + 0.2 * getPixelNoise()));
}`,
};
