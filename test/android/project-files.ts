import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');
export const KOTLIN_DIRECTORY =
  'modules/alarm-runtime/android/src/main/java/app/dawnsong/alarmruntime';

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

export function readKotlinFile(name: string): string {
  return readProjectFile(`${KOTLIN_DIRECTORY}/${name}.kt`);
}

/** Returns the first capture group of every match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}
