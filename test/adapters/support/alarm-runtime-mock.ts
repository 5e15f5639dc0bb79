/** Replaces '@/modules/alarm-runtime'. test/android checks that module against its Kotlin. */
type Listener = (event?: unknown) => unknown;

const listenersByEvent = new Map<string, Listener>();

export const alarmRuntime = {
  addListener: (eventName: string, listener: Listener): void => {
    listenersByEvent.set(eventName, listener);
  },
  setWakeUpSchedule: jest.fn(),
  getStoppedOccurrenceIds: jest.fn(),
  startSessionService: jest.fn(),
  stopSessionService: jest.fn(),
  acknowledgeSystemEvent: jest.fn(),
  acknowledgeTick: jest.fn(),
  setAlarmStreamAcquired: jest.fn(),
  setVibrating: jest.fn(),
  hasTorch: jest.fn(),
  setTorchOn: jest.fn(),
  setShownOverLockScreen: jest.fn(),
  setVolumeKeysCaptured: jest.fn(),
  canUseFullScreenIntent: jest.fn(),
  openFullScreenIntentSettings: jest.fn(),
  isDoNotDisturbBlockingAlarms: jest.fn(),
  getUtcOffsetMinutes: jest.fn(),
  is24HourFormat: jest.fn(),
};

export async function emitRuntimeEvent(eventName: string, event?: unknown): Promise<void> {
  await listenersByEvent.get(eventName)?.(event);
}
