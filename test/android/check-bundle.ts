/** Exports the Android bundle, checks which files it contains and prints its bytecode size. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT } from './project-files';

const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|bench|scripts)\//;
/** Proves that the source map spells paths as the pattern expects, and that routes are bundled. */
const EXPECTED_SOURCES = ['/index.tsx', '/adapters/scheduler.ts', '/app/_layout.tsx'];

function exportBundle(outputDirectory: string): string {
  execFileSync(
    path.join(PROJECT_ROOT, 'node_modules/.bin/expo'),
    ['export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory],
    { cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata.android.bundle);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dawnsong-export-'));
try {
  const bundlePath = exportBundle(outputDirectory);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  const missingSources = EXPECTED_SOURCES.filter((source) => !sources.includes(source));
  assert.deepEqual(missingSources, [], `The Android bundle lacks ${missingSources.join(', ')}`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  assert.deepEqual(unshippedSources, [], `The Android bundle has ${unshippedSources.join(', ')}`);

  const sizeMb = (statSync(bundlePath).size / 1_000_000).toFixed(2);
  console.log(`Android bytecode: ${sizeMb} MB from ${sources.length} source files`);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
