import { readFileSync } from 'node:fs';

import { SUNRISE_SCENE, type SunriseLayout } from '@/constants/sunrise-scene';

import { drawGlow, drawHills, drawSky } from './scene';
import { createSvg } from './svg';

const FONT_PATH = require.resolve('@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf');
const LAYOUT: SunriseLayout = {
  width: 342,
  height: 112,
  sun: { cx: 282, cy: 96, r: 26 },
  hillsHeight: 30,
};
const { width, height, sun } = LAYOUT;

export const WIDGET_PREVIEW_SVG = createSvg(
  { x: 0, y: 0, width, height },
  `<style>
    @font-face {
      font-family: Outfit;
      src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')});
    }
  </style>
  <mask id="corners"><rect width="${width}" height="${height}" rx="28" fill="white" /></mask>
  <g mask="url(#corners)">
    ${drawSky(LAYOUT)}
    ${drawGlow(LAYOUT)}
    <circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}" fill="${SUNRISE_SCENE.sunColor}" />
    ${drawHills(LAYOUT)}
  </g>
  <g font-family="Outfit" fill="${SUNRISE_SCENE.textColor}">
    <text x="22" y="31" font-size="14">Wednesday</text>
    <text x="22" y="77" font-size="44">07:00</text>
  </g>`,
);
