/** The adapters that only delegate to modules/alarm-runtime. */
import { alarmRuntime, emitRuntimeEvent } from './support/alarm-runtime-mock';

import { createAlarmStreamAdapter } from '@/adapters/alarm-stream';
import { createClockAdapter } from '@/adapters/clock';
import { createTickerAdapter } from '@/adapters/ticker';
import { createTorchAdapter } from '@/adapters/torch';
import { createVibrationAdapter } from '@/adapters/vibration';
import { createVolumeKeysAdapter } from '@/adapters/volume-keys';

jest.mock('@/modules/alarm-runtime', () => jest.requireActual('./support/alarm-runtime-mock'));

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['alarm stream', createAlarmStreamAdapter().setAcquired, alarmRuntime.setAlarmStreamAcquired],
  ['vibration', createVibrationAdapter().setVibrating, alarmRuntime.setVibrating],
  ['torch', createTorchAdapter().setOn, alarmRuntime.setTorchOn],
  ['volume keys', createVolumeKeysAdapter().setCaptured, alarmRuntime.setVolumeKeysCaptured],
])('%s', (_name, setEnabled, nativeFunction) => {
  it('passes both values to the module', async () => {
    await setEnabled(true);
    await setEnabled(false);

    expect(nativeFunction.mock.calls).toEqual([[true], [false]]);
  });

  it('rejects if the module does', async () => {
    nativeFunction.mockRejectedValue(new Error('Native failure'));

    await expect(setEnabled(true)).rejects.toThrow('Native failure');
  });
});

it.each([
  ['onTick', createTickerAdapter().addTickListener],
  ['onVolumeKeyPress', createVolumeKeysAdapter().addPressListener],
])('forwards %s without its payload', async (eventName, addListener) => {
  const listener = jest.fn();
  addListener(listener);

  await emitRuntimeEvent(eventName, {});

  expect(listener.mock.calls).toEqual([[]]);
});

it('rejects the ticker start that Android refuses', async () => {
  alarmRuntime.startSessionService.mockRejectedValue(new Error('Start not allowed'));

  await expect(createTickerAdapter().start()).rejects.toThrow('Start not allowed');
});

it.each([
  ['stop', alarmRuntime.stopSessionService],
  ['acknowledgeTick', alarmRuntime.acknowledgeTick],
] as const)('forwards ticker.%s', (functionName, nativeFunction) => {
  createTickerAdapter()[functionName]();

  expect(nativeFunction).toHaveBeenCalledTimes(1);
});

it('reports a phone without a torch', () => {
  alarmRuntime.hasTorch.mockReturnValue(false);

  expect(createTorchAdapter().isAvailable()).toBe(false);
});

it('reads the UTC offset anew, since the time zone can change', () => {
  const clock = createClockAdapter();
  alarmRuntime.getUtcOffsetMinutes.mockReturnValueOnce(60).mockReturnValueOnce(345);

  expect([clock.getUtcOffsetMinutes(1000), clock.getUtcOffsetMinutes(1000)]).toEqual([60, 345]);
  expect(alarmRuntime.getUtcOffsetMinutes).toHaveBeenCalledWith(1000);
});

it('keeps the monotonic time when the system clock is set', () => {
  jest.useFakeTimers({ now: 5000 });
  const clock = createClockAdapter();
  const expectedMonotonicMs = clock.getMonotonicMs();

  jest.setSystemTime(1000);

  expect([clock.getNowMs(), clock.getMonotonicMs()]).toEqual([1000, expectedMonotonicMs]);
  jest.useRealTimers();
});
