/**
 * Translucent surfaces are drawn without sorting, in three passes chosen by `uPass`: faintly for all layers, then the
 * depth of the nearest layer, then that layer's color. The passes share one program, so their depths agree exactly.
 */
import { TRIANGLE_LAYOUT } from '../../../src/utils/scene/types';
import { FRAGMENT_PRELUDE, VERTEX_PRELUDE, type ShaderSource } from './common';
import { declareInstance } from './instance';

export const TRANSLUCENT_PASS = { allLayers: 0, nearestLayer: 1 };

/** Flat-shaded triangles, one instance each. */
export const FACE_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `${VERTEX_PRELUDE}${declareInstance(TRIANGLE_LAYOUT)}
uniform int uPass;
uniform int uPolyhedronFaceCount;

out float vZ;
flat out vec3 vNormal;
flat out vec4 vColor;

void main() {
  if (!loadInstance()) return;
  vec3 corner = toPixelSpace(position.x > 0.5 ? second : position.y > 0.5 ? third : first);
  vec3 normal = uRotation * normalize(cross(second - first, third - first));
  vNormal = normal.z < 0.0 ? -normal : normal;
  vColor = vec4(unpackColor(color), opacity);
  vZ = corner.z;

  // Polyhedra come first in the buffer. The guide faces after them enclose the scene and never form the nearest layer.
  bool isPolyhedron = instanceIndex < uPolyhedronFaceCount;
  bool isNearestPass = uPass == ${TRANSLUCENT_PASS.nearestLayer};
  bool isDrawn = isPolyhedron ? isNearestPass == (normal.z >= 0.0) : !isNearestPass;
  // The nearest layer stands for all front faces, and must dominate for its shape to read.
  if (isNearestPass) vColor.a = min(1.4 * opacity, 1.0);
  else if (isPolyhedron) vColor.rgb *= 0.85;
  gl_Position = isDrawn ? toClipSpace(corner) : CULLED_POSITION;
}`,
  fragmentShader: /* glsl */ `${FRAGMENT_PRELUDE}
in float vZ;
flat in vec3 vNormal;
flat in vec4 vColor;

void main() {
  float key = 0.5 + 0.5 * dot(vNormal, KEY_DIRECTION);
  vec3 color = vColor.rgb * mix(1.4 * uAmbientLight, 1.2, key * key * key) + 0.3 * computeHighlight(vNormal);
  outputColor = vColor.a * vec4(applyFog(color, vZ), 1.0);
}`,
};

/** Smooth, glossy closed surfaces, such as the lobes of an orbital. */
export const SURFACE_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `${VERTEX_PRELUDE}
in vec3 position;
in vec3 normal;
in float color;

out vec3 vNormal;
out float vZ;
flat out vec3 vColor;

void main() {
  vec3 pixel = toPixelSpace(position);
  vNormal = uRotation * normal;
  vColor = unpackColor(color);
  vZ = pixel.z;
  gl_Position = toClipSpace(pixel);
}`,
  fragmentShader: /* glsl */ `${FRAGMENT_PRELUDE}
in vec3 vNormal;
in float vZ;
flat in vec3 vColor;

uniform int uPass;

void main() {
  vec3 normal = normalize(gl_FrontFacing ? vNormal : -vNormal);
  normal.z = abs(normal.z);
  float key = 0.5 + 0.5 * dot(normal, KEY_DIRECTION);
  vec3 color = applyFog(vColor * (0.42 + 0.62 * key * key), vZ);
  // Near the outline, the square of normal.z is proportional to the distance from it.
  float facing = normal.z * normal.z;
  float coverage = min(facing / max(1.5 * fwidth(facing), 1e-6), 1.0);

  if (uPass == ${TRANSLUCENT_PASS.allLayers}) {
    outputColor = 0.3 * coverage * vec4(0.8 * color, 1.0);
    return;
  }
  // A shell is more opaque where the ray grazes it, and its reflections do not fade with it.
  float opacity = coverage * mix(0.94, 0.56, smoothstep(0.0, 0.85, normal.z));
  outputColor = opacity * vec4(color, 1.0) + vec4(vec3(0.9 * computeHighlight(normal)), 0.0);
}`,
};
