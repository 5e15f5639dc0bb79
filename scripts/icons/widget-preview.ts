import { readFileSync } from 'node:fs';

import { buildSceneSvg } from '@/adapters/widget/scene-svg';
import { computeWidgetLayout, DEFAULT_WIDGET_SIZE } from '@/adapters/widget/widget-layout';
import { SUNRISE_SCENE } from '@/constants/sunrise-scene';

import { createSvg } from './svg';

const FONT_PATH = require.resolve('@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf');
const CONTENT = { weekday: 'Wednesday', time: '07:00' };
/** The baseline of each line. The launcher centers the lines, which SVG text cannot do. */
const BASELINES_Y = [31, 77];

const { scene, padding, cornerRadius, lines } = computeWidgetLayout(CONTENT, DEFAULT_WIDGET_SIZE);
const { width, height } = scene;
const textElements = lines.map(
  ({ text, fontSize }, index) =>
    `<text x="${padding}" y="${BASELINES_Y[index]}" font-size="${fontSize}">${text}</text>`,
);

export const WIDGET_PREVIEW_SVG = createSvg(
  { x: 0, y: 0, width, height },
  `<style>
    @font-face {
      font-family: Outfit;
      src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')});
    }
  </style>
  <mask id="corners"><rect width="${width}" height="${height}" rx="${cornerRadius}" fill="white" /></mask>
  <g mask="url(#corners)">${buildSceneSvg(scene)}</g>
  <g font-family="Outfit" fill="${SUNRISE_SCENE.textColor}">${textElements.join('')}</g>`,
);
