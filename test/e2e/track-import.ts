import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FrameLocator, Page } from '@playwright/test';

export interface SelectedFile {
  name: string;
  buffer: Buffer;
}

export function readMediaFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../fixtures/media', fileName));
}

export async function expandPreAlarmSection(app: Page | FrameLocator): Promise<void> {
  const header = app.getByRole('button', { name: /^Pre-alarm sound,/ });
  if ((await header.getAttribute('aria-expanded')) === 'false') await header.click();
}

/** Picks `files` in the browser's file chooser, for the track list that is expanded in `app`. */
export async function importTracks(
  page: Page,
  app: Page | FrameLocator,
  files: SelectedFile[],
): Promise<void> {
  await app.getByRole('button', { name: 'Add tracks' }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.getByRole('button', { name: /^From this phone/ }).click(),
  ]);
  await fileChooser.setFiles(files.map((file) => ({ ...file, mimeType: 'audio/mpeg' })));
}
