import type { TimeContext } from '@/domain/local-time';

import type { ClockPort } from './ports';

export function readTimeContext(clock: ClockPort): TimeContext {
  return { nowMs: clock.getNowMs(), getUtcOffsetMinutes: clock.getUtcOffsetMinutes };
}
