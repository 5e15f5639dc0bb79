/** The real routes over the simulated phone. A console error or warning fails the test. */
import { setImmediate as waitUntilIdle } from 'node:timers/promises';

import { act, fireEvent, screen } from '@testing-library/react-native';
import type * as Linking from 'expo-linking';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';

import { SECOND_MS } from '@/domain/durations';
import { ServicesProvider } from '@/hooks/use-services';
import { createSimulatedPhone, type SimulatedPhone } from '@/test/simulated-phone';

/** Each round runs the pending promises, then the timers that are due, then React's effects. */
const FLUSH_ROUND_COUNT = 3;
/** The end of each clock advance renders once a second, so that short timeouts start and expire. */
const STEPPED_DURATION_MS = 3 * SECOND_MS;

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

async function flushUpdates(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(async () => {
      await waitUntilIdle();
      jest.advanceTimersByTime(0);
    });
  }
}

/** Runs `action` inside `act` and renders everything that follows from it. */
async function run<Result>(action: () => Result | Promise<Result>): Promise<Result> {
  let result!: Result;
  await act(async () => {
    result = await action();
  });
  await flushUpdates();
  return result;
}

export async function renderApp(phone: SimulatedPhone, { initialUrl = '/' } = {}) {
  const addAppStateListener = jest.mocked(AppState.addEventListener);
  const appStateListeners = new Set<(appState: AppStateStatus) => void>();
  addAppStateListener.mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });

  const addUrlListener = jest.spyOn(
    jest.requireMock<typeof Linking>('expo-linking'),
    'addEventListener',
  );

  const services = phone.operatingSystem.startProcess();
  const { getPathname, unmount } = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await flushUpdates();

  async function advanceClockBy(durationMs: number): Promise<void> {
    let remainingMs = durationMs;
    do {
      const stepMs =
        remainingMs > STEPPED_DURATION_MS
          ? remainingMs - STEPPED_DURATION_MS
          : Math.min(remainingMs, SECOND_MS);
      await run(async () => {
        await phone.advanceClockBy(stepMs);
        jest.advanceTimersByTime(stepMs);
      });
      remainingMs -= stepMs;
    } while (remainingMs > 0);
  }

  return {
    services,
    getPathname,
    /** Destroys the activity. The process keeps running. */
    unmount,
    run,
    /** Advances the phone's clock and Jest's timers together. */
    advanceClockBy,
    advanceClockTo: (time: string) =>
      advanceClockBy(phone.parseTime(time) - phone.fakes.clock.nowMs),
    /** Presses the one control that has `role` and the accessible name `name`. */
    press: (name: string | RegExp, role = 'button') => {
      const control = screen.getByRole(role, { name });
      return run(() => fireEvent.press(control));
    },
    /** Performs a screen reader's action on the one control that has `role` and `name`. */
    performAction: (name: string | RegExp, actionName: string, role = 'button') => {
      const control = screen.getByRole(role, { name });
      return run(() => fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }));
    },
    pressBack: () => run(() => DeviceEventEmitter.emit('hardwareBackPress')),
    /** Delivers a deep link to the running app. */
    openLink: (path: string) =>
      run(() => addUrlListener.mock.lastCall?.[1]({ url: `dawnsong://${path}` })),
    /** Reports that the app has become active, as on return from system settings. */
    returnToApp: () => run(() => appStateListeners.forEach((listener) => listener('active'))),
    leaveApp: () => run(() => appStateListeners.forEach((listener) => listener('background'))),
  };
}

/** Renders the app without alarms. The default time is a Tuesday evening. */
export async function renderEmptyApp(initialTime = '2027-01-12T23:00') {
  const phone = await createSimulatedPhone({ initialTime });
  return { phone, app: await renderApp(phone) };
}
