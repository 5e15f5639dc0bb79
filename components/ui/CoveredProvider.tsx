import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

const CoveredContext = createContext(false);

interface CoveredProviderProps {
  isCovered: boolean;
  children: ReactNode;
}

/**
 * Hides the dialogs, sheets and toasts of its subtree while `isCovered` is true, since they would
 * be drawn above a ringing alarm. The nearest provider applies.
 */
export function CoveredProvider({ isCovered, children }: CoveredProviderProps): ReactElement {
  return <CoveredContext value={isCovered}>{children}</CoveredContext>;
}

export function useIsCovered(): boolean {
  return useContext(CoveredContext);
}
