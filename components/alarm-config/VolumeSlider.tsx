import { memo, type ReactElement } from 'react';

import { SliderRow } from '@/components/ui/SliderRow';
import { VOLUME_RANGE } from '@/domain/limits';

import { formatPercent } from './config-text';

interface VolumeSliderProps {
  label: string;
  value: number;
  onChange: (volume: number) => void;
}

export const VolumeSlider = memo(function VolumeSlider(props: VolumeSliderProps): ReactElement {
  return <SliderRow {...props} range={VOLUME_RANGE} formatValue={formatPercent} />;
});
