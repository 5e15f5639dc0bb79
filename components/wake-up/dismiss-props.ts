import type { ViewProps } from 'react-native';

import type { ControlColors } from '@/domain/wake-up-colors';

export interface DismissProps {
  colors: ControlColors;
  onDismiss: () => void;
}

export interface GestureDismissProps extends DismissProps {
  /** Gives a screen reader its way through a gesture that it cannot perform. */
  accessibilityProps: Pick<
    ViewProps,
    'accessibilityActions' | 'accessibilityHint' | 'onAccessibilityAction'
  >;
}
