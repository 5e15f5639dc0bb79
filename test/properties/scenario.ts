/** The generator of scenarios: a few alarms close together, and some mornings of random steps. */
import * as fc from 'fast-check';

import { LIST_NAMES, type AlarmOptions } from './model/state';

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

const TIME_ZONES = [
  'Europe/Berlin',
  'Europe/London',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** The first morning: plain days, midnights, and the hours around DST changes. */
const startArbitrary = fc.constantFrom(
  { timeZone: 'Europe/Berlin', localTime: '2027-01-13T07:00' },
  { timeZone: 'Europe/London', localTime: '2027-12-31T23:58' },
  { timeZone: 'Asia/Kathmandu', localTime: '2027-06-04T06:30' },
  { timeZone: 'Europe/Berlin', localTime: '2027-03-27T02:30' },
  { timeZone: 'Europe/Berlin', localTime: '2027-03-28T01:58' },
  { timeZone: 'Europe/Berlin', localTime: '2027-10-31T02:57' },
  { timeZone: 'America/New_York', localTime: '2027-11-06T01:30' },
  { timeZone: 'Australia/Lord_Howe', localTime: '2027-10-02T02:27' },
);

const volumeArbitrary = fc.integer({ min: 0, max: 100 });
const optionsArbitrary: fc.Arbitrary<AlarmOptions> = fc.record({
  intervalsMin: fc.record({
    preAlarm: fc.constantFrom(0, 1, 2, 3, 5, 20),
    screenLight: fc.constantFrom(0, 0, 1, 4, 15),
    flashLight: fc.constantFrom(0, 0, 1, 2),
  }),
  startVolume: volumeArbitrary,
  endVolume: volumeArbitrary,
  mainVolume: volumeArbitrary,
  vibrate: fc.boolean(),
  maxBrightness: fc.integer({ min: 10, max: 100 }),
  flashPattern: fc.constantFrom('steady', 'blink'),
  snoozeMin: fc.constantFrom(1, 2, 5, 12),
  maxSnoozes: fc.constantFrom(0, 1, 2),
  volumeKeyAction: fc.constantFrom('none', 'snooze', 'dismiss'),
});

const repeatDaysArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constant([0, 1, 2, 3, 4, 5, 6]) },
  { weight: 1, arbitrary: fc.constant([]) },
  { weight: 1, arbitrary: fc.subarray([0, 1, 2, 3, 4, 5, 6]) },
);

const alarmArbitrary = fc.record({
  minutesAfterStart: fc.constantFrom(0, 0, 1, 2, 5, 11),
  repeatDays: repeatDaysArbitrary,
  options: optionsArbitrary,
  trackCount: fc.integer({ min: 1, max: 4 }),
});

function createActionArbitrary<const Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc.record<Fields>(fields).map((values) => ({ type, ...values }));
  return { weight, arbitrary };
}

const alarmIndex = fc.nat(3);
const listName = fc.constantFrom(...LIST_NAMES);
const isFailing = fc.constantFrom(true, true, false);

const editArbitrary = fc.oneof(
  createActionArbitrary(3, 'setTime', { alarmIndex, minutesFromNow: fc.nat(6) }),
  createActionArbitrary(2, 'setOptions', { alarmIndex, options: optionsArbitrary }),
  createActionArbitrary(1, 'setRepeatDays', { alarmIndex, repeatDays: repeatDaysArbitrary }),
  createActionArbitrary(1, 'editTracks', { alarmIndex, listName, isRemoval: fc.boolean() }),
  createActionArbitrary(3, 'toggle', { alarmIndex }),
  createActionArbitrary(2, 'toggleSkipNext', { alarmIndex }),
  createActionArbitrary(2, 'delete', { alarmIndex, isUndone: fc.constantFrom(true, true, false) }),
);

const wakeUpArbitrary = fc.oneof(
  createActionArbitrary(8, 'dismiss', {}),
  createActionArbitrary(12, 'snooze', {}),
  createActionArbitrary(2, 'stopPreActions', {}),
  createActionArbitrary(4, 'pressVolumeKey', {}),
  createActionArbitrary(5, 'stopFallbackTone', {}),
  createActionArbitrary(2, 'startTest', { alarmIndex }),
  createActionArbitrary(1, 'stopTest', {}),
  createActionArbitrary(2, 'openApp', {}),
);

const faultArbitrary = fc.oneof(
  createActionArbitrary(4, 'kill', {}),
  createActionArbitrary(4, 'killAtPortCall', { prefix: fc.constant(''), count: fc.nat(25) }),
  createActionArbitrary(3, 'killAtPortCall', {
    prefix: fc.constant('storage.setItem'),
    count: fc.nat(3),
  }),
  createActionArbitrary(1, 'forceStop', {}),
  createActionArbitrary(3, 'reboot', {
    offSec: fc.constantFrom(30, 30, 240, 599, 900, 200_000),
    isLocked: fc.boolean(),
  }),
  createActionArbitrary(2, 'unlock', {}),
  createActionArbitrary(1, 'updateApp', {}),
  createActionArbitrary(3, 'setClock', {
    shiftSec: fc.constantFrom(-86_400, -3600, -420, -90, -2, 2, 90, 420, 720, 3600, 86_400),
  }),
  createActionArbitrary(2, 'setTimeZone', { timeZone: fc.constantFrom(...TIME_ZONES) }),
  createActionArbitrary(2, 'duplicateTrigger', {}),
  createActionArbitrary(3, 'withholdTriggers', {
    kind: fc.constantFrom('ring', 'start', 'all', 'all'),
    delaySec: fc.constantFrom(null, null, 5, 90, 700),
  }),
  createActionArbitrary(2, 'setBattery', {
    levelPct: fc.constantFrom(null, 5, 19, 19, 20, 80),
    isCharging: fc.constantFrom(false, false, true),
  }),
  createActionArbitrary(4, 'damageTrack', {
    alarmIndex,
    listName,
    trackCount: fc.constantFrom(1, 1, 2, 4),
    damage: fc.constantFrom('deleted', 'garbage', 'truncated', 'stalling', 'hanging'),
  }),
  createActionArbitrary(1, 'pausePlayer', {}),
  createActionArbitrary(2, 'failReads', { isFailing }),
  createActionArbitrary(2, 'failWrites', { isFailing }),
  createActionArbitrary(2, 'failPlayer', { isFailing }),
  createActionArbitrary(1, 'failTorch', { isFailing }),
  createActionArbitrary(1, 'failBattery', { isFailing }),
);

/** A step waits until `offsetMs` after now, after the next phase change or after the next ring. */
const stepArbitrary = fc.record({
  anchor: fc.constantFrom('now', 'now', 'phase', 'ring'),
  offsetMs: fc.constantFrom(0, 0, -4000, -1, 300, 2000, 16_000, 50_000, 130_000),
  event: fc.oneof(
    { weight: 14, arbitrary: fc.record({ edit: editArbitrary }) },
    { weight: 36, arbitrary: fc.record({ wakeUp: wakeUpArbitrary }) },
    { weight: 45, arbitrary: fc.record({ fault: faultArbitrary }) },
  ),
});

const morningArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 14, size: 'max' }),
  /** Whether the rings that remain after the steps are dismissed or left to time out. */
  isAnswered: fc.nat(7).map((value) => value < 7),
});

export const scenarioArbitrary = fc.record({
  start: startArbitrary,
  alarms: fc.array(alarmArbitrary, { minLength: 1, maxLength: 4 }),
  mornings: fc.oneof(
    { weight: 3, arbitrary: fc.tuple(morningArbitrary) },
    { weight: 1, arbitrary: fc.tuple(morningArbitrary, morningArbitrary) },
  ),
});

export type Scenario = ValueOf<typeof scenarioArbitrary>;
export type Morning = ValueOf<typeof morningArbitrary>;
export type Step = ValueOf<typeof stepArbitrary>;
export type EditAction = ValueOf<typeof editArbitrary>;
export type WakeUpAction = ValueOf<typeof wakeUpArbitrary>;
export type FaultAction = ValueOf<typeof faultArbitrary>;
