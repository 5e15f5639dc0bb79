import { isSilent, sortAlarms } from '@/domain/alarm';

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
