import { GLYPH_LAYOUT, LABEL_FONT_GRID, LABEL_KIND } from '../gl/label-layout';
import { FRAGMENT_PRELUDE, VERTEX_PRELUDE, type ShaderSource } from './common';
import { declareInstance } from './instance';

const { cellSize, fontSize, distanceRange, columnCount, rowCount } = LABEL_FONT_GRID;

/** Text from a signed-distance-field font, one instance a glyph, with a halo that keeps it legible on any atom. */
export const LABEL_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `${VERTEX_PRELUDE}${declareInstance(GLYPH_LAYOUT)}
uniform int uPolyhedronFaceCount;
uniform vec3 uTextColor;
uniform vec3 uBadgeColor;

out vec2 vAtlasPosition;
out vec2 vOffsetTexels;
flat out int vIsBadge;
flat out vec4 vColor;
flat out float vPixelsPerTexel;

void main() {
  if (!loadInstance()) return;
  float pointsPerAngstrom = uPixelsPerAngstrom / uPixelsPerPoint;
  float sphereRadius = radius * uPixelsPerAngstrom;
  bool isGuide = int(kind) == ${LABEL_KIND.guide};
  bool isBadge = int(kind) == ${LABEL_KIND.badge};

  // Atom labels shrink with the view and fade out before they would overlap their neighbors.
  float emPixels = uPixelsPerPoint * (isGuide || isBadge ? 13.0 : clamp(0.42 * pointsPerAngstrom, 9.0, 15.0));
  vColor = vec4(isBadge ? uBadgeColor : uTextColor, isGuide ? 1.0 : smoothstep(10.0, 12.0, pointsPerAngstrom));
  vPixelsPerTexel = emPixels / ${fontSize}.0;

  vOffsetTexels = position.xy * 0.5 * ${cellSize}.0;
  vIsBadge = isBadge ? 1 : 0;
  vec2 offset = vec2(offsetEm * emPixels, 0.0) + vOffsetTexels * vPixelsPerTexel;
  vec2 cell = vec2(int(glyphIndex) % ${columnCount}, int(glyphIndex) / ${columnCount});
  vAtlasPosition = (cell + 0.5 + vec2(0.5, -0.5) * position.xy) / vec2(${columnCount}, ${rowCount});

  // An atom label must clear the bonds or polyhedron of its atom. Nothing hides the few badges and guide labels.
  float clearanceAngstrom = isBadge || isGuide ? 1e6 : uPolyhedronFaceCount > 0 ? 1.8 : 0.4;
  vec3 corner = toPixelSpace(anchor) + vec3(offset, sphereRadius + clearanceAngstrom * uPixelsPerAngstrom);
  gl_Position = vColor.a > 0.0 ? toClipSpace(corner) : CULLED_POSITION;
}`,
  fragmentShader: /* glsl */ `${FRAGMENT_PRELUDE}
in vec2 vAtlasPosition;
in vec2 vOffsetTexels;
flat in int vIsBadge;
flat in vec4 vColor;
flat in float vPixelsPerTexel;

uniform highp sampler2D uFontAtlas;
uniform vec3 uBackgroundColor;

void main() {
  float distanceTexels = (texture(uFontAtlas, vAtlasPosition).r - 0.5) * 2.0 * ${distanceRange}.0;
  float glyph = toCoverage(distanceTexels * vPixelsPerTexel);
  if (vIsBadge == 1) {
    float depthInDisk = (0.5 * ${cellSize}.0 - length(vOffsetTexels)) * vPixelsPerTexel - 0.5;
    float fill = toCoverage(depthInDisk - uPixelsPerPoint) * (1.0 - glyph);
    outputColor = vColor.a * toCoverage(depthInDisk) * vec4(mix(uBackgroundColor, vColor.rgb, fill), 1.0);
    return;
  }
  float halo = 0.72 * smoothstep(-3.4, -1.2, distanceTexels);
  outputColor = vColor.a * mix(halo * vec4(uBackgroundColor, 1.0), vec4(vColor.rgb, 1.0), glyph);
}`,
};
