import type { ReactElement } from 'react';

import { MINUTE_MS } from '@/domain/durations';
import { formatDate, formatTime } from '@/domain/format';

import { Card, type CardProps } from './controls';
import { listUpcomingEvents } from './upcoming-events';

const STEPS_MIN = [1, 5, 10, 60];
const SPEEDS = [0, 1, 10, 60];

export function ClockCard({ simulator }: CardProps): ReactElement {
  const { state } = simulator.services.getSnapshot();
  const { use24h } = state.settings;
  const time = simulator.services.getTime();
  const events = listUpcomingEvents(state, time);
  const timeFormat = new Intl.DateTimeFormat('en', {
    timeStyle: 'medium',
    hourCycle: use24h ? 'h23' : 'h12',
  });

  return (
    <Card title="Clock">
      <div className="row">
        <span className="clock" role="timer" aria-label="Simulated time">
          {timeFormat.format(time.nowMs)}
        </span>
        <span className="hint">{formatDate(time.nowMs, time, 'short')}</span>
      </div>

      <div className="buttons" role="group" aria-label="Step forward">
        {STEPS_MIN.map((stepMin) => (
          <button key={stepMin} onClick={() => simulator.advanceTime(stepMin * MINUTE_MS)}>
            +{stepMin} min
          </button>
        ))}
      </div>
      <div className="buttons" role="group" aria-label="Clock speed">
        {SPEEDS.map((speed) => (
          <button
            key={speed}
            aria-pressed={speed === simulator.getSpeed()}
            onClick={() => simulator.setSpeed(speed)}
          >
            {speed === 0 ? 'Pause' : `${speed}×`}
          </button>
        ))}
      </div>

      <div className="events">
        {events.map(({ title, atMs }, index) => (
          <button
            key={title}
            className={index === 0 ? 'row primary' : 'row'}
            onClick={() => simulator.setTime(atMs)}
          >
            <span>Jump to: {title}</span>
            <span>
              {formatDate(atMs, time, 'short').slice(0, 3)} {formatTime(atMs, time, use24h)}
            </span>
          </button>
        ))}
        {events.length === 0 && (
          <p className="hint">Add an alarm on the phone, then jump to its morning from here.</p>
        )}
      </div>
    </Card>
  );
}
