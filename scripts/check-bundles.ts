/** Exports the release bundles and checks their sources and sizes. Run with `npm run check:bundles`. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const MAXIMUM_BYTECODE_BYTES = 8_500_000;
/** hermes-compiler ships no hermesc binary for Arm Linux. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

// A source map names each source by its path from the project directory, with a leading slash.
const ENTRY_SOURCE = '/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts)\/|^\/src\/.*\.test\.tsx?$/;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function exportBundles(): ExportMetadata {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--output-dir',
    OUTPUT_DIRECTORY,
    '--source-maps',
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, APP_VARIANT: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function reportFailure(platform: Platform, message: string): void {
  console.error(`${platform}: ${message}`);
  process.exitCode = 1;
}

function checkSources(platform: Platform, bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes(ENTRY_SOURCE)) {
    reportFailure(platform, `sources must include ${ENTRY_SOURCE}; the path format has changed`);
  }
  for (const source of sources) {
    if (FORBIDDEN_SOURCE_PATTERN.test(source)) {
      reportFailure(platform, `the release bundle must not contain ${source}`);
    }
  }
}

function checkSize(platform: Platform, bundlePath: string): void {
  const { size } = statSync(bundlePath);
  if (!HAS_HERMES_COMPILER) {
    console.log(`${platform}: ${formatMegabytes(size)} of JavaScript; bytecode size not checked`);
    return;
  }
  console.log(`${platform}: ${formatMegabytes(size)} of Hermes bytecode`);
  if (size > MAXIMUM_BYTECODE_BYTES) {
    reportFailure(
      platform,
      `bytecode must be at most ${MAXIMUM_BYTECODE_BYTES} bytes, received ${size}`,
    );
  }
}

const { fileMetadata } = exportBundles();
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  checkSources(platform, bundlePath);
  checkSize(platform, bundlePath);
}
