// Exports the iOS and Android bundles and fails if either holds a module that must not ship.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_MODULES = {
  'development tooling': /^\/?(dev|tests|benchmarks)\//,
  'a library of the WebView pages': /node_modules\/(openchemlib|@spglib)\//,
};
/** One copy of three is either three.cjs, or three.core.js with three.module.js. */
const THREE_CORE = /node_modules\/three\/(build\/three\.(cjs|core\.js|core\.min\.js)|src\/constants\.js)$/;

function listModules(platform) {
  const directory = join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources);
}

function listFaults(modules) {
  const faults = Object.entries(FORBIDDEN_MODULES).flatMap(([reason, pattern]) =>
    modules.filter((path) => pattern.test(path)).map((path) => `${path} is ${reason}`),
  );
  const threeCopies = modules.filter((path) => THREE_CORE.test(path));
  if (threeCopies.length !== 1) faults.push(`expected one copy of three, found [${threeCopies}]`);
  if (!modules.some((path) => /^\/?AppRoot\.tsx$/.test(path))) faults.push('the source map does not list /AppRoot.tsx');
  return faults;
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync('npx', ['expo', 'export', ...platformArguments, ...bytecodeArguments, '--source-maps'], {
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const modules = listModules(platform);
  const faults = listFaults(modules);
  console.log(`${platform}: ${modules.length} modules, ${faults.length} faults`);
  for (const fault of faults) console.error(`  ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}
