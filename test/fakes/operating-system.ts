/** Android's side of the contract: it starts and kills the process, fires triggers and ticks. */
import { MINUTE_MS, TICK_INTERVAL_MS } from '@/domain/durations';
import type { RingNotification } from '@/domain/notifications';
import type { Services } from '@/services/create-services';
import type { Ports } from '@/services/ports';

import { startAppProcess, type AppProcess, type PortCallObserver } from './app-process';
import type { FakePorts } from './ports';

const ACKNOWLEDGEMENT_TIMEOUT_MS = MINUTE_MS;

/** Events are dispatched without being awaited, because a killed process never finishes one. */
export interface FakeOperatingSystem {
  /** False before the first unlock after a reboot, or if JavaScript crashes as it starts. */
  canRunJavaScript: boolean;
  observePortCall: PortCallObserver;
  /** Returns the services of the running process, or null. */
  getServices(): Services | null;
  /** Starts the process unless it is running. */
  startProcess(): Services;
  killProcess(): void;
  /** Kills the process and clears the triggers and notifications, as switching off does. */
  powerOff(): void;
  /** Starts the session service and reports a start entry, a boot, an update or a clock change. */
  sendSystemEvent(): void;
  /** Displays the `notification` of a ring trigger, starts the process and reports it. */
  deliverRingTrigger(notification: RingNotification): void;
  /** Returns the wall-clock time of the next trigger or start entry, or Infinity. */
  getNextTriggerAtMs(): number;
  /** Returns the time until the next trigger, start entry or tick, or Infinity. */
  getNextEventDelayMs(): number;
  /** Fires every trigger, start entry and tick that is due. */
  fireDueEvents(): void;
}

/** `portOverrides` lets the preview keep the real adapters that run in a browser. */
export function createFakeOperatingSystem(
  fakes: FakePorts,
  portOverrides: Partial<Ports> = {},
): FakeOperatingSystem {
  const { clock, notifications, scheduler, screen, ticker } = fakes;
  let appProcess: AppProcess | null = null;

  function startProcess(): Services {
    appProcess ??= startAppProcess({ ...fakes, ...portOverrides }, (callName) => {
      if (appProcess) operatingSystem.observePortCall(callName);
    });
    return appProcess.services;
  }

  function killProcess(): void {
    appProcess?.kill();
    appProcess = null;
    for (const port of [ticker, scheduler, notifications, fakes.volumeKeys]) port.listener = null;
    ticker.isRunning = false;
    fakes.vibration.isVibrating = false;
    fakes.torch.isOn = false;
    fakes.volumeKeys.isCaptured = false;
    screen.brightness = null;
    screen.isShownOverLockScreen = false;
    screen.isKeptAwake = false;
    screen.isPortraitLocked = false;
  }

  function sendSystemEvent(): void {
    if (!operatingSystem.canRunJavaScript) return;
    void ticker.start();
    startProcess();
    void scheduler.listener?.();
  }

  function getNextTriggerAtMs(): number {
    let nextAtMs = scheduler.startTimesMs[0] ?? Infinity;
    for (const { triggerAtMs } of scheduler.ringTriggers.values()) {
      nextAtMs = Math.min(nextAtMs, triggerAtMs);
    }
    return nextAtMs;
  }

  function deliverRingTrigger(notification: RingNotification): void {
    if (!operatingSystem.canRunJavaScript) return;
    notifications.ringNotification = notification;
    startProcess();
    void notifications.listener?.({ type: 'delivered' });
  }

  function fireDueTriggers(): void {
    for (const [id, { triggerAtMs, notification }] of scheduler.ringTriggers) {
      if (triggerAtMs > clock.nowMs) continue;
      scheduler.ringTriggers.delete(id);
      deliverRingTrigger(notification);
    }
    const futureTimesMs = scheduler.startTimesMs.filter((atMs) => atMs > clock.nowMs);
    if (futureTimesMs.length === scheduler.startTimesMs.length) return;
    scheduler.startTimesMs = futureTimesMs;
    sendSystemEvent();
  }

  function fireDueTick(): void {
    if (!ticker.isRunning || ticker.nextTickAtMs > clock.monotonicMs) return;
    ticker.nextTickAtMs = clock.monotonicMs + TICK_INTERVAL_MS;
    if (clock.monotonicMs - ticker.acknowledgedAtMs >= ACKNOWLEDGEMENT_TIMEOUT_MS) ticker.stop();
    else void ticker.listener?.();
  }

  const operatingSystem: FakeOperatingSystem = {
    canRunJavaScript: true,
    observePortCall: () => undefined,
    getServices: () => appProcess?.services ?? null,
    startProcess,
    killProcess,
    sendSystemEvent,
    deliverRingTrigger,
    getNextTriggerAtMs,
    powerOff: () => {
      killProcess();
      scheduler.ringTriggers.clear();
      scheduler.startTimesMs = [];
      notifications.ringNotification = null;
    },
    getNextEventDelayMs: () => {
      const tickDelayMs = ticker.isRunning ? ticker.nextTickAtMs - clock.monotonicMs : Infinity;
      return Math.max(0, Math.min(tickDelayMs, getNextTriggerAtMs() - clock.nowMs));
    },
    fireDueEvents: () => {
      if (getNextTriggerAtMs() <= clock.nowMs) fireDueTriggers();
      fireDueTick();
    },
  };
  return operatingSystem;
}
