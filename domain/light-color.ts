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
    return Math.round(255 * (1 - (saturation / 100) * weight));
  });
  const digits = channels.map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** Returns the rounded hue and saturation of `colorHex` (`#RRGGBB`). A gray has a hue of 0. */
export function convertHexToLightColor(colorHex: string): LightColor {
  const parseChannel = (index: number): number => parseInt(colorHex.slice(index, index + 2), 16);
  const [red, green, blue] = [parseChannel(1), parseChannel(3), parseChannel(5)];
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  if (chroma === 0) return { hue: 0, saturation: 0 };

  let sector = 4 + (red - green) / chroma;
  if (max === red) sector = (6 + (green - blue) / chroma) % 6;
  else if (max === green) sector = 2 + (blue - red) / chroma;
  return { hue: Math.round(60 * sector), saturation: Math.round((100 * chroma) / max) };
}
