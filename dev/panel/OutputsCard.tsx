import type { ReactElement } from 'react';

import { Card, type CardProps } from './controls';

const AUDIBLE_VOLUME = 3;

interface MeterProps {
  label: string;
  className: string;
  /** 0-100, or null while the output is not in use. */
  value: number | null;
  idleText: string;
}

function Meter({ label, className, value, idleText }: MeterProps): ReactElement {
  const valueText = value === null ? idleText : `${Math.round(value)} %`;
  return (
    <div
      className={`meter ${className}`}
      role="meter"
      aria-label={label}
      aria-valuenow={Math.round(value ?? 0)}
      aria-valuetext={valueText}
    >
      <div className="row">
        <span>{label}</span>
        <strong>{valueText}</strong>
      </div>
      <div className="track">
        <div style={{ width: `${value ?? 0}%` }} />
      </div>
    </div>
  );
}

function Indicator({ label, isOn }: { label: string; isOn: boolean }): ReactElement {
  return (
    <span className={isOn ? 'indicator on' : 'indicator'}>
      {label} {isOn ? 'on' : 'off'}
    </span>
  );
}

export function OutputsCard({ simulator }: CardProps): ReactElement {
  const { screen, torch, vibration } = simulator.fakes;
  const playback = simulator.getPlayback();
  return (
    <Card title="Sound and light">
      <Meter label="Volume" className="sound" value={playback?.volume ?? null} idleText="Silent" />
      <p className="hint">{playback ? `Playing ${playback.title}` : 'Nothing is playing'}</p>
      {playback && playback.volume < AUDIBLE_VOLUME && (
        <p className="warning">Too quiet to hear yet. Press +5 min or 60× to hear it rise.</p>
      )}
      {playback?.isBlocked && (
        <p className="warning">Your browser has muted this page. Click anywhere to hear it.</p>
      )}
      <Meter label="Brightness" className="light" value={screen.brightness} idleText="Automatic" />
      <div className="buttons">
        <Indicator label="Torch" isOn={torch.isOn} />
        <Indicator label="Vibration" isOn={vibration.isVibrating} />
      </div>
    </Card>
  );
}
