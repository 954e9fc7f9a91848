import { FRAGMENT_PRELUDE, VERTEX_PRELUDE, type ShaderSource } from './common';

/**
 * A soft glow, at a depth behind everything else. It is opaque, since both platforms composite the GL surface by its
 * alpha.
 */
export const BACKGROUND_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `${VERTEX_PRELUDE}
in vec3 position;

void main() {
  gl_Position = vec4(position.xy, 0.9995, 1.0);
}`,
  fragmentShader: /* glsl */ `${FRAGMENT_PRELUDE}
uniform vec3 uBackgroundColor;
uniform vec2 uGlowCenter;
uniform float uGlowRadius;

void main() {
  float glow = uGlowRadius > 0.0 ? 1.0 - smoothstep(0.0, uGlowRadius, distance(gl_FragCoord.xy, uGlowCenter)) : 0.0;
  vec3 color = mix(uBackgroundColor, uGlowColor, glow);
  // Noise of under one 8-bit step hides banding and leaves a flat color unchanged.
  outputColor = vec4(color + (getPixelNoise() - 0.5) * 0.9 / 255.0, 1.0);
}`,
};
