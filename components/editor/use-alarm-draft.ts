import { useCallback, useMemo, useState, type Dispatch, type SetStateAction } from 'react';

import type { Alarm, AlarmDraft, TrackList } from '@/domain/alarm';
import { findAlarm } from '@/domain/alarm-state';
import { mergeTrackList } from '@/domain/rotation';
import { usePermissionStatus } from '@/hooks/use-device';
import { useServices } from '@/hooks/use-services';
import { useSnapshot } from '@/hooks/use-snapshot';

interface AlarmDraftState {
  /** The user's edits, with the stored rotation and without a flash that cannot be used. */
  draft: AlarmDraft;
  storedAlarm: Alarm | undefined;
  hasChanges: boolean;
  setDraft: Dispatch<SetStateAction<AlarmDraft>>;
  changeDraft: (changes: Partial<AlarmDraft>) => void;
}

function useMergedTrackList<List extends TrackList>(list: List, storedList: List = list): List {
  return useMemo(() => mergeTrackList(list, storedList), [list, storedList]);
}

export function useAlarmDraft(initialDraft: AlarmDraft): AlarmDraftState {
  const { isTorchAvailable } = useServices();
  const isFlashUsable = !usePermissionStatus()?.isCameraRefused && isTorchAvailable();
  const storedAlarm = useSnapshot(({ state }) => findAlarm(state, initialDraft.id));
  const [editedDraft, setDraft] = useState(initialDraft);

  const mainSound = useMergedTrackList(editedDraft.mainSound, storedAlarm?.mainSound);
  const preAlarm = useMergedTrackList(editedDraft.preAlarm, storedAlarm?.preAlarm);
  const flashLight = useMemo(
    () => (isFlashUsable ? editedDraft.flashLight : { ...editedDraft.flashLight, enabled: false }),
    [editedDraft.flashLight, isFlashUsable],
  );

  return {
    draft: { ...editedDraft, mainSound, preAlarm, flashLight },
    storedAlarm,
    hasChanges: JSON.stringify(editedDraft) !== JSON.stringify(initialDraft),
    setDraft,
    changeDraft: useCallback((changes) => setDraft((current) => ({ ...current, ...changes })), []),
  };
}
