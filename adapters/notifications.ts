import notifee, { EventType, type Event } from '@notifee/react-native';

import type { NotificationActionId } from '@/domain/notifications';
import type { NotificationEvent, NotificationsPort } from '@/services/ports';

import {
  buildMissedNotification,
  buildRingNotification,
  createChannels,
  getOccurrenceId,
  isTriggerNotification,
} from './notifee-content';

const ACTION_IDS: readonly NotificationActionId[] = ['open', 'snooze', 'dismiss'];

export function createNotificationsAdapter(): NotificationsPort {
  return {
    async setRingNotification(notification) {
      if (notification) {
        await createChannels();
        await notifee.displayNotification(buildRingNotification(notification));
      }
      await cancelRingNotifications(notification?.id);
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
