/** Plain text. The adapter escapes it for the notification library. */
export interface NotificationText {
  title: string;
  body: string;
}

/** `open` launches the app on the wake-up screen; the others act in the background. */
export type NotificationActionId = 'open' | 'snooze' | 'dismiss';

export interface RingNotification extends NotificationText {
  id: string;
  occurrenceId: string;
  /** True launches the wake-up screen over the lock screen; false stays quiet in the shade. */
  isFullScreen: boolean;
  actions: { id: NotificationActionId; title: string }[];
}
