/** What expo-gl offers on iOS and Android, read from its C++ source. */
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

function matchInSources(extension: string, pattern: RegExp) {
  const directory = join(dirname(require.resolve('expo-gl/package.json')), 'common');
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .flatMap((fileName) => [...readFileSync(join(directory, fileName), 'utf8').matchAll(pattern)]);
}

export function listNativeGlMethods(): Set<string> {
  return new Set(matchInSources('.cpp', /^(?:SIMPLE_)?NATIVE_METHOD\(\s*(\w+)/gm).map(([, name]) => name));
}

export function readNativeGlConstants(): Record<string, number> {
  const matches = matchInSources('.def', /^GL_CONSTANT\((\w+)\) \/\* ?(-?\d+)/gm);
  return Object.fromEntries(matches.map(([, name, value]) => [name, Number(value)]));
}
