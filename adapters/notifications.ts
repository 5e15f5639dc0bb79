import notifee, { EventType, type Event } from '@notifee/react-native';
import { AppState } from 'react-native';

import type { NotificationActionId, RingNotification } from '@/domain/notifications';
import type { NotificationEvent, NotificationsPort } from '@/services/ports';

import {
  buildMissedNotification,
  buildRingNotification,
  createChannels,
  getOccurrenceId,
  isTriggerNotification,
} from './notifee-content';

const ACTION_IDS: readonly NotificationActionId[] = ['open', 'snooze', 'dismiss'];

/** Longer than the burst of updates at a phase start, shorter than `CONFIRMATION_INTERVAL_MS`. */
const RELAUNCH_INTERVAL_MS = 20_000;

export function createNotificationsAdapter(): NotificationsPort {
  let launch = { id: '', displayId: '', atMs: 0 };

  /**
   * Returns a new id for a full-screen notification whose screen the user has left. Only a new id
   * launches the screen again, and on a locked phone every other way back asks for the PIN.
   */
  function getDisplayId({ id, isFullScreen }: RingNotification): string {
    const atMs = Date.now();
    const isRelaunchDue =
      isFullScreen &&
      AppState.currentState !== 'active' &&
      Math.abs(atMs - launch.atMs) >= RELAUNCH_INTERVAL_MS;
    if (id !== launch.id) launch = { id, displayId: id, atMs };
    else if (isRelaunchDue) launch = { id, displayId: `${id}/${atMs}`, atMs };
    return launch.displayId;
  }

  return {
    async setRingNotification(notification) {
      const displayed = notification && { ...notification, id: getDisplayId(notification) };
      if (displayed) {
        await createChannels();
        await notifee.displayNotification(buildRingNotification(displayed));
      }
      await cancelRingNotifications(displayed?.id);
    },
    async showMissedNotification(id, text) {
      await createChannels();
      await notifee.displayNotification(buildMissedNotification(id, text));
    },
    addEventListener(listener) {
      async function handleEvent(notifeeEvent: Event): Promise<void> {
        const event = convertEvent(notifeeEvent);
        if (event) await listener(event);
      }
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
    },
  };
}

async function cancelRingNotifications(keptId: string | undefined): Promise<void> {
  for (const { id, notification } of await notifee.getDisplayedNotifications()) {
    if (id !== undefined && id !== keptId && getOccurrenceId(notification) !== undefined) {
      await notifee.cancelDisplayedNotification(id);
    }
  }
}

function convertEvent({ type, detail }: Event): NotificationEvent | undefined {
  const occurrenceId = getOccurrenceId(detail.notification);
  if (occurrenceId === undefined) return undefined;
  if (type === EventType.DELIVERED) {
    // Notifee also reports the notifications that `setRingNotification` displays.
    return isTriggerNotification(detail.notification) ? { type: 'delivered' } : undefined;
  }
  if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return undefined;
  const actionId = ACTION_IDS.find((id) => id === detail.pressAction?.id);
  return actionId && { type: 'pressed', actionId, occurrenceId };
}
