import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAlarmActions } from '@/components/alarm-actions/use-alarm-actions';
import type { AlarmDraft } from '@/domain/alarm';
import { useServices } from '@/hooks/use-services';

interface EditorActions {
  /** True from the start of a save or a deletion until it fails. */
  isBusy: boolean;
  saveDraft: () => void;
  deleteAlarm: () => void;
  startTest: () => void;
}

/** The functions keep their identity while `draft` changes. Each shows its own failure. */
export function useEditorActions(draft: AlarmDraft, onFinished: () => void): EditorActions {
  const { alarms, wakeUp } = useServices();
  const { showSaveResult, showError, deleteAlarm } = useAlarmActions();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before `isBusy` has rendered.
  const isBusyRef = useRef(false);
  const draftRef = useRef(draft);
  useLayoutEffect(() => {
    draftRef.current = draft;
  });

  const actions = useMemo(() => {
    /** Ignores calls until `submit` resolves to false, which means that it failed. */
    async function submitOnce(submit: () => Promise<boolean>) {
      if (isBusyRef.current) return;
      isBusyRef.current = true;
      setIsBusy(true);
      Keyboard.dismiss();
      if (await submit()) return onFinished();
      isBusyRef.current = false;
      setIsBusy(false);
    }

    async function saveDraft(): Promise<boolean> {
      try {
        showSaveResult(await alarms.save(draftRef.current));
        return true;
      } catch (error) {
        showError(`save alarmId=${draftRef.current.id}`, error);
        return false;
      }
    }

    return {
      saveDraft: () => void submitOnce(saveDraft),
      deleteAlarm: () => void submitOnce(() => deleteAlarm(draftRef.current.id)),
      startTest: () => {
        Keyboard.dismiss();
        wakeUp.startTest(draftRef.current).catch((error) => showError('start test', error));
      },
    };
  }, [alarms, wakeUp, showSaveResult, showError, deleteAlarm, onFinished]);

  return { ...actions, isBusy };
}
