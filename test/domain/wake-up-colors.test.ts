import * as fc from 'fast-check';

import { BLACK, computeContrast, mixColors, WHITE } from '@/domain/color-contrast';
import {
  computeFillColor,
  computeTextColor,
  createControlColors,
  IMAGE_SCRIM_OPACITY,
  NIGHT_CONTROL_COLORS,
  type ControlColors,
} from '@/domain/wake-up-colors';

const MIN_CONTRAST = 4.5;
const PARAMETERS = { seed: 1, numRuns: 2000 };

const colorArbitrary = fc
  .tuple(fc.nat(255), fc.nat(255), fc.nat(255))
  .map((bytes) => `#${Buffer.from(bytes).toString('hex')}`);

function computeLowestContrast(colors: ControlColors): number {
  return Math.min(
    computeContrast(colors.onContainer, colors.container),
    computeContrast(colors.onContainer, colors.containerHigh),
    computeContrast(colors.onContainer, colors.outline),
    computeContrast(colors.accent, colors.container),
    computeContrast(colors.onAccent, colors.accent),
    computeContrast(colors.onSnooze, colors.snooze),
  );
}

it.each([
  [BLACK, WHITE, 21],
  ['#767676', WHITE, 4.54],
  ['#0000FF', WHITE, 8.59],
  ['#FF0000', BLACK, 5.25],
])('computes the WCAG contrast of %s and %s as %d', (firstHex, secondHex, expectedContrast) => {
  expect(computeContrast(firstHex, secondHex)).toBeCloseTo(expectedContrast, 2);
});

it('mixes colors as a translucent layer does', () => {
  expect(mixColors('#000080', '#FF8000', 0.5)).toBe('#804040');
});

it('raises the fill from black to the chosen color, never darkening', () => {
  const property = fc.property(colorArbitrary, fc.nat(99), (colorHex, levelPct) => {
    const computeContrastAt = (pct: number) =>
      computeContrast(computeFillColor(colorHex, pct / 100), BLACK);
    expect(computeFillColor(colorHex, 0)).toBe(BLACK);
    expect(computeFillColor(colorHex, 1)).toBe(colorHex.toUpperCase());
    expect(computeContrastAt(levelPct + 1)).toBeGreaterThanOrEqual(computeContrastAt(levelPct));
  });
  fc.assert(property, PARAMETERS);
});

it('keeps text legible on every color at every level', () => {
  const property = fc.property(colorArbitrary, fc.nat(100), (colorHex, levelPct) => {
    const backgroundHex = computeFillColor(colorHex, levelPct / 100);
    const textHex = computeTextColor(colorHex, levelPct / 100);
    expect(computeContrast(textHex, backgroundHex)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
  fc.assert(property, PARAMETERS);
});

it('keeps the controls legible for every color', () => {
  const property = fc.property(colorArbitrary, (colorHex) => {
    expect(computeLowestContrast(createControlColors(colorHex))).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
  fc.assert(property, { ...PARAMETERS, examples: [[BLACK], [WHITE], ['#0000FF']] });
});

it('keeps the controls legible on the night surface', () => {
  expect(computeLowestContrast(NIGHT_CONTROL_COLORS)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

it('keeps white text legible over a white image', () => {
  const backgroundHex = mixColors(WHITE, BLACK, IMAGE_SCRIM_OPACITY);
  expect(computeContrast(WHITE, backgroundHex)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
