import { memo, useCallback, type ReactElement } from 'react';

import type { TimeOfDay } from '@/domain/local-time';

import { summarizePreAlarm } from './config-text';
import { IntervalSlider } from './IntervalSlider';
import { RampChart } from './RampChart';
import type { SectionProps } from './section-props';
import { SoundSection } from './SoundSection';
import { VolumeSlider } from './VolumeSlider';

export const PreAlarmSection = memo(function PreAlarmSection({
  value,
  onChange,
  mainTime,
}: SectionProps<'preAlarm'> & { mainTime?: TimeOfDay }): ReactElement {
  const changeStartVolume = useCallback(
    (startVolume: number) => onChange({ startVolume }),
    [onChange],
  );
  const changeEndVolume = useCallback((endVolume: number) => onChange({ endVolume }), [onChange]);
  return (
    <SoundSection
      icon="music"
      title="Pre-alarm sound"
      summary={summarizePreAlarm(value)}
      toggle={{ value: value.enabled, onChange: (enabled) => onChange({ enabled }) }}
      soundName="preAlarm"
      list={value}
      onChangeList={onChange}
    >
      <RampChart preAlarm={value} mainTime={mainTime} />
      <IntervalSlider intervalMin={value.intervalMin} onChange={onChange} />
      <VolumeSlider label="Start volume" value={value.startVolume} onChange={changeStartVolume} />
      <VolumeSlider label="End volume" value={value.endVolume} onChange={changeEndVolume} />
    </SoundSection>
  );
});
