import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BatteryNotice } from '@/components/alarm-list/BatteryNotice';
import { BlockedNotice } from '@/components/alarm-list/BlockedNotice';
import { NextAlarmBanner } from '@/components/alarm-list/NextAlarmBanner';
import { StopEarlyNotice } from '@/components/alarm-list/StopEarlyNotice';
import { StorageNotice } from '@/components/alarm-list/StorageNotice';
import { SwitchOnOffer } from '@/components/alarm-list/SwitchOnOffer';
import { SystemNotices } from '@/components/alarm-list/SystemNotices';
import { CARD_GAP, SPACING } from '@/constants/spacing';
import { hasRequiredPermissions } from '@/domain/permissions';
import { findNextRing } from '@/domain/upcoming-rings';
import { usePermissionStatus } from '@/hooks/use-device';
import { useSnapshot } from '@/hooks/use-snapshot';
import { useTime } from '@/hooks/use-time';

/**
 * The banner and the notices above the cards. It renders only once an alarm exists, which means
 * that a save has already asked for the permissions.
 */
export function AlarmListHeader(): ReactElement {
  const { state, hasSchedulingFailed } = useSnapshot((snapshot) => snapshot);
  const status = usePermissionStatus();
  const time = useTime();
  const ring = findNextRing(state, time);
  const refusedStatus = status && !hasRequiredPermissions(status) ? status : undefined;
  const isBlocked = refusedStatus !== undefined || hasSchedulingFailed;

  return (
    <View style={styles.header}>
      {isBlocked ? (
        <BlockedNotice refusedStatus={refusedStatus} />
      ) : (
        <NextAlarmBanner ring={ring} time={time} use24h={state.settings.use24h} />
      )}
      <StopEarlyNotice state={state} time={time} />
      <StorageNotice />
      {status && !isBlocked && (
        <>
          <SwitchOnOffer state={state} />
          {ring && <SystemNotices status={status} />}
          {ring && <BatteryNotice state={state} ring={ring} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingHorizontal: SPACING.lg, paddingBottom: CARD_GAP },
});
