import { useState, type ReactElement } from 'react';

import { formatPercent } from '@/components/alarm-config/config-text';
import { useEditableSettings } from '@/components/settings/use-editable-settings';
import { Section } from '@/components/ui/Section';
import { SliderRow } from '@/components/ui/SliderRow';
import { Text } from '@/components/ui/Text';
import { BATTERY_THRESHOLD_RANGE } from '@/domain/limits';

export function BatteryGuardSection(): ReactElement {
  const { settings, updateSettings } = useEditableSettings();
  const [draggedPct, setDraggedPct] = useState<number | null>(null);
  const thresholdPct = draggedPct ?? settings.batteryThresholdPct;

  function commitThreshold(batteryThresholdPct: number): void {
    updateSettings({ batteryThresholdPct });
    setDraggedPct(null);
  }

  return (
    <Section
      icon="battery"
      title="Battery guard"
      summary={settings.batteryGuardEnabled ? `On below ${formatPercent(thresholdPct)}` : 'Off'}
      toggle={{
        value: settings.batteryGuardEnabled,
        onChange: (batteryGuardEnabled) => updateSettings({ batteryGuardEnabled }),
      }}
      isInitiallyOpen
    >
      <SliderRow
        label="Battery level"
        value={thresholdPct}
        range={BATTERY_THRESHOLD_RANGE}
        formatValue={formatPercent}
        onChange={setDraggedPct}
        onCommit={commitThreshold}
      />
      <Text variant="caption" color="onSurfaceVariant">
        {settings.batteryGuardEnabled
          ? 'Below this level and unplugged, the music is skipped and the light waits. The alarm always rings.'
          : 'While the guard is off, the music and the light start on time at any battery level.'}
      </Text>
    </Section>
  );
}
