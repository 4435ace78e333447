/** Exports the iOS and Android bundles and checks that neither contains a file from dev/. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson<Result>(filePath: string): Result {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Result;
}

function exportBundles(outputDirectory: string): void {
  const platformFlags = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
  // The Hermes compiler has no binary for Linux on Arm, and bytecode does not affect the sources.
  execSync(
    `npx expo export ${platformFlags} --source-maps --no-bytecode --output-dir "${outputDirectory}"`,
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, stdio: 'inherit' }
  );
}

function checkBundleSources(outputDirectory: string, platform: Platform): void {
  const { fileMetadata } = readJson<ExportMetadata>(join(outputDirectory, 'metadata.json'));
  const sourceMapPath = join(outputDirectory, `${fileMetadata[platform].bundle}.map`);
  const { sources } = readJson<{ sources: string[] }>(sourceMapPath);

  // Proves that paths are relative to the repository root, which the filter below relies on.
  assert.ok(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.ok(devSources.length === 0, `The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} source files, none from dev/`);
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'isochron-bundles-'));
try {
  exportBundles(temporaryDirectory);
  for (const platform of PLATFORMS) {
    checkBundleSources(temporaryDirectory, platform);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
