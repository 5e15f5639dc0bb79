import { readFileSync } from 'node:fs';

import { createSvg } from './svg';

const FONT_PATH = require.resolve('@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf');

export const WIDGET_PREVIEW_SVG = createSvg(
  { x: 0, y: 0, width: 342, height: 112 },
  `<style>
    @font-face {
      font-family: Outfit;
      src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')});
    }
  </style>
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="140" y1="-45" x2="212" y2="160">
    <stop offset="0" stop-color="#1E1B4B" /><stop offset="0.5" stop-color="#55306B" />
    <stop offset="0.76" stop-color="#B0485A" /><stop offset="1" stop-color="#F59A52" />
  </linearGradient>
  <mask id="corners"><rect width="342" height="112" rx="28" fill="white" /></mask>
  <g mask="url(#corners)">
    <rect width="342" height="112" fill="url(#sky)" />
    <circle cx="282" cy="96" r="26" fill="#FFE3A8" />
    <path d="M0 94C70 70 130 104 210 100S310 90 342 84V112H0Z" fill="#4A2450" />
    <path d="M0 104C70 96 130 108 210 102S310 92 342 84V112H0Z" fill="#24173D" />
  </g>
  <g font-family="Outfit" fill="white">
    <text x="22" y="31" font-size="14">Wednesday</text>
    <text x="22" y="77" font-size="44">07:00</text>
  </g>`,
);
