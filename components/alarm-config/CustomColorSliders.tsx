import { useState, type ReactElement } from 'react';

import { SliderRow } from '@/components/ui/SliderRow';
import {
  convertHexToLightColor,
  convertLightColorToHex,
  type LightColor,
} from '@/domain/light-color';

import { formatPercent } from './config-text';
import { GradientBar } from './GradientBar';

const HUE_RANGE = { min: 0, max: 360 };
const SATURATION_RANGE = { min: 0, max: 100 };
const HUE_SCALE = [0, 60, 120, 180, 240, 300, 360].map((hue) =>
  convertLightColorToHex({ hue, saturation: SATURATION_RANGE.max }),
);
const TRACK_SHAPE = { height: 10, radius: 5 };

interface CustomColorSlidersProps {
  initialColorHex: string;
  onChange: (changes: { colorHex: string }) => void;
}

export function CustomColorSliders({
  initialColorHex,
  onChange,
}: CustomColorSlidersProps): ReactElement {
  // Kept as state because a hex value loses the hue at low saturation.
  const [color, setColor] = useState(() => convertHexToLightColor(initialColorHex));
  const saturationScale = [SATURATION_RANGE.min, SATURATION_RANGE.max].map((saturation) =>
    convertLightColorToHex({ ...color, saturation }),
  );

  function changeColor(nextColor: LightColor) {
    setColor(nextColor);
    onChange({ colorHex: convertLightColorToHex(nextColor) });
  }

  return (
    <>
      <SliderRow
        label="Hue"
        value={color.hue}
        range={HUE_RANGE}
        formatValue={(hue) => `${hue}°`}
        track={<GradientBar colors={HUE_SCALE} {...TRACK_SHAPE} />}
        onChange={(hue) => changeColor({ ...color, hue })}
      />
      <SliderRow
        label="Color strength"
        value={color.saturation}
        range={SATURATION_RANGE}
        formatValue={formatPercent}
        track={<GradientBar colors={saturationScale} {...TRACK_SHAPE} />}
        onChange={(saturation) => changeColor({ ...color, saturation })}
      />
    </>
  );
}
