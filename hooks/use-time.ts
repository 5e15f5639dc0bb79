import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/durations';
import type { TimeContext } from '@/domain/local-time';

import { useServices } from './use-services';

/** Returns the current time, refreshed on each multiple of `periodMs` and on each reconcile. */
export function useTime(periodMs: number = MINUTE_MS): TimeContext {
  const { getTime, subscribe } = useServices();
  const [time, setTime] = useState(getTime);

  useEffect(() => subscribe(() => setTime(getTime())), [subscribe, getTime]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setTime(getTime()), periodMs - (time.nowMs % periodMs));
    return () => clearTimeout(timeoutId);
  }, [time, periodMs, getTime]);

  return time;
}
