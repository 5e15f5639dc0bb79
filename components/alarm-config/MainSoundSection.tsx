import { memo, type ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { isSilent } from '@/domain/alarm';

import { Caption } from './Caption';
import { summarizeMainSound } from './config-text';
import type { SectionProps } from './section-props';
import { SoundSection } from './SoundSection';
import { VolumeSlider } from './VolumeSlider';

export const MainSoundSection = memo(function MainSoundSection({
  value,
  onChange,
}: SectionProps<'mainSound'>): ReactElement {
  const isMainSoundSilent = isSilent({ mainSound: value });
  return (
    <SoundSection
      icon="bell"
      title="Main sound"
      summary={summarizeMainSound(value)}
      warning={isMainSoundSilent ? 'Silent' : undefined}
      soundName="mainSound"
      list={value}
      onChangeList={onChange}
    >
      <VolumeSlider
        label="Volume"
        value={value.volume}
        onChange={(volume) => onChange({ volume })}
      />
      <SwitchRow
        label="Vibration"
        value={value.vibrate}
        onChange={(vibrate) => onChange({ vibrate })}
      />
      {isMainSoundSilent && (
        <Caption>With no volume and no vibration, this alarm may not wake you.</Caption>
      )}
    </SoundSection>
  );
});
