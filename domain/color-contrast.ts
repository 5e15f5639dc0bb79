/** Arithmetic on `#RRGGBB` colors. Contrast is the ratio that WCAG 2 defines. */
export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

const MAX_CHANNEL = 255;
const ADJUSTMENT_STEP_COUNT = 20;

/** Returns red, green and blue, each from 0 to 1. */
export function parseChannels(colorHex: string): number[] {
  return [1, 3, 5].map((index) => parseInt(colorHex.slice(index, index + 2), 16) / MAX_CHANNEL);
}

/** Returns `#RRGGBB` for red, green and blue, each from 0 to 1. */
export function formatChannels(channels: readonly number[]): string {
  const bytes = channels.map((channel) => Math.round(channel * MAX_CHANNEL));
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** Applies `transform` to each channel (0-1) of `colorHex`. */
export function mapChannels(
  colorHex: string,
  transform: (channel: number, index: number) => number,
): string {
  return formatChannels(parseChannels(colorHex).map(transform));
}

/** Returns the color that results from drawing `overlayHex` at `opacity` (0-1) over `baseHex`. */
export function mixColors(baseHex: string, overlayHex: string, opacity: number): string {
  const overlayChannels = parseChannels(overlayHex);
  return mapChannels(
    baseHex,
    (channel, index) => channel + ((overlayChannels[index] ?? 0) - channel) * opacity,
  );
}

function computeLuminance(colorHex: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(colorHex).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns a ratio from 1 to 21. */
export function computeContrast(firstHex: string, secondHex: string): number {
  const luminances = [computeLuminance(firstHex), computeLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns black or white, whichever contrasts more with `backgroundHex`: at least 4.58. */
export function selectContrastingExtreme(backgroundHex: string): string {
  const isBlackBetter =
    computeContrast(BLACK, backgroundHex) > computeContrast(WHITE, backgroundHex);
  return isBlackBetter ? BLACK : WHITE;
}

/** Moves `colorHex` toward black or white until it has `minContrast` on `backgroundHex`. */
export function raiseContrast(
  colorHex: string,
  backgroundHex: string,
  minContrast: number,
): string {
  const extremeHex = selectContrastingExtreme(backgroundHex);
  for (let step = 0; step < ADJUSTMENT_STEP_COUNT; step++) {
    const candidateHex = mixColors(colorHex, extremeHex, step / ADJUSTMENT_STEP_COUNT);
    if (computeContrast(candidateHex, backgroundHex) >= minContrast) return candidateHex;
  }
  return extremeHex;
}
