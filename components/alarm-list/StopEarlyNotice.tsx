import type { ReactElement } from 'react';

import { useListActions } from '@/components/alarm-list/use-list-actions';
import { Notice } from '@/components/ui/Notice';
import type { StoredState } from '@/domain/alarm-state';
import type { TimeContext } from '@/domain/local-time';
import { createRingNotification } from '@/domain/notifications';
import { findRing } from '@/domain/ring-selection';

interface StopEarlyNoticeProps {
  state: StoredState;
  time: TimeContext;
}

/** Mirrors the ongoing notification while music or flash runs without the wake-up screen. */
export function StopEarlyNotice({ state, time }: StopEarlyNoticeProps): ReactElement | null {
  const { openRing } = useListActions();
  const notification = createRingNotification(state, time);
  if (!notification) return null;
  const { occurrenceId, title, body } = notification;
  if (findRing(state, occurrenceId)?.session.state !== 'scheduled') return null;

  return (
    <Notice
      icon="sunrise"
      title={title}
      message={body}
      action={{ label: 'Stop early', onPress: () => openRing(occurrenceId) }}
    />
  );
}
