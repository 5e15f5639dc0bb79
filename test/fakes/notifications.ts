import type { NotificationText, RingNotification } from '@/domain/notifications';
import type { AsyncListener, NotificationEvent, NotificationsPort } from '@/services/ports';

export interface FakeNotifications extends NotificationsPort {
  ringNotification: RingNotification | null;
  missedNotifications: Map<string, NotificationText>;
  listener: AsyncListener<NotificationEvent> | null;
}

export function createFakeNotifications(): FakeNotifications {
  const notifications: FakeNotifications = {
    ringNotification: null,
    missedNotifications: new Map(),
    listener: null,
    setRingNotification: async (notification) => {
      notifications.ringNotification = notification;
    },
    showMissedNotification: async (id, text) => {
      notifications.missedNotifications.set(id, text);
    },
    addEventListener: (listener) => {
      notifications.listener = listener;
    },
  };
  return notifications;
}
