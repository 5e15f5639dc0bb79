import { formatChannels, parseChannels } from './color-contrast';

/** A screen light color at full HSV value. Its brightness is a separate setting. */
export interface LightColor {
  /** Degrees, 0-360. */
  hue: number;
  /** Percent, 0-100. */
  saturation: number;
}

/** Returns `#RRGGBB`, by the HSV to RGB formula with a value of 1. */
export function convertLightColorToHex({ hue, saturation }: LightColor): string {
  const channels = [5, 3, 1].map((sectorOffset) => {
    const sector = (sectorOffset + hue / 60) % 6;
    const weight = Math.max(0, Math.min(sector, 4 - sector, 1));
    return 1 - (saturation / 100) * weight;
  });
  return formatChannels(channels);
}

/** Returns the rounded hue and saturation of `colorHex` (`#RRGGBB`). A gray has a hue of 0. */
export function convertHexToLightColor(colorHex: string): LightColor {
  const [red = 0, green = 0, blue = 0] = parseChannels(colorHex);
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  if (chroma === 0) return { hue: 0, saturation: 0 };

  let sector = 4 + (red - green) / chroma;
  if (max === red) sector = (6 + (green - blue) / chroma) % 6;
  else if (max === green) sector = 2 + (blue - red) / chroma;
  return { hue: Math.round(60 * sector), saturation: Math.round((100 * chroma) / max) };
}
