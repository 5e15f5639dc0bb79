import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Section';
import { PRE_ACTION_APPEARANCE } from '@/constants/pre-actions';
import { PRE_ACTION_NAMES, type AlarmConfig } from '@/domain/alarm';
import { useSettings } from '@/hooks/use-snapshot';

/** Returns "Music 20 min · light 15 min". */
function formatSummary(config: AlarmConfig): string {
  const summary = PRE_ACTION_NAMES.filter((name) => config[name].enabled)
    .map((name) => `${PRE_ACTION_APPEARANCE[name].noun} ${config[name].intervalMin} min`)
    .join(' · ');
  return summary === '' ? 'Main sound only' : summary.charAt(0).toUpperCase() + summary.slice(1);
}

export function DefaultsLink(): ReactElement {
  const { defaults } = useSettings();
  return (
    <Section
      icon="sliders"
      title="Defaults for new alarms"
      summary={formatSummary(defaults)}
      onNavigate={() => router.navigate('/settings/defaults')}
    />
  );
}
