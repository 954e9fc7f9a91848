import { SEGMENT_LAYOUT } from '../../../src/utils/scene/types';
import { FRAGMENT_PRELUDE, VERTEX_PRELUDE, type ShaderSource } from './common';
import { declareInstance } from './instance';

/** A segment has one quad for each strand of a triple bond; `position.z` is the index of the strand. */
export const MAX_STRAND_COUNT = 3;

function declareVaryings(direction: 'in' | 'out'): string {
  return /* glsl */ `
// Pixels along and across the projected axis, from its start.
${direction} vec2 vOffset;
flat ${direction} vec3 vAxis;
flat ${direction} vec3 vStartColor;
flat ${direction} vec3 vEndColor;
flat ${direction} float vStartZ;
flat ${direction} float vRadius;
flat ${direction} float vSplit;
`;
}

/** `sizeSource` sets vRadius and strandSpacing in pixels. Strands lie side by side on screen, so none hides another. */
function createVertexShader(sizeSource: string): string {
  return /* glsl */ `${VERTEX_PRELUDE}${declareVaryings('out')}${declareInstance(SEGMENT_LAYOUT)}
void main() {
  if (!loadInstance()) return;
  float strandSpacing;
  ${sizeSource}
  vec3 startPixel = toPixelSpace(start);
  vAxis = toPixelSpace(end) - startPixel;
  // A segment seen end-on still needs a direction on screen.
  if (length(vAxis.xy) < 0.01) vAxis.xy = vec2(0.01, 0.0);
  float projectedLength = length(vAxis.xy);
  vec2 along = vAxis.xy / projectedLength;
  vec2 across = vec2(-along.y, along.x);

  vOffset = position.xy * (vRadius + 0.5) + vec2(position.x > 0.0 ? projectedLength : 0.0, 0.0);
  vStartZ = startPixel.z;
  vStartColor = unpackColor(startColor);
  vEndColor = unpackColor(endColor);
  vSplit = split;

  float strandOffset = (position.z - 0.5 * (order - 1.0)) * strandSpacing;
  vec2 corner = startPixel.xy + along * vOffset.x + across * (vOffset.y + strandOffset);
  gl_Position = position.z < order - 0.5 ? toClipSpace(vec3(corner, 0.0)) : CULLED_POSITION;
}`;
}

const SEGMENT_FRAGMENT_PRELUDE = /* glsl */ `${FRAGMENT_PRELUDE}${declareVaryings('in')}
float computeCoverage(float projectedLength) {
  return toCoverage(vRadius - distance(vOffset, vec2(clamp(vOffset.x, 0.0, projectedLength), 0.0)));
}

vec3 getColor(float fraction, float projectedLength) {
  return mix(vStartColor, vEndColor, toCoverage((fraction - vSplit) * max(projectedLength, 2.0)));
}
`;

/** Ray-cast cylinders with round ends, in the same two passes as the spheres. */
export const CYLINDER_SHADER: ShaderSource = {
  vertexShader: createVertexShader(/* glsl */ `
  // In angstroms. Together, the strands of a multiple bond are no wider than a fused stick.
  float strandRadius = order < 1.5 ? size : min(size, 0.3 * size + 0.033) * (order < 2.5 ? 1.0 : 0.72);
  vRadius = max(strandRadius * uPixelsPerAngstrom, 0.6);
  strandSpacing = (order < 2.5 ? 0.19 : 0.135) * uPixelsPerAngstrom;`),
  fragmentShader: /* glsl */ `${SEGMENT_FRAGMENT_PRELUDE}
void main() {
  float projectedLength = length(vAxis.xy);
  float coverage = computeCoverage(projectedLength);
#ifdef OUTLINE_PASS
  if (coverage <= 0.0 || coverage >= 1.0) discard;
#else
  if (coverage < 1.0) discard;
#endif

  // The ray meets the infinite cylinder above this fraction of the axis; clamping it gives the round ends.
  float heightAboveAxis = sqrt(max(vRadius * vRadius - vOffset.y * vOffset.y, 0.0));
  float fraction = clamp((vOffset.x + heightAboveAxis * vAxis.z / length(vAxis)) / projectedLength, 0.0, 1.0);
  vec2 unitOffset = (vOffset - vec2(fraction * projectedLength, 0.0)) / vRadius;
  vec2 along = vAxis.xy / projectedLength;
  vec3 normal = vec3(
    along * unitOffset.x + vec2(-along.y, along.x) * unitOffset.y,
    sqrt(max(1.0 - dot(unitOffset, unitOffset), 0.0))
  );

  float z = vStartZ + fraction * vAxis.z + vRadius * normal.z;
  vec3 color = shadeSurface(getColor(fraction, projectedLength), normal, 1.0);
  outputColor = coverage * vec4(applyFog(color, z), 1.0);
  gl_FragDepth = toDepth(z);
}`,
};

/** Unlit lines of a constant width in points; GL's own lines are one pixel wide and aliased. */
export const LINE_SHADER: ShaderSource = {
  vertexShader: createVertexShader(/* glsl */ `
  // Lines get thinner as the view zooms out, or they would fill a large structure.
  float thinning = clamp(uPixelsPerAngstrom / uPixelsPerPoint / 20.0, 0.45, 1.0);
  vRadius = max(0.5 * size * thinning * uPixelsPerPoint, 0.5);
  strandSpacing = 2.0 * vRadius + 0.1 * uPixelsPerAngstrom;`),
  fragmentShader: /* glsl */ `${SEGMENT_FRAGMENT_PRELUDE}
void main() {
  float projectedLength = length(vAxis.xy);
  float coverage = computeCoverage(projectedLength);
  if (coverage < 0.04) discard;

  float fraction = clamp(vOffset.x / projectedLength, 0.0, 1.0);
  float z = vStartZ + fraction * vAxis.z;
  outputColor = coverage * vec4(applyFog(getColor(fraction, projectedLength), z), 1.0);
  // An edge must lie in front of the faces that it borders, however steep they are.
  gl_FragDepth = toDepth(z + 4.0 * vRadius + 2.0 + 0.001 * uSceneRadiusPixels);
}`,
};
