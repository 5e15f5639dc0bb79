import { useNavigation } from 'expo-router';
import { StackActions, usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';

/**
 * Returns a function that removes the calling route, wherever it is in the stack. `router.back`
 * would remove the wake-up screen instead, which a save inside the light's interval opens at once.
 */
export function useCloseRoute(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    navigation.dispatch({ ...StackActions.pop(), target: navigation.getState()?.key });
  }, [navigation]);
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
  const closeRoute = useCloseRoute();
  const [phase, setPhase] = useState<'editing' | 'confirming' | 'exiting'>('editing');

  usePreventRemove(hasChanges && phase !== 'exiting', () => setPhase('confirming'));
  useEffect(() => {
    if (phase === 'exiting') closeRoute();
  }, [phase, closeRoute]);

  return {
    isConfirmingDiscard: phase === 'confirming',
    requestExit: useCallback(() => setPhase(hasChanges ? 'confirming' : 'exiting'), [hasChanges]),
    cancelExit: () => setPhase('editing'),
    forceExit: useCallback(() => setPhase('exiting'), []),
  };
}
