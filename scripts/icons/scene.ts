import { buildSkyStops } from '@/adapters/widget/scene-svg';
import { getHillsTransform, SUNRISE_SCENE, type SunriseLayout } from '@/constants/sunrise-scene';

const { sky, hills, hillsBoxSize } = SUNRISE_SCENE;

/** Extends one layout size beyond each edge, which covers the bleed of an adaptive icon. */
export function drawSky({ width, height }: SunriseLayout): string {
  const { x1, y1, x2, y2 } = sky.vector;
  return `<linearGradient id="sky" gradientUnits="userSpaceOnUse"
      x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">${buildSkyStops()}</linearGradient>
    <rect x="-1" y="-1" width="3" height="3" transform="scale(${width} ${height})"
      fill="url(#sky)" />`;
}

/** Each hill is mirrored at both sides and extended downward, overlapping to avoid a seam. */
export function drawHills(layout: SunriseLayout): string {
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
  return `<g transform="${getHillsTransform(layout)}">${shapes.join('')}</g>`;
}
