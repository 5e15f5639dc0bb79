import type { ReactElement } from 'react';

import type { NotificationActionId } from '@/domain/notifications';

import { Card, type CardProps } from './controls';

export function NotificationsCard({ simulator }: CardProps): ReactElement {
  const { ringNotification, missedNotifications, listener } = simulator.fakes.notifications;

  function pressAction(actionId: NotificationActionId, occurrenceId: string): void {
    void listener?.({ type: 'pressed', actionId, occurrenceId });
  }

  return (
    <Card title="Notifications">
      {ringNotification && (
        <div className="notification">
          <strong>{ringNotification.title}</strong>
          <p className="hint">{ringNotification.body}</p>
          <div className="buttons">
            {ringNotification.actions.map(({ id, title }) => (
              <button key={id} onClick={() => pressAction(id, ringNotification.occurrenceId)}>
                {title}
              </button>
            ))}
          </div>
        </div>
      )}
      {[...missedNotifications].map(([id, { title, body }]) => (
        <div key={id} className="notification row">
          <div>
            <strong>{title}</strong>
            <p className="hint">{body}</p>
          </div>
          <button onClick={() => missedNotifications.delete(id)}>Clear</button>
        </div>
      ))}
      {!ringNotification && missedNotifications.size === 0 && <p className="hint">None</p>}
    </Card>
  );
}
