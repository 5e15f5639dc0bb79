import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../find-chromium';
import {
  ADAPTIVE_BACKGROUND_SVG,
  ADAPTIVE_FOREGROUND_SVG,
  ADAPTIVE_MONOCHROME_SVG,
  ICON_SVG,
  NOTIFICATION_ICON_SVG,
  SPLASH_ICON_SVG,
} from './app-icon';
import { WIDGET_PREVIEW_SVG } from './widget-preview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');

/** Each image's height follows from `widthPx` and the aspect ratio of its view box. */
const IMAGES = [
  { fileName: 'icon.png', svg: ICON_SVG, widthPx: 1024 },
  { fileName: 'adaptive-icon-background.png', svg: ADAPTIVE_BACKGROUND_SVG, widthPx: 1024 },
  { fileName: 'adaptive-icon-foreground.png', svg: ADAPTIVE_FOREGROUND_SVG, widthPx: 1024 },
  { fileName: 'adaptive-icon-monochrome.png', svg: ADAPTIVE_MONOCHROME_SVG, widthPx: 1024 },
  { fileName: 'notification-icon.png', svg: NOTIFICATION_ICON_SVG, widthPx: 96 },
  { fileName: 'splash-icon.png', svg: SPLASH_ICON_SVG, widthPx: 1024 },
  { fileName: 'widget-preview.png', svg: WIDGET_PREVIEW_SVG, widthPx: 1026 },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
    for (const { fileName, svg, widthPx } of IMAGES) {
      await page.setContent(`<body style="margin: 0; width: ${widthPx}px">${svg}</body>`);
      await page
        .locator('body > svg')
        .screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
