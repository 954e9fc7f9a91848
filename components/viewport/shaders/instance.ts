/**
 * GPUs spend most of their time on overhead when an instance is a single quad. So one GL instance draws a batch of
 * atoms, bonds or faces, and the vertex shader reads the fields of each from a float texture.
 */
export const BATCH_SIZE = 128;
export const FLOATS_PER_TEXEL = 4;
/** Divisible by 1, 2 and 3 texels, so that no instance spans two rows. */
export const INSTANCE_TEXTURE_WIDTH = 1020;

/**
 * The stride of an interleaved array, a multiple of 4, and the offset of each field, in floats. A field followed by
 * at least three floats of its own is a vector, and starts on a multiple of 4.
 */
export type InstanceLayout = { readonly stride: number } & Readonly<Record<string, number>>;

/** Returns GLSL that declares each field of `layout` as a global, and `loadInstance()`, which fills them. */
export function declareInstance({ stride, ...offsets }: InstanceLayout): string {
  const fields = Object.entries(offsets).map(([name, offset]) => {
    const nextOffset = Math.min(stride, ...Object.values(offsets).filter((other) => other > offset));
    const isVector = nextOffset - offset >= 3;
    const components = isVector ? 'xyz' : 'xyzw'[offset % FLOATS_PER_TEXEL];
    return {
      name,
      type: isVector ? 'vec3' : 'float',
      source: `texel${Math.floor(offset / FLOATS_PER_TEXEL)}.${components}`,
    };
  });
  const texelCount = stride / FLOATS_PER_TEXEL;
  const fetches = Array.from(
    { length: texelCount },
    (_, index) => `vec4 texel${index} = texelFetch(uInstances, origin + ivec2(${index}, 0), 0);`,
  );
  return /* glsl */ `
uniform highp sampler2D uInstances;
uniform int uInstanceCount;

in vec3 position;
in float indexInBatch;

int instanceIndex;
${fields.map(({ name, type }) => `${type} ${name};`).join('\n')}

// Returns false for the unused end of the last batch.
bool loadInstance() {
  gl_Position = CULLED_POSITION;
  instanceIndex = gl_InstanceID * ${BATCH_SIZE} + int(indexInBatch);
  if (instanceIndex >= uInstanceCount) return false;
  int texelIndex = instanceIndex * ${texelCount};
  ivec2 origin = ivec2(texelIndex % ${INSTANCE_TEXTURE_WIDTH}, texelIndex / ${INSTANCE_TEXTURE_WIDTH});
  ${fetches.join('\n  ')}
  ${fields.map(({ name, source }) => `${name} = ${source};`).join('\n  ')}
  return true;
}
`;
}
