import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';

/** `router.back` would remove only the wake-up screen that a late start opens above the editor. */
export function returnToList(): void {
  router.dismissTo('/');
}

interface EditorExit {
  isConfirmingDiscard: boolean;
  /** Closes the editor, after a confirmation if it has changes. Hardware back does the same. */
  requestExit: () => void;
  cancelExit: () => void;
  /** Closes the editor without asking. */
  forceExit: () => void;
}

export function useEditorExit(hasChanges: boolean): EditorExit {
  const [phase, setPhase] = useState<'editing' | 'confirming' | 'exiting'>('editing');

  usePreventRemove(hasChanges && phase !== 'exiting', () => setPhase('confirming'));
  useEffect(() => {
    if (phase === 'exiting') returnToList();
  }, [phase]);

  return {
    isConfirmingDiscard: phase === 'confirming',
    requestExit: useCallback(() => setPhase(hasChanges ? 'confirming' : 'exiting'), [hasChanges]),
    cancelExit: () => setPhase('editing'),
    forceExit: useCallback(() => setPhase('exiting'), []),
  };
}
