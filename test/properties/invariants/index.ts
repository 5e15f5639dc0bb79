import type { Invariant, Simulation } from '../simulation/state';
import { createMissedReportInvariant } from './missed-reports';
import { createNoStraySoundInvariant } from './no-stray-sound';
import { createOutputLevelInvariant } from './output-levels';
import { createReleaseInvariant } from './release';
import { createRingsOnTimeInvariant } from './rings-on-time';
import { createRotationInvariant } from './rotation';
import { createWidgetInvariant } from './widget';

export function createInvariants(simulation: Simulation): Invariant[] {
  return [
    createRingsOnTimeInvariant,
    createMissedReportInvariant,
    createNoStraySoundInvariant,
    createOutputLevelInvariant,
    createRotationInvariant,
    createReleaseInvariant,
    createWidgetInvariant,
  ].map((createInvariant) => createInvariant(simulation));
}
