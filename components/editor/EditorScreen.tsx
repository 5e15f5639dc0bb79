import { useState, type ReactElement, type ReactNode } from 'react';

import { StorageGate } from '@/components/alarm-list/StorageGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { alarmDraftSchema, type AlarmDraft } from '@/domain/alarm';
import { findAlarm } from '@/domain/alarm-state';
import { useServices } from '@/hooks/use-services';
import { useSnapshot } from '@/hooks/use-snapshot';

import { AlarmEditor } from './AlarmEditor';
import { EditorHeader } from './EditorHeader';
import { returnToList } from './use-editor-exit';

interface EditorScreenProps {
  /** Null creates an alarm. */
  alarmId: string | null;
}

export function EditorScreen({ alarmId }: EditorScreenProps): ReactElement {
  const isReady = useSnapshot(({ status }) => status === 'ready');
  return (
    <Screen>
      {!isReady && <EditorHeader isNew={alarmId === null} onCancel={returnToList} />}
      <StorageGate>
        <LoadedEditor alarmId={alarmId} />
      </StorageGate>
    </Screen>
  );
}

/** Reads the alarm once, so that the editor stays on screen while it closes after a deletion. */
function LoadedEditor({ alarmId }: EditorScreenProps): ReactNode {
  const { alarms, getSnapshot } = useServices();
  const [initialDraft] = useState((): AlarmDraft | undefined => {
    if (alarmId === null) return alarms.createDraft();
    const alarm = findAlarm(getSnapshot().state, alarmId);
    return alarm && alarmDraftSchema.parse({ ...alarm, skipNext: undefined });
  });

  if (initialDraft) return <AlarmEditor initialDraft={initialDraft} isNew={alarmId === null} />;
  return (
    <>
      <EditorHeader isNew={false} onCancel={returnToList} />
      <EmptyState
        title="Alarm not found"
        message="This alarm has been deleted. Your other alarms haven’t changed."
        action={{ label: 'Back to alarms', onPress: returnToList }}
      />
    </>
  );
}
