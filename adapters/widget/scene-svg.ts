import { SUNRISE_SCENE, type SunriseLayout } from '@/constants/sunrise-scene';

/** Returns the sunrise as an SVG document, since a widget cannot host react-native-svg. */
export function buildSceneSvg({ width, height, sun, hillsHeight }: SunriseLayout): string {
  const { sky, glow, sunColor, hills, hillsBoxSize } = SUNRISE_SCENE;
  const { x1, y1, x2, y2 } = sky.vector;
  const skyStops = sky.stops.map(
    (stop) => `<stop offset="${stop.offset}" stop-color="${stop.color}"/>`,
  );
  const hillPaths = hills.map((hill) => `<path d="${hill.path}" fill="${hill.color}"/>`);
  const hillScale = `${width / hillsBoxSize} ${hillsHeight / hillsBoxSize}`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 ${width} ${height}">
    <defs>
      <linearGradient id="sky" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">
        ${skyStops.join('')}
      </linearGradient>
      <radialGradient id="glow">
        <stop offset="0" stop-color="${glow.color}" stop-opacity="${glow.opacity}"/>
        <stop offset="1" stop-color="${glow.color}" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>
    <circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r * glow.radiusInSunRadii}" fill="url(#glow)"/>
    <circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}" fill="${sunColor}"/>
    <g transform="translate(0 ${height - hillsHeight}) scale(${hillScale})">
      ${hillPaths.join('')}
    </g>
  </svg>`;
}
