/** A stand-in for expo-gl's context, with only its methods and constants. It draws nothing. */
import { listNativeGlMethods, readNativeGlConstants } from './expo-gl-source';

const GL = readNativeGlConstants();
const MAX_LIMIT = 4096;
const TYPES = {
  float: GL.FLOAT,
  int: GL.INT,
  vec2: GL.FLOAT_VEC2,
  vec3: GL.FLOAT_VEC3,
  vec4: GL.FLOAT_VEC4,
  mat3: GL.FLOAT_MAT3,
  sampler2D: GL.SAMPLER_2D,
};

function listVariables(source: string, qualifier: string) {
  const declarations = source.matchAll(new RegExp(`^${qualifier} (?:highp )?(\\w+) (\\w+);`, 'gm'));
  return [...declarations].map(([, type, name]) => ({ name, type: TYPES[type], size: 1 }));
}

const listUniforms = ({ shaders }) => shaders.flatMap(({ source }) => listVariables(source, 'uniform'));
const listAttributes = ({ shaders }) => listVariables(shaders[0].source, 'in');

function getParameter(name: number) {
  if (name === GL.VERSION) return 'OpenGL ES 3.0';
  return name === GL.VIEWPORT || name === GL.SCISSOR_BOX ? new Int32Array(4) : MAX_LIMIT;
}

function getProgramParameter(program, name: number) {
  if (name === GL.ACTIVE_UNIFORMS) return listUniforms(program).length;
  return name === GL.ACTIVE_ATTRIBUTES ? listAttributes(program).length : true;
}

const METHODS = {
  getParameter,
  getProgramParameter,
  getContextAttributes: () => ({ alpha: true, depth: true, stencil: true, antialias: false }),
  getShaderPrecisionFormat: () => ({ precision: 23, rangeMin: 127, rangeMax: 127 }),
  getSupportedExtensions: () => [],
  getProgramInfoLog: () => '',
  getShaderInfoLog: () => '',
  createProgram: () => ({ shaders: [] }),
  shaderSource: (shader, source) => Object.assign(shader, { source }),
  attachShader: (program, shader) => program.shaders.push(shader),
  getActiveUniform: (program, index) => listUniforms(program)[index],
  getActiveAttrib: (program, index) => listAttributes(program)[index],
  getUniformLocation: () => ({}),
  getAttribLocation: (program, name) => listAttributes(program).findIndex((attribute) => attribute.name === name),
};

export function createNativeGlContext() {
  const calls: { name: string; values: unknown[] }[] = [];
  const gl = { ...GL, drawingBufferWidth: 1170, drawingBufferHeight: 2280 };
  let isDestroyed = false;
  for (const name of listNativeGlMethods()) {
    gl[name] = (...values) => {
      // expo-gl reports no loss of its context: every method then returns undefined.
      if (isDestroyed) return undefined;
      calls.push({ name, values });
      if (name in METHODS) return METHODS[name](...values);
      return name.startsWith('create') ? {} : null;
    };
  }
  return {
    gl,
    calls,
    countCalls: (name: string) => calls.filter((call) => call.name === name).length,
    destroy: () => void (isDestroyed = true),
  };
}
