import type { ReactElement } from 'react';

import { SwitchTrack } from '@/components/ui/SwitchTrack';
import { Touchable } from '@/components/ui/Touchable';

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <SwitchTrack isOn={value} />
    </Touchable>
  );
}
