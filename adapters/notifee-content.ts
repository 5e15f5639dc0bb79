import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
  type NotificationPressAction,
} from '@notifee/react-native';

import { LIGHT_COLORS } from '@/constants/colors';
import type {
  NotificationActionId,
  NotificationText,
  RingNotification,
} from '@/domain/notifications';

export const CHANNEL_IDS = { alarm: 'alarm', status: 'alarm-status', missed: 'missed' } as const;

const CHANNELS: AndroidChannel[] = [
  { id: CHANNEL_IDS.alarm, name: 'Alarms', importance: AndroidImportance.HIGH },
  { id: CHANNEL_IDS.status, name: 'Music and snooze', importance: AndroidImportance.DEFAULT },
  { id: CHANNEL_IDS.missed, name: 'Missed alarms', importance: AndroidImportance.DEFAULT },
];

/** plugins/with-alarm-resources.ts adds this drawable. */
const APPEARANCE = { smallIcon: 'notification_icon', color: LIGHT_COLORS.primary };

/** Idempotent. Every channel is silent, because a channel's sound is muted in silent mode. */
export function createChannels(): Promise<void> {
  return notifee.createChannels(CHANNELS.map((channel) => ({ ...channel, vibration: false })));
}

export function buildRingNotification(notification: RingNotification): Notification {
  return {
    id: notification.id,
    ...escapeText(notification),
    data: { occurrenceId: notification.occurrenceId },
    android: {
      ...APPEARANCE,
      channelId: notification.isFullScreen ? CHANNEL_IDS.alarm : CHANNEL_IDS.status,
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: buildPressAction('open'),
      ...(notification.isFullScreen && { fullScreenAction: buildPressAction('open') }),
      actions: notification.actions.map((action) => ({
        title: escapeHtml(action.title),
        pressAction: buildPressAction(action.id),
      })),
    },
  };
}

export function buildTriggerNotification(notification: RingNotification): Notification {
  const content = buildRingNotification(notification);
  return { ...content, data: { ...content.data, source: 'trigger' } };
}

export function isTriggerNotification(notification: Notification | undefined): boolean {
  return notification?.data?.source === 'trigger';
}

export function buildMissedNotification(id: string, text: NotificationText): Notification {
  return {
    id,
    ...escapeText(text),
    android: {
      ...APPEARANCE,
      channelId: CHANNEL_IDS.missed,
      pressAction: buildPressAction('open'),
    },
  };
}

/** Returns the occurrence of a ring notification, and undefined for any other notification. */
export function getOccurrenceId(notification: Notification | undefined): string | undefined {
  const occurrenceId = notification?.data?.occurrenceId;
  return typeof occurrenceId === 'string' ? occurrenceId : undefined;
}

function buildPressAction(id: NotificationActionId): NotificationPressAction {
  return id === 'open' ? { id, launchActivity: 'default' } : { id };
}

function escapeText({ title, body }: NotificationText): NotificationText {
  return { title: escapeHtml(title), body: escapeHtml(body) };
}

/** Notifee parses its text as HTML, which also drops a leading or repeated space. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/^ | (?= )/g, '&nbsp;')
    .replace(/\n/g, '<br>');
}
