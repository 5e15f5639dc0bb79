import { SUNRISE_SCENE, type SunriseLayout } from '@/constants/sunrise-scene';

import { drawHills, drawSky } from './scene';
import { createSvg, type ViewBox } from './svg';

/** The part of the drawing that a launcher shows: the central 72 dp of an adaptive icon. */
const VISIBLE_BOX: ViewBox = { x: 0, y: 0, width: 132, height: 132 };
/** The 108 dp adaptive icon layer. Its 66 dp safe zone is a circle of radius 60.5 at (66, 66). */
const LAYER_BOX: ViewBox = { x: -33, y: -33, width: 198, height: 198 };
/** The silhouette plus the padding of a status bar icon. */
const SILHOUETTE_BOX: ViewBox = { x: 18, y: 17, width: 96, height: 96 };

const LAYOUT: SunriseLayout = {
  width: VISIBLE_BOX.width,
  height: VISIBLE_BOX.height,
  sun: { cx: 66, cy: 84, r: 22 },
  hillsHeight: 46,
};
const RAY_INNER_RADIUS = 32;
const RAYS = [
  { angleDeg: -69, outerRadius: 38 },
  { angleDeg: -46, outerRadius: 43 },
  { angleDeg: -23, outerRadius: 47 },
  { angleDeg: 0, outerRadius: 50 },
  { angleDeg: 23, outerRadius: 55 },
  { angleDeg: 46, outerRadius: 46 },
  { angleDeg: 69, outerRadius: 39 },
];

const HORIZON_PATH = 'M28 97C42 90 54 93 66 98S92 104 104 96';

function drawSun(color: string, rayWidth: number): string {
  const { cx, cy, r } = LAYOUT.sun;
  const rays = RAYS.map(
    ({ angleDeg, outerRadius }) =>
      `<path d="M0 ${-RAY_INNER_RADIUS}V${-outerRadius}" transform="rotate(${angleDeg})" />`,
  );
  return `<g transform="translate(${cx} ${cy})">
    <circle r="${r}" fill="${color}" />
    <g stroke="${color}" stroke-width="${rayWidth}" stroke-linecap="round">${rays.join('')}</g>
  </g>`;
}

const SKY = drawSky(LAYOUT);
const LANDSCAPE = drawSun(SUNRISE_SCENE.sunColor, 5) + drawHills(LAYOUT);

/** Android tints this by its alpha channel, so a transparent gap separates sun and horizon. */
const SILHOUETTE = `
  <mask id="above-horizon">
    <rect width="132" height="132" fill="white" />
    <path d="${HORIZON_PATH}V132H28Z" stroke="black" stroke-width="15" />
  </mask>
  <g mask="url(#above-horizon)">${drawSun('white', 6.5)}</g>
  <path d="${HORIZON_PATH}" fill="none" stroke="white" stroke-width="6.5"
    stroke-linecap="round" />`;

export const ICON_SVG = createSvg(VISIBLE_BOX, SKY + LANDSCAPE);
export const ADAPTIVE_BACKGROUND_SVG = createSvg(LAYER_BOX, SKY);
export const ADAPTIVE_FOREGROUND_SVG = createSvg(LAYER_BOX, LANDSCAPE);
export const ADAPTIVE_MONOCHROME_SVG = createSvg(LAYER_BOX, SILHOUETTE);
export const NOTIFICATION_ICON_SVG = createSvg(SILHOUETTE_BOX, SILHOUETTE);

/** A disc with its own sky, so that one image suits the light and the dark splash background. */
export const SPLASH_ICON_SVG = createSvg(
  VISIBLE_BOX,
  `<mask id="disc"><circle cx="66" cy="66" r="66" fill="white" /></mask>
  <g mask="url(#disc)">${SKY}${LANDSCAPE}</g>`,
);
