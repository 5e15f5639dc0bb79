/** The colors of the wake-up screen, legible on every light color, image and brightness. */
import { DARK_COLORS } from '@/constants/colors';

import {
  BLACK,
  mapChannels,
  mixColors,
  raiseContrast,
  selectContrastingExtreme,
  WHITE,
} from './color-contrast';
import { computeBrightness } from './ring-outputs';
import type { Ring } from './ring-session';

/** Above the minimum of 4.5, which leaves a margin  for pressed states. */
const TARGET_CONTRAST = 7;

/** Text over an image is drawn on black at this opacity, which suffices for a white image. */
export const IMAGE_SCRIM_OPACITY = 0.6;

/** Every control is opaque, so its contrast does not depend on what is behind it. */
export interface ControlColors {
  /** The fill of the dismiss control and of secondary buttons. */
  container: string;
  onContainer: string;
  /** The keys of the keypad, which also carry `onContainer` text. */
  containerHigh: string;
  accent: string;
  onAccent: string;
  snooze: string;
  onSnooze: string;
  /** Borders, and the progress of a hold, which also carries `onContainer` text. */
  outline: string;
}

export const NIGHT_CONTROL_COLORS: ControlColors = {
  container: DARK_COLORS.surfaceContainerHigh,
  onContainer: DARK_COLORS.onSurface,
  containerHigh: mixColors(DARK_COLORS.surfaceContainerHigh, WHITE, 0.08),
  accent: DARK_COLORS.primary,
  onAccent: DARK_COLORS.onPrimary,
  snooze: DARK_COLORS.secondaryContainer,
  onSnooze: DARK_COLORS.onSecondaryContainer,
  outline: mixColors(DARK_COLORS.surfaceContainerHigh, DARK_COLORS.secondary, 0.2),
};

/** Returns a dark, saturated shade of `colorHex`. */
function createShade(colorHex: string): string {
  return mapChannels(colorHex, (channel) => 0.2 * channel ** 3);
}

export function createControlColors(lightColorHex: string): ControlColors {
  const container = createShade(lightColorHex);
  const containerHigh = mixColors(container, WHITE, 0.1);
  const tint = mixColors(lightColorHex, WHITE, 0.75);
  const accent = raiseContrast(mixColors(lightColorHex, WHITE, 0.2), container, TARGET_CONTRAST);
  return {
    container,
    onContainer: raiseContrast(tint, containerHigh, TARGET_CONTRAST),
    containerHigh,
    accent,
    onAccent: container,
    snooze: tint,
    onSnooze: container,
    outline: mixColors(container, accent, 0.3),
  };
}

/**
 * Returns how far the light has risen at `nowMs`, from 0 to 1, or null if it is off. It reaches 1
 * at the main time whatever `maxBrightness` is, since the backlight applies that.
 */
export function computeLightLevel(ring: Ring, nowMs: number): number | null {
  const brightness = computeBrightness(ring, nowMs);
  return brightness === null ? null : brightness / ring.alarm.screenLight.maxBrightness;
}

/**
 * Returns `lightColorHex` dimmed to `level` (0-1). Its weaker channels rise later, so that amber
 * passes through ember and orange instead of brown.
 */
export function computeFillColor(lightColorHex: string, level: number): string {
  return mapChannels(lightColorHex, (channel) => channel * level ** (2 - channel));
}

/** Returns the color of text that is drawn directly on the fill. */
export function computeTextColor(lightColorHex: string, level: number): string {
  const backgroundHex = computeFillColor(lightColorHex, level);
  const preferredHex =
    selectContrastingExtreme(backgroundHex) === BLACK
      ? createShade(lightColorHex)
      : mixColors(lightColorHex, '#BBBBBB', 0.3);
  return raiseContrast(preferredHex, backgroundHex, TARGET_CONTRAST);
}
