import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path)
    throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`);
  return path;
}
