import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useControlMetrics } from '@/components/wake-up/control-metrics';
import { ControlText } from '@/components/wake-up/ControlText';
import type { DismissProps, GestureDismissProps } from '@/components/wake-up/dismiss-props';
import { HoldToDismiss } from '@/components/wake-up/HoldToDismiss';
import { SlideToDismiss } from '@/components/wake-up/SlideToDismiss';
import { SolveToDismiss } from '@/components/wake-up/SolveToDismiss';
import { RADII, SPACING } from '@/constants/spacing';
import type { DismissMethod } from '@/domain/alarm';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'dismissAlarm', label: 'Dismiss alarm' },
];

export function DismissControl({
  method,
  ...dismissProps
}: DismissProps & { method: DismissMethod }): ReactElement {
  switch (method) {
    case 'tap':
      return <TapToDismiss {...dismissProps} />;
    case 'slide':
      return <GestureDismiss Control={SlideToDismiss} {...dismissProps} />;
    case 'hold':
      return <GestureDismiss Control={HoldToDismiss} {...dismissProps} />;
    case 'math':
      return <SolveToDismiss {...dismissProps} />;
  }
}

function TapToDismiss({ colors, onDismiss }: DismissProps): ReactElement {
  const { pillHeight } = useControlMetrics();
  return (
    <Touchable
      onPress={onDismiss}
      style={[
        styles.button,
        { minHeight: pillHeight, backgroundColor: colors.container, borderColor: colors.outline },
      ]}
    >
      <Icon name="sun" size={22} style={{ color: colors.accent }} />
      <ControlText variant="subtitle" weight="medium" color={colors.onContainer}>
        Dismiss
      </ControlText>
    </Touchable>
  );
}

/** A screen reader's double tap can be accidental, so it asks first. The named action does not. */
function GestureDismiss({
  Control,
  ...dismissProps
}: DismissProps & { Control: (props: GestureDismissProps) => ReactElement }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Control
        {...dismissProps}
        accessibilityProps={{
          accessibilityHint: 'Asks you to confirm, then dismisses the alarm',
          accessibilityActions: ACCESSIBILITY_ACTIONS,
          onAccessibilityAction: ({ nativeEvent }) => {
            if (nativeEvent.actionName === 'dismissAlarm') dismissProps.onDismiss();
            else setIsConfirming(true);
          },
        }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Dismiss this alarm?"
        message="It will stop and won’t ring again this time."
        confirmLabel="Dismiss alarm"
        onConfirm={dismissProps.onDismiss}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
