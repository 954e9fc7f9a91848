import { ATOM_LAYOUT } from '../../../src/utils/scene/types';
import { FRAGMENT_PRELUDE, VERTEX_PRELUDE, type ShaderSource } from './common';
import { declareInstance } from './instance';

/**
 * Ray-cast spheres on quads. Without OUTLINE_PASS it draws the fully covered pixels with their depth; with it, the
 * partly covered pixels of the outline, blended over everything opaque.
 */
export const SPHERE_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `${VERTEX_PRELUDE}${declareInstance(ATOM_LAYOUT)}
out vec2 vOffset;
flat out vec3 vColor;
flat out vec2 vSector;
flat out float vRadius;
flat out float vCenterZ;
flat out float vOcclusion;

void main() {
  if (!loadInstance()) return;
  vec3 centerPixel = toPixelSpace(center);
  vRadius = max(radius * uPixelsPerAngstrom, 0.75);
  vOffset = position.xy * (vRadius + 0.5);
  vCenterZ = centerPixel.z;
  vColor = unpackColor(color);
  vSector = vec2(sectorStart, sectorEnd);
  vOcclusion = occlusion;
  gl_Position = toClipSpace(centerPixel + vec3(vOffset, 0.0));
}`,
  fragmentShader: /* glsl */ `${FRAGMENT_PRELUDE}
in vec2 vOffset;
flat in vec3 vColor;
flat in vec2 vSector;
flat in float vRadius;
flat in float vCenterZ;
flat in float vOcclusion;

const float TURN = 6.2831853;

void main() {
  float radialDistance = length(vOffset);
  float coverage = toCoverage(vRadius - radialDistance);
#ifdef OUTLINE_PASS
  if (coverage <= 0.0 || coverage >= 1.0) discard;
#else
  if (coverage < 1.0) discard;
#endif

  vec2 unitOffset = vOffset / vRadius;
  vec3 normal = vec3(unitOffset, sqrt(max(1.0 - dot(unitOffset, unitOffset), 0.0)));
  // Neighbors shade the flanks of an atom more than the cap that faces the viewer.
  float exposure = pow(max(1.0 - vOcclusion * mix(1.15, 0.55, normal.z * normal.z), 0.12), 1.6);

  if (vSector.y - vSector.x < 0.999) {
    float turn = fract(atan(vOffset.x, vOffset.y + 1e-6) / TURN);
    if (turn < vSector.x || turn >= vSector.y) discard;
    // A thin dark seam separates the sectors and hides their aliased edge.
    float seamDistance = radialDistance * sin(TURN * min(min(turn - vSector.x, vSector.y - turn), 0.25));
    exposure *= mix(0.45, 1.0, smoothstep(0.0, 1.5, seamDistance));
  }

  float z = vCenterZ + vRadius * normal.z;
  outputColor = coverage * vec4(applyFog(shadeSurface(vColor, normal, exposure), z), 1.0);
#ifndef OUTLINE_PASS
  gl_FragDepth = toDepth(z);
#endif
}`,
};
