import type { ReactElement } from 'react';

import { PERMISSION_NAMES, type PermissionName } from '@/domain/permissions';

import { Card, Checkbox, type CardProps } from './controls';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  exactAlarms: 'Exact alarms',
  notifications: 'Notifications',
  lockScreen: 'Over lock screen',
  camera: 'Camera',
  batteryExemption: 'Unrestricted battery',
};

export function PermissionsCard({ simulator }: CardProps): ReactElement {
  const { permissions } = simulator.fakes;
  const { granted, isDoNotDisturbBlockingAlarms } = permissions.status;
  return (
    <Card title="Permissions">
      <div className="grid">
        {PERMISSION_NAMES.map((name) => (
          <Checkbox
            key={name}
            label={PERMISSION_LABELS[name]}
            isChecked={granted[name]}
            onChange={(isGranted) => simulator.setPermissions({ [name]: isGranted })}
          />
        ))}
      </div>
      <div className="checkboxes">
        <Checkbox
          label="Refuse when the app asks"
          isChecked={permissions.promptAnswer === 'refuse'}
          onChange={(isRefusing) => simulator.setPromptAnswer(isRefusing ? 'refuse' : 'allow')}
        />
        <Checkbox
          label="Do Not Disturb silences alarms"
          isChecked={isDoNotDisturbBlockingAlarms}
          onChange={(isBlocking) =>
            simulator.setPermissions({ isDoNotDisturbBlockingAlarms: isBlocking })
          }
        />
      </div>
    </Card>
  );
}
