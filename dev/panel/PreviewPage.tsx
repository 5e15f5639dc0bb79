import { useFonts } from 'expo-font';
import { useEffect, useReducer, useState, type ReactElement } from 'react';

import { FONT_SOURCES } from '@/components/ui/fonts';
import { DARK_COLORS } from '@/constants/colors';

import { ClockCard } from './ClockCard';
import type { CardProps } from './controls';
import { NotificationsCard } from './NotificationsCard';
import { OutputsCard } from './OutputsCard';
import { PermissionsCard } from './PermissionsCard';
import { PhoneCard } from './PhoneCard';
import { WidgetCard } from './WidgetCard';
import './preview-page.css';
import './readouts.css';

const REFRESH_INTERVAL_MS = 100;
/** The app's own address. The query differs because browsers limit a page that frames itself. */
const FRAME_URL = `${location.pathname}?framed`;
const COLOR_VARIABLES = Object.fromEntries(
  Object.entries(DARK_COLORS).map(([role, color]) => [`--${role}`, color]),
);

function DataButtons({ simulator }: CardProps): ReactElement {
  function confirmReset(): void {
    if (confirm('Delete all alarms and imported files of this preview?')) void simulator.reset();
  }

  return (
    <div className="buttons">
      <button onClick={simulator.addSampleAlarms}>Add sample alarms</button>
      <button onClick={confirmReset}>Reset</button>
    </div>
  );
}

/** The app in a phone-sized frame, which gives it true window dimensions, beside the simulator. */
export function PreviewPage(): ReactElement {
  useFonts(FONT_SOURCES);
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  // The fakes are plain objects without change events, so the panel polls them.
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  const simulator = frame?.contentWindow?.simulator;

  return (
    <main className="preview" style={COLOR_VARIABLES}>
      <iframe ref={setFrame} title="Dawnsong" src={FRAME_URL} />
      <aside aria-label="Simulator" onChange={refresh} onClick={refresh}>
        <header>
          <div>
            <h1>Dawnsong simulator</h1>
            <p className="hint">
              The real app, with real sound, on a phone whose clock you control.
            </p>
          </div>
          {simulator && <DataButtons simulator={simulator} />}
        </header>
        {simulator && (
          <div className="columns">
            <div>
              <ClockCard simulator={simulator} />
              <OutputsCard simulator={simulator} />
              <NotificationsCard simulator={simulator} />
            </div>
            <div>
              <WidgetCard simulator={simulator} />
              <PhoneCard simulator={simulator} />
              <PermissionsCard simulator={simulator} />
            </div>
          </div>
        )}
      </aside>
    </main>
  );
}
