import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Command-line flags that stop Chromium's own background network requests. */
export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

/** Returns the path of the Chromium executable: CHROMIUM_PATH if set, else the first on PATH. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(
      configuredPath
        ? `CHROMIUM_PATH must name an existing file, received ${configuredPath}`
        : `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
