import { RING_LAYOUT } from '../../../src/utils/scene/types';
import { FRAGMENT_PRELUDE, VERTEX_PRELUDE, type ShaderSource } from './common';
import { declareInstance } from './instance';

/** Each ring has two quads: `position.z` is 0 for the ring, and 1 for a faint copy in front of everything. */
export const RING_QUAD_COUNT = 2;

export const RING_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `${VERTEX_PRELUDE}${declareInstance(RING_LAYOUT)}
uniform float uHiddenRingOpacity;
uniform int uPolyhedronFaceCount;

out vec2 vOffset;
flat out vec2 vRadii;
flat out float vOpacity;

void main() {
  if (!loadInstance()) return;
  float sphereRadius = radius * uPixelsPerAngstrom;
  float width = clamp(0.2 * sphereRadius, 1.4 * uPixelsPerPoint, 3.2 * uPixelsPerPoint);
  vRadii = vec2(sphereRadius - 0.5, sphereRadius + width);
  vOffset = position.xy * (vRadii.y + 0.5);

  // Level with the front of its sphere, a ring stays whole among touching neighbors. Among polyhedra it comes
  // further forward, to clear the faces around a selected center.
  float lift = 0.9 * sphereRadius + (uPolyhedronFaceCount > 0 ? 1.3 * uPixelsPerAngstrom : 0.0);
  bool isHiddenCopy = position.z > 0.5;
  vec3 corner = toPixelSpace(center) + vec3(vOffset, isHiddenCopy ? 1e9 : lift);
  vOpacity = isHiddenCopy ? uHiddenRingOpacity : 1.0;
  gl_Position = vOpacity > 0.0 ? toClipSpace(corner) : CULLED_POSITION;
}`,
  fragmentShader: /* glsl */ `${FRAGMENT_PRELUDE}
in vec2 vOffset;
flat in vec2 vRadii;
flat in float vOpacity;

uniform vec3 uSelectionColor;

void main() {
  float radialDistance = length(vOffset);
  float coverage = toCoverage(min(radialDistance - vRadii.x, vRadii.y - radialDistance));
  outputColor = coverage * vOpacity * vec4(uSelectionColor, 1.0);
}`,
};
