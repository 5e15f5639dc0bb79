import { SUNRISE_SCENE, type SunriseLayout } from '@/constants/sunrise-scene';

const { sky, glow, hills, hillsBoxSize } = SUNRISE_SCENE;

/** Extends one layout size beyond each edge, which covers the bleed of an adaptive icon. */
export function drawSky({ width, height }: SunriseLayout): string {
  const { x1, y1, x2, y2 } = sky.vector;
  const stops = sky.stops.map(
    ({ offset, color }) => `<stop offset="${offset}" stop-color="${color}" />`,
  );
  return `<linearGradient id="sky" gradientUnits="userSpaceOnUse"
      x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">${stops.join('')}</linearGradient>
    <rect x="-1" y="-1" width="3" height="3" transform="scale(${width} ${height})"
      fill="url(#sky)" />`;
}

export function drawGlow({ sun }: SunriseLayout): string {
  return `<radialGradient id="glow">
      <stop offset="0" stop-color="${glow.color}" stop-opacity="${glow.opacity}" />
      <stop offset="1" stop-color="${glow.color}" stop-opacity="0" />
    </radialGradient>
    <circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r * glow.radiusInSunRadii}"
      fill="url(#glow)" />`;
}

/** Each hill is mirrored at both sides and extended downward, overlapping to avoid a seam. */
export function drawHills({ width, height, hillsHeight }: SunriseLayout): string {
  const overlap = 0.2;
  const shapes = hills.map(
    ({ color, path }) => `<g fill="${color}">
      <path d="${path}" />
      <path d="${path}" transform="translate(${overlap}) scale(-1 1)" />
      <path d="${path}" transform="translate(${2 * hillsBoxSize - overlap}) scale(-1 1)" />
      <rect x="${-hillsBoxSize}" y="${hillsBoxSize - 1}"
        width="${3 * hillsBoxSize}" height="${2 * hillsBoxSize}" />
    </g>`,
  );
  const scale = `${width / hillsBoxSize} ${hillsHeight / hillsBoxSize}`;
  return `<g transform="translate(0 ${height - hillsHeight}) scale(${scale})">
    ${shapes.join('')}
  </g>`;
}
