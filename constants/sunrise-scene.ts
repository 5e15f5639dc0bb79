/** The sun-and-hills drawing, in paint order: sky, glow, sun, hills. */
export const SUNRISE_SCENE = {
  /** A linear gradient. Coordinates are fractions of the bounding box. */
  sky: {
    vector: { x1: 0, y1: 0, x2: 0.55, y2: 1.4 },
    stops: [
      { offset: 0, color: '#1E1B4B' },
      { offset: 0.45, color: '#55306B' },
      { offset: 0.78, color: '#B0485A' },
      { offset: 1, color: '#F59A52' },
    ],
  },
  /** A radial gradient around the sun that fades from `opacity` to transparent. */
  glow: { color: '#FFC47A', opacity: 0.72, radiusInSunRadii: 3 },
  sunColor: '#FFE3A8',
  /** Back to front. Paths fill a square of `hillsBoxSize`, which each layout stretches. */
  hills: [
    { color: '#4A2550', path: 'M0 45C14 2 28 0 45 35S76 62 100 0V100H0Z' },
    { color: '#25193F', path: 'M0 73C18 56 28 66 42 74S76 34 100 58V100H0Z' },
  ],
  hillsBoxSize: 100,
  textColor: '#FFFFFF',
} as const;

export interface SunriseLayout {
  width: number;
  height: number;
  sun: { cx: number; cy: number; r: number };
  /** The hills span the full width and end at the bottom edge. */
  hillsHeight: number;
}

export const SUNRISE_LAYOUTS = {
  banner: { width: 358, height: 172, sun: { cx: 304, cy: 150, r: 32 }, hillsHeight: 40 },
  round: { width: 200, height: 200, sun: { cx: 100, cy: 128, r: 36 }, hillsHeight: 72 },
} as const satisfies Record<string, SunriseLayout>;

/** Returns the SVG transform that stretches the hills' square over the bottom of `layout`. */
export function getHillsTransform({ width, height, hillsHeight }: SunriseLayout): string {
  const { hillsBoxSize } = SUNRISE_SCENE;
  const scale = `${width / hillsBoxSize} ${hillsHeight / hillsBoxSize}`;
  return `translate(0 ${height - hillsHeight}) scale(${scale})`;
}
