import { useQuery } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SliderRow } from '@/components/ui/SliderRow';
import { MAX_BRIGHTNESS_RANGE } from '@/domain/limits';
import { DEVICE_QUERY_KEY, useServices } from '@/hooks/use-services';

import { formatPercent, summarizeScreenLight } from './config-text';
import { ImportFailureDialog } from './ImportFailureDialog';
import { IntervalSlider } from './IntervalSlider';
import { LightColorPicker } from './LightColorPicker';
import { LightImagePicker } from './LightImagePicker';
import type { SectionProps } from './section-props';
import { useImageImport } from './use-media-import';

const MODE_OPTIONS = [
  { value: 'color', label: 'Color' },
  { value: 'image', label: 'Image' },
] as const;

function useIsImageMissing(imageUri: string | null): boolean {
  const { media } = useServices();
  const { data: isMissing } = useQuery({
    queryKey: [...DEVICE_QUERY_KEY, 'isImageMissing', imageUri],
    queryFn: async () => imageUri !== null && !(await media.isImageReadable(imageUri)),
  });
  return isMissing ?? false;
}

export const ScreenLightSection = memo(function ScreenLightSection({
  value,
  onChange,
}: SectionProps<'screenLight'>): ReactElement {
  const isImageMissing = useIsImageMissing(value.imageUri);
  const imageImport = useImageImport((imageUri) => onChange({ imageUri }));
  return (
    <>
      <Section
        icon="sun"
        title="Screen light"
        summary={summarizeScreenLight(value, isImageMissing)}
        toggle={{ value: value.enabled, onChange: (enabled) => onChange({ enabled }) }}
      >
        <SegmentedControl
          label="Light source"
          options={MODE_OPTIONS}
          value={value.mode}
          onChange={(mode) => onChange({ mode })}
        />
        {value.mode === 'color' ? (
          <LightColorPicker colorHex={value.colorHex} onChange={onChange} />
        ) : (
          <LightImagePicker
            imageUri={value.imageUri}
            isMissing={isImageMissing}
            isImporting={imageImport.isImporting}
            onPick={imageImport.startImport}
            onRemove={() => onChange({ imageUri: null })}
          />
        )}
        <IntervalSlider intervalMin={value.intervalMin} onChange={onChange} />
        <SliderRow
          label="Max brightness"
          value={value.maxBrightness}
          range={MAX_BRIGHTNESS_RANGE}
          formatValue={formatPercent}
          onChange={(maxBrightness) => onChange({ maxBrightness })}
        />
      </Section>
      <ImportFailureDialog failures={imageImport.failures} onClose={imageImport.clearFailures} />
    </>
  );
});
