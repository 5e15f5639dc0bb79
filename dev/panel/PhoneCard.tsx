import type { ReactElement } from 'react';

import { getFontScale } from '../simulator/font-scale';
import { Card, Checkbox, type CardProps } from './controls';

const LARGE_FONT_SCALE = 2;

export function PhoneCard({ simulator }: CardProps): ReactElement {
  const { battery, torch, volumeKeys } = simulator.fakes;
  const { levelPct, isUnplugged } = battery.status;

  return (
    <Card title="Phone">
      <label className="row">
        Battery
        <input
          type="range"
          aria-label="Battery"
          value={levelPct ?? 0}
          onChange={(event) =>
            simulator.setBattery({ levelPct: event.target.valueAsNumber, isCharging: !isUnplugged })
          }
        />
        <strong className="battery-level">{levelPct} %</strong>
      </label>
      <div className="row">
        <Checkbox
          label="Charging"
          isChecked={!isUnplugged}
          onChange={(isCharging) => simulator.setBattery({ levelPct, isCharging })}
        />
        <Checkbox
          label="Has a torch"
          isChecked={torch.isPresent}
          onChange={simulator.setTorchPresent}
        />
        <Checkbox
          label="Large text"
          isChecked={getFontScale() !== 1}
          onChange={(isLarge) => {
            simulator.setFontScale(isLarge ? LARGE_FONT_SCALE : 1);
            simulator.reboot();
          }}
        />
      </div>
      <div className="buttons">
        <button onClick={volumeKeys.press}>Press a volume key</button>
        <button onClick={simulator.reboot}>Reboot</button>
      </div>
    </Card>
  );
}
