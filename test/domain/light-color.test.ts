import { convertHexToLightColor, convertLightColorToHex } from '@/domain/light-color';

it.each([
  ['#FFFFFF', 0, 0],
  ['#FF0000', 0, 100],
  ['#80FF80', 120, 50],
  ['#0080FF', 210, 100],
  ['#FF0080', 330, 100],
])('converts between %s and hue=%d, saturation=%d', (colorHex, hue, saturation) => {
  expect(convertLightColorToHex({ hue, saturation })).toBe(colorHex);
  expect(convertHexToLightColor(colorHex)).toEqual({ hue, saturation });
});
