/** Volume and brightness stay on their lines; vibration and torch run exactly when they should. */
import assert from 'node:assert/strict';

import { findActiveAlarm, getRunningSinceMs, listSameMinuteAlarms } from '../model/queries';
import type { EnabledAlarm } from '../model/state';
import { listPlayingPlayers, type Invariant, type Simulation } from '../simulation/state';
import { SECOND_MS } from '../wall-clock';

/** A level as a function of the time, or null for an output that is off. */
type Line = ((atMs: number) => number) | null;

const TOLERANCE = 1e-6;

function createLine(alarm: EnabledAlarm, name: 'preAlarm' | 'screenLight', values: number[]): Line {
  const startMs = getRunningSinceMs(alarm, name);
  if (startMs === null) return null;
  const [startValue = 0, endValue = 0] = values;
  return (atMs) => {
    const progress = (atMs - startMs) / (alarm.occurrence.atMs - startMs);
    return startValue + (endValue - startValue) * Math.min(1, Math.max(0, progress));
  };
}

/** Light and flash accompany the first ring only, unless they were stopped or dropped. */
function isOnWhileRinging(
  { occurrence, options }: EnabledAlarm,
  name: 'screenLight' | 'flashLight',
) {
  const isFirstRing = occurrence.phase === 'ringing' && occurrence.snoozeCount === 0;
  const isStopped = occurrence.isStoppedEarly || occurrence.preActions[name] === 'dropped';
  return isFirstRing && options.intervalsMin[name] > 0 && !isStopped;
}

function getBrightnessLine(alarm: EnabledAlarm): Line {
  const { maxBrightness } = alarm.options;
  if (isOnWhileRinging(alarm, 'screenLight')) return () => maxBrightness;
  const line = createLine(alarm, 'screenLight', [0, maxBrightness]);
  return line && ((atMs) => Math.max(1, line(atMs)));
}

/** `level` must be the value of `line` at some instant of the last second. */
function assertOnLine(name: string, level: number | null, line: Line, nowMs: number): void {
  if (level === null || line === null) {
    assert(level === line, `${name}=${level}, but it should be ${line ? 'on' : 'off'}`);
    return;
  }
  const bounds = [line(nowMs - SECOND_MS), line(nowMs)];
  const isOnLine =
    level >= Math.min(...bounds) - TOLERANCE && level <= Math.max(...bounds) + TOLERANCE;
  if (!isOnLine) assert.fail(`${name}=${level} is off its line: bounds=${bounds.join()}`);
}

export function createOutputLevelInvariant(simulation: Simulation): Invariant {
  const { model, phone } = simulation;
  const { clock, screen, vibration, torch, alarmStream } = phone.fakes;

  function checkSound(alarm: EnabledAlarm | undefined): void {
    const group = alarm?.occurrence.phase === 'ringing' ? listSameMinuteAlarms(model, alarm) : [];
    const shouldVibrate = group.some(({ options }) => options.vibrate);
    assert(vibration.isVibrating === shouldVibrate, `isVibrating should be ${shouldVibrate}`);

    const [player] = listPlayingPlayers(simulation);
    if (!player || !alarm) return;
    const line =
      group.length > 0
        ? () => Math.max(...group.map(({ options }) => options.mainVolume))
        : createLine(alarm, 'preAlarm', [alarm.options.startVolume, alarm.options.endVolume]);
    assertOnLine('volume', player.volume, line, clock.nowMs);
    assert(alarmStream.previousVolume !== null, 'A track plays without the alarm stream raised');
  }

  function checkTorch(alarm: EnabledAlarm | undefined): void {
    const isFlashing =
      alarm !== undefined &&
      (isOnWhileRinging(alarm, 'flashLight') || getRunningSinceMs(alarm, 'flashLight') !== null);
    if (!isFlashing) assert(!torch.isOn, 'The torch is on outside a flash phase');
    const isSteady = isFlashing && alarm.options.flashPattern === 'steady';
    const hasUpdated = simulation.activity.portCallNames.has('ticker.acknowledgeTick');
    if (isSteady && hasUpdated && !torch.isFailing) assert(torch.isOn, 'The steady torch is off');
  }

  return ({ mustMatchModel, isTestRunning }) => {
    if (!mustMatchModel || isTestRunning) return;
    const alarm = findActiveAlarm(model);
    checkSound(alarm);
    checkTorch(alarm);
    const brightnessLine = alarm ? getBrightnessLine(alarm) : null;
    assertOnLine('brightness', screen.brightness, brightnessLine, clock.nowMs);
  };
}
