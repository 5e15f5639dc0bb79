import {
  formatCountdown,
  formatDate,
  formatRepeatDays,
  formatTime,
  formatTimeOfDay,
} from '@/domain/format';

const MINUTE_MS = 60_000;
const KATHMANDU = { getUtcOffsetMinutes: () => 345 };
const TUESDAY_EVENING_UTC = Date.parse('2027-01-12T19:00Z');

it.each([
  [0, '1 min'],
  [1, '1 min'],
  [MINUTE_MS + 1, '2 min'],
  [60 * MINUTE_MS, '1 h'],
  [432 * MINUTE_MS, '7 h 12 min'],
  [(49 * 60 + 5) * MINUTE_MS, '2 d 1 h 5 min'],
])('formats a countdown of %i ms as "%s"', (durationMs, expectedText) => {
  expect(formatCountdown(durationMs)).toBe(expectedText);
});

it.each([
  [0, false, '12:05 AM'],
  [7, false, '7:05 AM'],
  [12, false, '12:05 PM'],
  [0, true, '00:05'],
  [19, true, '19:05'],
])('formats hour %i with use24h=%s as "%s"', (hour, use24h, expectedText) => {
  expect(formatTimeOfDay({ hour, minute: 5 }, use24h)).toBe(expectedText);
});

it("formats a timestamp in the phone's zone", () => {
  expect(formatTime(TUESDAY_EVENING_UTC, KATHMANDU, true)).toBe('00:45');
});

it.each([
  ['weekday', 'Wednesday'],
  ['short', 'Wed 13 Jan'],
  ['long', 'Wednesday 13 January'],
] as const)("formats a %s date in the phone's zone", (style, expectedText) => {
  expect(formatDate(TUESDAY_EVENING_UTC, KATHMANDU, style)).toBe(expectedText);
});

it.each([
  [[], 'One time'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[0, 1, 2, 3, 4], 'Mon–Fri'],
  [[1, 2, 3], 'Tue–Thu'],
  [[5, 6], 'Sat, Sun'],
  [[0, 2, 4], 'Mon, Wed, Fri'],
])('formats the days %j as "%s"', (repeatDays, expectedText) => {
  expect(formatRepeatDays(repeatDays)).toBe(expectedText);
});
