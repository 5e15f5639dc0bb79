/** Writes constants/licenses.json from the source map of an Android export: `npm run licenses`. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { collectLicenses, listShippedDirectories, PROJECT_ROOT } from './collect-licenses';

const OUTPUT_PATH = path.join(PROJECT_ROOT, 'constants/licenses.json');

async function generateLicenses(exportDirectory: string): Promise<void> {
  const readJson = (file: string) =>
    JSON.parse(readFileSync(path.join(exportDirectory, file), 'utf8'));
  const { sources } = readJson(`${readJson('metadata.json').fileMetadata.android.bundle}.map`);

  const json = JSON.stringify(collectLicenses(listShippedDirectories(sources)));
  const options = await resolveConfig(OUTPUT_PATH);
  writeFileSync(OUTPUT_PATH, await format(json, { ...options, filepath: OUTPUT_PATH }));
}

const exportDirectory = process.argv[2];
if (!exportDirectory) throw new Error('Usage: generate-licenses.ts <exportDirectory>');
void generateLicenses(exportDirectory);
