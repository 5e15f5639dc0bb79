import { useState, type ReactElement } from 'react';

import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useControlMetrics } from '@/components/wake-up/control-metrics';
import { DismissControl } from '@/components/wake-up/DismissControl';
import { SecondaryButton } from '@/components/wake-up/SecondaryButton';
import { TouchGuard } from '@/components/wake-up/TouchGuard';
import { formatTime } from '@/domain/format';
import type { ControlColors } from '@/domain/wake-up-colors';
import type { WakeUpView } from '@/domain/wake-up-view';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-snapshot';
import { useWakeUpActions } from '@/hooks/use-wake-up-actions';

interface StopEarlyControlsProps {
  view: WakeUpView;
  colors: ControlColors;
}

/** "Stop early", its two choices, and the dismiss control that the second one leads to. */
export function StopEarlyControls({ view, colors }: StopEarlyControlsProps): ReactElement {
  const { getTime } = useServices();
  const { use24h } = useSettings();
  const { gap } = useControlMetrics();
  const { dismiss, stopPreActions } = useWakeUpActions(view);
  const [step, setStep] = useState<'idle' | 'choosing' | 'dismissing'>('idle');
  const mainTimeText = formatTime(view.session.scheduledMainAt, getTime(), use24h);

  if (step === 'dismissing') {
    return (
      <TouchGuard key="dismissing" gap={gap}>
        <SecondaryButton label="Keep alarm" colors={colors} onPress={() => setStep('idle')} />
        <DismissControl
          method={view.alarm.dismissConfig.method}
          colors={colors}
          onDismiss={dismiss}
        />
      </TouchGuard>
    );
  }

  return (
    <>
      <TouchGuard>
        <SecondaryButton label="Stop early" colors={colors} onPress={() => setStep('choosing')} />
      </TouchGuard>
      <Sheet isOpen={step === 'choosing'} title="Stop early" onClose={() => setStep('idle')}>
        <TouchGuard>
          <MenuRow
            icon="moon"
            label="Stop music and light"
            description={`The alarm still rings at ${mainTimeText}`}
            onPress={stopPreActions}
          />
          <MenuRow
            icon="bell-off"
            label="Dismiss alarm"
            description={`I’m up. It won’t ring at ${mainTimeText}`}
            onPress={() => setStep('dismissing')}
          />
        </TouchGuard>
      </Sheet>
    </>
  );
}
