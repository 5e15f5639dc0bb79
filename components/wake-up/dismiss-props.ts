import type { ViewProps } from 'react-native';

import type { ControlColors } from '@/domain/wake-up-colors';

export interface DismissProps {
  colors: ControlColors;
  onDismiss: () => void;
}

export interface GestureDismissProps extends DismissProps {
  /** The screen reader's alternative to the gesture. */
  accessibilityProps: Pick<
    ViewProps,
    'accessibilityActions' | 'accessibilityHint' | 'onAccessibilityAction'
  >;
}
