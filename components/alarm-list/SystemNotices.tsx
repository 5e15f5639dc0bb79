import type { ReactElement } from 'react';

import { useSystemSettings } from '@/components/alarm-actions/use-system-settings';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import type { PermissionStatus, SystemSettingsPage } from '@/domain/permissions';

interface SystemWarning {
  page: SystemSettingsPage;
  isActive: (status: PermissionStatus) => boolean;
  icon: IconName;
  title: string;
  message: string;
}

const SYSTEM_WARNINGS: readonly SystemWarning[] = [
  {
    page: 'doNotDisturb',
    isActive: (status) => status.isDoNotDisturbBlockingAlarms,
    icon: 'minus-circle',
    title: 'Do Not Disturb blocks alarms',
    message: 'Let alarms through, or you won’t hear them.',
  },
  {
    page: 'alarmChannel',
    isActive: (status) => status.isAlarmChannelBlocked,
    icon: 'bell-off',
    title: 'Alarm notifications are off',
    message: 'The sound plays, but the wake-up screen won’t open by itself.',
  },
  {
    page: 'lockScreen',
    isActive: (status) => !status.granted.lockScreen,
    icon: 'lock',
    title: 'Lock-screen display is off',
    message: 'The sound plays, but the light can’t come on while the phone is locked.',
  },
];

/** The system settings that weaken an alarm without preventing it from being set. */
export function SystemNotices({ status }: { status: PermissionStatus }): ReactElement {
  const openSystemSettings = useSystemSettings();
  return (
    <>
      {SYSTEM_WARNINGS.filter(({ isActive }) => isActive(status)).map(
        ({ page, icon, title, message }) => (
          <Notice
            key={page}
            icon={icon}
            title={title}
            message={message}
            action={{ label: 'Fix', onPress: () => openSystemSettings(page) }}
          />
        ),
      )}
    </>
  );
}
