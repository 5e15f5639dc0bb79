import type { ReactElement } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { BatteryGuardSection } from '@/components/settings/BatteryGuardSection';
import { DefaultsLink } from '@/components/settings/DefaultsLink';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { PermissionsSection } from '@/components/settings/PermissionsSection';
import { SettingsPage } from '@/components/settings/SettingsPage';

export function SettingsScreen(): ReactElement {
  return (
    <SettingsPage title="Settings" parentHref="/">
      <PermissionsSection />
      <BatteryGuardSection />
      <DefaultsLink />
      <DisplaySection />
      <AboutSection />
    </SettingsPage>
  );
}
