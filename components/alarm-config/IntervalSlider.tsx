import { memo, type ReactElement } from 'react';

import { SliderRow } from '@/components/ui/SliderRow';
import { INTERVAL_MIN_RANGE } from '@/domain/limits';

import { formatMinutes } from './config-text';

interface IntervalSliderProps {
  intervalMin: number;
  onChange: (changes: { intervalMin: number }) => void;
}

export const IntervalSlider = memo(function IntervalSlider({
  intervalMin,
  onChange,
}: IntervalSliderProps): ReactElement {
  return (
    <SliderRow
      label="Starts before the alarm"
      value={intervalMin}
      range={INTERVAL_MIN_RANGE}
      formatValue={formatMinutes}
      onChange={(nextIntervalMin) => onChange({ intervalMin: nextIntervalMin })}
    />
  );
});
