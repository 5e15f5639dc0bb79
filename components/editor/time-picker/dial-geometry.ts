/** Converts between the values of a time field and points on the dial, in dp from its top left. */
import type { TimeField } from './time-fields';

export const DIAL_SIZE = 256;
export const DIAL_CENTER = DIAL_SIZE / 2;
const OUTER_RADIUS = 104;
const INNER_RADIUS = 66;

export interface Point {
  x: number;
  y: number;
}

export interface DialScale {
  field: TimeField;
  use24h: boolean;
}

function getStepsPerTurn({ field }: DialScale): number {
  return field === 'hour' ? 12 : 60;
}

export function isOnInnerRing({ field, use24h }: DialScale, value: number): boolean {
  return field === 'hour' && use24h && value >= 12;
}

/** Returns the values that have a number on the dial. */
export function listDialValues({ field, use24h }: DialScale): number[] {
  if (field === 'minute') return Array.from({ length: 12 }, (_, index) => 5 * index);
  return Array.from({ length: use24h ? 24 : 12 }, (_, index) => (use24h ? index : index + 1));
}

export function computeDialPoint(scale: DialScale, value: number): Point {
  const angle = (2 * Math.PI * value) / getStepsPerTurn(scale);
  const radius = isOnInnerRing(scale, value) ? INNER_RADIUS : OUTER_RADIUS;
  return { x: DIAL_CENTER + radius * Math.sin(angle), y: DIAL_CENTER - radius * Math.cos(angle) };
}

/** Returns the value nearest to `point`, which may be outside the dial. */
export function computeDialValue(scale: DialScale, point: Point): number {
  const offsetX = point.x - DIAL_CENTER;
  const offsetY = DIAL_CENTER - point.y;
  const stepCount = getStepsPerTurn(scale);
  const turns = 1 + Math.atan2(offsetX, offsetY) / (2 * Math.PI);
  const step = Math.round(turns * stepCount) % stepCount;

  if (scale.field === 'minute') return step;
  if (!scale.use24h) return step || 12;
  return Math.hypot(offsetX, offsetY) < (OUTER_RADIUS + INNER_RADIUS) / 2 ? step + 12 : step;
}
