import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

interface ControlMetrics {
  /** The height of Snooze and of the dismiss pills. */
  pillHeight: number;
  keyHeight: number;
  gap: number;
}

const REGULAR_METRICS: ControlMetrics = { pillHeight: 76, keyHeight: 60, gap: 20 };
const COMPACT_METRICS: ControlMetrics = { pillHeight: 64, keyHeight: 48, gap: 10 };

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

export function useControlMetrics(): ControlMetrics {
  return useIsCompactHeight() ? COMPACT_METRICS : REGULAR_METRICS;
}
