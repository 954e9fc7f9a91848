/**
 * GLSL ES 3.00 shared by every shader. All geometry is computed in pixel space: x right and y up from the bottom left
 * of the drawing buffer, and z toward the viewer from the center of the scene. Outputs have premultiplied alpha.
 */
export interface ShaderSource {
  readonly vertexShader: string;
  readonly fragmentShader: string;
}

const UNIFORMS = /* glsl */ `
precision highp float;
precision highp int;

uniform mat3 uRotation;
uniform vec3 uSceneCenter;
uniform vec2 uSceneCenterPixel;
uniform float uPixelsPerAngstrom;
uniform float uPixelsPerPoint;
uniform vec2 uBufferSize;
uniform float uSceneRadiusPixels;
uniform float uFogStrength;
uniform float uAmbientLight;
uniform vec3 uGlowColor;

// Android's depth buffer has 16 bits, so the range is fitted to the scene. The margin is for depth offsets in points.
float toDepth(float z) {
  return clamp(0.5 - 0.5 * z / (1.1 * uSceneRadiusPixels + 16.0 * uPixelsPerPoint), 0.001, 0.999);
}
`;

export const VERTEX_PRELUDE = /* glsl */ `${UNIFORMS}
const vec4 CULLED_POSITION = vec4(0.0, 0.0, 2.0, 1.0);

vec3 toPixelSpace(vec3 world) {
  return vec3(uSceneCenterPixel, 0.0) + uPixelsPerAngstrom * (uRotation * (world - uSceneCenter));
}

vec4 toClipSpace(vec3 pixel) {
  return vec4(2.0 * pixel.xy / uBufferSize - 1.0, 2.0 * toDepth(pixel.z) - 1.0, 1.0);
}

vec3 unpackColor(float packedColor) {
  int bits = int(packedColor);
  return vec3(bits >> 16, (bits >> 8) & 255, bits & 255) / 255.0;
}
`;

export const FRAGMENT_PRELUDE = /* glsl */ `${UNIFORMS}
out vec4 outputColor;

const vec3 KEY_DIRECTION = vec3(-0.4575, 0.5795, 0.6745);
const vec3 KEY_HALF_VECTOR = vec3(-0.25, 0.3167, 0.915);

// The fraction of a pixel inside an edge, from the signed distance in pixels (positive inside).
float toCoverage(float signedDistance) {
  return clamp(signedDistance + 0.5, 0.0, 1.0);
}

// Interleaved gradient noise, from 0 to 1.
float getPixelNoise() {
  return fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715))));
}

vec3 applyFog(vec3 color, float z) {
  return mix(color, uGlowColor, uFogStrength * smoothstep(-0.35, 0.7, -z / uSceneRadiusPixels));
}

float computeHighlight(vec3 normal) {
  float alignment = max(dot(normal, KEY_HALF_VECTOR), 0.0);
  return 0.42 * pow(alignment, 170.0) + 0.085 * pow(alignment, 16.0);
}

// Key light, hemisphere fill, darkened rim and highlight, summed in linear light with a gamma of 2.
vec3 shadeSurface(vec3 color, vec3 normal, float exposure) {
  float key = max(dot(normal, KEY_DIRECTION) + 0.12, 0.0) / 1.12;
  float fill = uAmbientLight + 0.07 * normal.y;
  float rim = mix(0.42, 1.0, smoothstep(0.0, 0.6, normal.z));
  vec3 light = color * color * ((1.1 - 0.5 * uAmbientLight) * key + fill) * rim + computeHighlight(normal);
  return sqrt(light * exposure);
}
`;
