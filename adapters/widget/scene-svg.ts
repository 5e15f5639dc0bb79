import { getHillsTransform, SUNRISE_SCENE, type SunriseLayout } from '@/constants/sunrise-scene';

export function buildSkyStops(): string {
  return SUNRISE_SCENE.sky.stops
    .map(({ offset, color }) => `<stop offset="${offset}" stop-color="${color}"/>`)
    .join('');
}

/** Returns the sunrise as an SVG document, since a widget cannot host react-native-svg. */
export function buildSceneSvg(layout: SunriseLayout): string {
  const { width, height, sun } = layout;
  const { sky, glow, sunColor, hills } = SUNRISE_SCENE;
  const { x1, y1, x2, y2 } = sky.vector;
  const hillPaths = hills.map((hill) => `<path d="${hill.path}" fill="${hill.color}"/>`);

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 ${width} ${height}">
    <defs>
      <linearGradient id="sky" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">
        ${buildSkyStops()}
      </linearGradient>
      <radialGradient id="glow">
        <stop offset="0" stop-color="${glow.color}" stop-opacity="${glow.opacity}"/>
        <stop offset="1" stop-color="${glow.color}" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>
    <circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r * glow.radiusInSunRadii}" fill="url(#glow)"/>
    <circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}" fill="${sunColor}"/>
    <g transform="${getHillsTransform(layout)}">
      ${hillPaths.join('')}
    </g>
  </svg>`;
}
