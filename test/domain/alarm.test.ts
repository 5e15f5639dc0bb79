import { isSilent, sortAlarms } from '@/domain/alarm';
import { getUserMessage, UserFacingError } from '@/domain/errors';
import { computeRampValue } from '@/domain/ramp';

it('sorts alarms by time of day, then by age', () => {
  const expectedOrder = [
    { hour: 6, minute: 45, createdAt: 4 },
    { hour: 7, minute: 0, createdAt: 2 },
    { hour: 7, minute: 0, createdAt: 3 },
    { hour: 7, minute: 30, createdAt: 1 },
  ];
  expect(sortAlarms([2, 3, 1, 0].map((index) => expectedOrder[index]))).toEqual(expectedOrder);
});

it.each([
  { volume: 0, vibrate: false, expectedSilent: true },
  { volume: 0, vibrate: true, expectedSilent: false },
  { volume: 1, vibrate: false, expectedSilent: false },
])(
  'is silent=$expectedSilent at volume $volume, vibrate=$vibrate',
  ({ expectedSilent, ...mainSound }) => {
    expect(isSilent({ mainSound })).toBe(expectedSilent);
  },
);

it.each([
  [0, 10],
  [150, 20],
  [900, 30],
])('clamps a ramp at %i ms to %i', (nowMs, expectedValue) => {
  const ramp = { startAtMs: 100, endAtMs: 200, startValue: 10, endValue: 30 };
  expect(computeRampValue(ramp, nowMs)).toBe(expectedValue);
});

it.each([
  [new UserFacingError('count=3', 'Too many.'), 'Too many.'],
  [new Error('count=3'), 'Something went wrong. Please try again.'],
])('never shows the developer message of %s', (error, expectedMessage) => {
  expect(getUserMessage(error)).toBe(expectedMessage);
});
