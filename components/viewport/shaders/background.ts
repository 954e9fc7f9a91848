import { FRAGMENT_PRELUDE, VERTEX_PRELUDE, type ShaderSource } from './common';

/** A soft glow behind the structure. It is opaque, since both platforms composite the GL surface by its alpha. */
export const BACKGROUND_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `${VERTEX_PRELUDE}
in vec3 position;

void main() {
  gl_Position = vec4(position.xy, 0.0, 1.0);
}`,
  fragmentShader: /* glsl */ `${FRAGMENT_PRELUDE}
uniform vec3 uBackgroundColor;
uniform vec3 uGlowColor;
uniform vec2 uGlowCenter;
uniform float uGlowRadius;

void main() {
  float glow = uGlowRadius > 0.0 ? 1.0 - smoothstep(0.0, uGlowRadius, distance(gl_FragCoord.xy, uGlowCenter)) : 0.0;
  vec3 color = mix(uBackgroundColor, uGlowColor, glow);
  // Interleaved gradient noise of under one 8-bit step hides banding and leaves a flat color unchanged.
  float noise = fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715))));
  outputColor = vec4(color + (noise - 0.5) * 0.9 / 255.0, 1.0);
}`,
};
