import { memo, type ReactElement } from 'react';

import { useAlarmActions } from '@/components/alarm-actions/use-alarm-actions';
import { useSystemSettings } from '@/components/alarm-actions/use-system-settings';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDeviceRefresh, usePermissionStatus } from '@/hooks/use-device';
import { useServices } from '@/hooks/use-services';

import { FLASH_PATTERN_OPTIONS, summarizeFlashLight } from './config-text';
import { IntervalSlider } from './IntervalSlider';
import type { SectionProps } from './section-props';

export const FlashLightSection = memo(function FlashLightSection({
  value,
  onChange,
}: SectionProps<'flashLight'>): ReactElement {
  const { permissions } = useServices();
  const { showError } = useAlarmActions();
  const openSystemSettings = useSystemSettings();
  const permissionStatus = usePermissionStatus();
  const refreshDevice = useDeviceRefresh();

  async function enableWithCamera() {
    await permissions.request('camera');
    const { granted } = await permissions.getStatus();
    if (granted.camera) onChange({ enabled: true });
    await refreshDevice();
  }

  function setEnabled(enabled: boolean) {
    if (!enabled || permissionStatus?.granted.camera) return onChange({ enabled });
    enableWithCamera().catch((error: unknown) => showError('request camera permission', error));
  }

  if (permissionStatus?.isCameraRefused) {
    return (
      // The key remounts the section, so that a refusal opens it and shows the note.
      <Section
        key="refused"
        icon="zap"
        title="Flash light"
        summary="Needs camera access"
        toggle={{ value: false, disabled: true, onChange: setEnabled }}
        isInitiallyOpen
      >
        <Notice
          icon="camera-off"
          title="Camera access is off"
          message="The flash needs it. Dawnsong never takes pictures."
          action={{
            label: 'Fix',
            onPress: () => openSystemSettings('camera'),
          }}
        />
      </Section>
    );
  }

  return (
    <Section
      icon="zap"
      title="Flash light"
      summary={summarizeFlashLight(value)}
      toggle={{ value: value.enabled, onChange: setEnabled }}
    >
      <SegmentedControl
        label="Flash pattern"
        options={FLASH_PATTERN_OPTIONS}
        value={value.pattern}
        onChange={(pattern) => onChange({ pattern })}
      />
      <IntervalSlider intervalMin={value.intervalMin} onChange={onChange} />
    </Section>
  );
});
