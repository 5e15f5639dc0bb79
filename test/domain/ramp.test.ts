import { computeRampValue } from '@/domain/ramp';

it.each([
  [0, 10],
  [150, 20],
  [900, 30],
])('clamps a ramp at %i ms to %i', (nowMs, expectedValue) => {
  const ramp = { startAtMs: 100, endAtMs: 200, startValue: 10, endValue: 30 };
  expect(computeRampValue(ramp, nowMs)).toBe(expectedValue);
});
