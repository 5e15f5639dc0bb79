import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { PRE_ACTION_APPEARANCE } from '@/constants/pre-actions';
import type { PreActionName } from '@/domain/alarm';
import type { StoredState } from '@/domain/alarm-state';
import { listGuardedPreActions } from '@/domain/battery-forecast';
import { isBatteryGuardActive } from '@/domain/battery-guard';
import type { UpcomingRing } from '@/domain/upcoming-rings';
import { useBatteryStatus } from '@/hooks/use-device';

function joinNouns(names: readonly PreActionName[]): string {
  return names.map((name) => PRE_ACTION_APPEARANCE[name].noun).join(' or ');
}

interface BatteryNoticeProps {
  state: StoredState;
  ring: UpcomingRing;
}

/** Says what the battery guard has deferred of the next `ring`, or else what it would defer. */
export function BatteryNotice({ state, ring }: BatteryNoticeProps): ReactElement | null {
  const battery = useBatteryStatus();

  const deferredNames = listGuardedPreActions(state, ring, 'deferred');
  if (deferredNames.length > 0) {
    return (
      <Notice
        icon="battery"
        title="Saving battery"
        message={`The battery was low, so there is no ${joinNouns(deferredNames)} before this alarm. It still rings on time.`}
      />
    );
  }

  const pendingNames = listGuardedPreActions(state, ring, 'pending');
  if (!battery || !isBatteryGuardActive(state.settings, battery) || pendingNames.length === 0) {
    return null;
  }
  return (
    <Notice
      icon="battery"
      title={`Battery is below ${state.settings.batteryThresholdPct}\u00A0%`}
      message={`Plug in, or there will be no ${joinNouns(pendingNames)} before your next alarm. It still rings on time.`}
    />
  );
}
