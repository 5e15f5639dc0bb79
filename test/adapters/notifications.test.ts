import {
  CANCEL_TYPE,
  createRingNotification,
  notifeeNative,
  resetNotifeeNative,
} from './support/notifee-native';

import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { AppState } from 'react-native';

import {
  buildMissedNotification,
  buildRingNotification,
  buildTriggerNotification,
} from '@/adapters/notifee-content';
import { createNotificationsAdapter } from '@/adapters/notifications';
import type { RingNotification } from '@/domain/notifications';

const notifications = createNotificationsAdapter();
const MISSED_TEXT = { title: 'Missed alarm', body: 'Monday 07:00' };

async function displayRingNotification(
  overrides: Partial<RingNotification>,
): Promise<Notification> {
  await notifications.setRingNotification(createRingNotification(overrides));
  return notifeeNative.displayNotification.mock.calls[0][0];
}

beforeEach(resetNotifeeNative);

describe('setRingNotification', () => {
  it('displays a full-screen notification on a channel of high importance', async () => {
    const { android } = await displayRingNotification({ isFullScreen: true });

    expect(android).toMatchObject({
      category: 'alarm',
      ongoing: true,
      autoCancel: false,
      lightUpScreen: false,
      fullScreenAction: { launchActivity: 'default' },
    });
    expect(notifeeNative.createChannels.mock.calls[0][0]).toContainEqual(
      expect.objectContaining({ id: android?.channelId, importance: AndroidImportance.HIGH }),
    );
  });

  it('keeps a quiet notification from launching the screen', async () => {
    const { android } = await displayRingNotification({ isFullScreen: false });

    expect(android?.fullScreenAction).toBeUndefined();
    expect(android?.channelId).toBe('alarm-status');
  });

  it('creates only channels without sound and vibration', async () => {
    await displayRingNotification({});

    const channels: { sound?: string; vibration: boolean }[] =
      notifeeNative.createChannels.mock.calls[0][0];
    expect(channels.map(({ sound, vibration }) => sound ?? vibration)).toEqual([
      false,
      false,
      false,
    ]);
  });

  it('launches the app for the action "open" only', async () => {
    const { android } = await displayRingNotification({
      actions: [
        { id: 'snooze', title: 'Snooze' },
        { id: 'open', title: 'Dismiss' },
      ],
    });

    expect(android?.actions?.map((action) => action.pressAction.launchActivity)).toEqual([
      undefined,
      'default',
    ]);
  });

  it.each([
    ['<b>Gym</b>', '&lt;b&gt;Gym&lt;/b&gt;'],
    ['Tom & Jerry &amp;', 'Tom &amp; Jerry &amp;amp;'],
    [' a   b', '&nbsp;a&nbsp;&nbsp; b'],
    ['a\nb', 'a<br>b'],
    ['🌅 صباح الخير "x"', '🌅 صباح الخير "x"'],
  ])('escapes %j in the title, the body and the actions', async (text, expectedHtml) => {
    const { title, body, android } = await displayRingNotification({
      title: text,
      body: text,
      actions: [{ id: 'open', title: text }],
    });

    expect([title, body, android?.actions?.[0]?.title]).toEqual(Array(3).fill(expectedHtml));
  });

  it.each([
    { appState: 'background', elapsedMs: 30_000, isFullScreen: true, expectedIdCount: 2 },
    { appState: 'background', elapsedMs: 1000, isFullScreen: true, expectedIdCount: 1 },
    { appState: 'background', elapsedMs: 30_000, isFullScreen: false, expectedIdCount: 1 },
    { appState: 'active', elapsedMs: 30_000, isFullScreen: true, expectedIdCount: 1 },
  ] as const)(
    'uses $expectedIdCount ids for a repeat after $elapsedMs ms, $appState, full-screen=$isFullScreen',
    async ({ appState, elapsedMs, isFullScreen, expectedIdCount }) => {
      const adapter = createNotificationsAdapter();
      const getNowMs = jest.spyOn(Date, 'now').mockReturnValue(0);
      AppState.currentState = appState;

      await adapter.setRingNotification(createRingNotification({ isFullScreen }));
      getNowMs.mockReturnValue(elapsedMs);
      await adapter.setRingNotification(createRingNotification({ isFullScreen }));
      getNowMs.mockRestore();

      const ids = notifeeNative.displayNotification.mock.calls.map(([{ id }]) => id);
      expect(new Set(ids).size).toBe(expectedIdCount);
    },
  );

  describe('with other notifications on display', () => {
    beforeEach(() => {
      const displayed = [
        buildRingNotification(createRingNotification({ id: 'current' })),
        buildTriggerNotification(createRingNotification({ id: 'trigger' })),
        buildMissedNotification('missed', MISSED_TEXT),
        { id: 'foreground-service' },
      ];
      notifeeNative.getDisplayedNotifications.mockResolvedValue(
        displayed.map((notification) => ({ id: notification.id, notification })),
      );
    });

    it.each([
      ['every other ring notification', createRingNotification({ id: 'current' }), ['trigger']],
      ['every ring notification for null', null, ['current', 'trigger']],
    ])('removes %s', async (_description, notification, expectedIds) => {
      await notifications.setRingNotification(notification);

      expect(notifeeNative.cancelAllNotificationsWithIds.mock.calls).toEqual(
        expectedIds.map((id) => [[id], CANCEL_TYPE.displayed, undefined]),
      );
    });
  });
});

it('displays a missed notification that a tap removes', async () => {
  await notifications.showMissedNotification('missed/1', { ...MISSED_TEXT, body: '<i>' });

  expect(notifeeNative.displayNotification.mock.calls[0][0]).toMatchObject({
    id: 'missed/1',
    body: '&lt;i&gt;',
    android: { channelId: 'missed', autoCancel: true, pressAction: { launchActivity: 'default' } },
  });
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('%s', (registerName) => {
  const ringContent = buildRingNotification(createRingNotification());
  const triggerContent = buildTriggerNotification(createRingNotification());

  async function emitEvent(
    type: EventType,
    notification?: Notification,
    actionId?: string,
  ): Promise<unknown[]> {
    const register = jest.spyOn(notifee, registerName);
    const listener = jest.fn();
    notifications.addEventListener(listener);
    const event: Event = {
      type,
      detail: { notification, pressAction: actionId ? { id: actionId } : undefined },
    };
    await register.mock.calls[0]?.[0](event);
    return listener.mock.calls.flat();
  }

  it('reports a delivered trigger', async () => {
    expect(await emitEvent(EventType.DELIVERED, triggerContent)).toEqual([{ type: 'delivered' }]);
  });

  it.each([
    [EventType.PRESS, 'open'],
    [EventType.ACTION_PRESS, 'snooze'],
    [EventType.ACTION_PRESS, 'dismiss'],
  ])('reports type=%d with actionId=%s', async (type, actionId) => {
    expect(await emitEvent(type, ringContent, actionId)).toEqual([
      { type: 'pressed', actionId, occurrenceId: 'occurrence-1' },
    ]);
  });

  it.each<[string, Parameters<typeof emitEvent>]>([
    ['a notification that the app displayed itself', [EventType.DELIVERED, ringContent]],
    ['the creation of a trigger', [EventType.TRIGGER_NOTIFICATION_CREATED, triggerContent]],
    ['a swipe', [EventType.DISMISSED, ringContent]],
    ['an event without a notification', [EventType.APP_BLOCKED]],
    ['an unknown action', [EventType.ACTION_PRESS, ringContent, 'other']],
    [
      'a press on a missed notification',
      [EventType.PRESS, buildMissedNotification('missed', MISSED_TEXT), 'open'],
    ],
  ])('ignores %s', async (_description, eventArguments) => {
    expect(await emitEvent(...eventArguments)).toEqual([]);
  });
});
