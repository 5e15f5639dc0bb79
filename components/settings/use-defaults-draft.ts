import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useAlarmActions } from '@/components/alarm-actions/use-alarm-actions';
import type { AlarmConfig } from '@/domain/alarm';
import { useServices } from '@/hooks/use-services';

const SAVE_DEBOUNCE_MS = 600;

type ConfigUpdate = (config: AlarmConfig) => AlarmConfig;

/**
 * Holds the defaults while they are edited. They are stored after a pause in editing, on unmount
 * and when the app leaves the foreground. A failed write keeps the draft for the next of these.
 */
export function useDefaultsDraft(): [AlarmConfig, (update: ConfigUpdate) => void] {
  const { getSnapshot, updateSettings } = useServices();
  const { showError } = useAlarmActions();
  const [draft, setDraft] = useState(() => getSnapshot().state.settings.defaults);
  const storedDraft = useRef(draft);

  const saveDraft = useEffectEvent(async () => {
    if (draft === storedDraft.current) return;
    try {
      await updateSettings({ defaults: draft });
      storedDraft.current = draft;
    } catch (error) {
      showError('update defaults', error);
    }
  });

  useEffect(() => {
    const timeoutId = setTimeout(() => void saveDraft(), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [draft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void saveDraft());
    return () => {
      subscription.remove();
      void saveDraft();
    };
  }, []);

  return [draft, setDraft];
}
