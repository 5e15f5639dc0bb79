import { runScenarios } from './simulation/run-scenarios';
import type { Statistics } from './simulation/state';

const SCENARIO_COUNT = 150;
const SEED = 1;

/** What the generator must reach, or the invariants would hold for lack of anything to check. */
const REQUIRED_EVENT_NAMES = [
  'ring',
  'snooze',
  'ring after a snooze',
  'wait for another alarm',
  'same minute',
  'miss',
  'music ramp',
  'music deferred',
  'music dropped',
  'stop early',
  'test run',
  'rotation',
  'track skip',
  'default track',
  'fallback tone',
  'volume key: snooze',
  'volume key: dismiss',
  'edit: setTime',
  'edit: toggle',
  'edit: toggleSkipNext',
  'edit: undo',
  'fault: kill before storage call',
  'fault: kill before scheduler call',
  'fault: kill with unsaved progress',
  'fault: locked reboot',
  'fault: late trigger',
  'fault: lost trigger',
  'fault: write refused',
  'fault: deleted file',
  'fault: hanging file',
  'step: duplicateTrigger',
  'step: failPlayer',
  'step: failReads',
  'step: failTorch',
  'step: setClock',
  'step: setTimeZone',
  'step: updateApp',
];

function listAbsentEventNames(statistics: Statistics): string[] {
  return REQUIRED_EVENT_NAMES.filter((name) => !statistics.has(name));
}

describe('random scenarios on the simulated phone', () => {
  it('violate no invariant while reaching every kind of ring and fault', async () => {
    const statistics: Statistics = new Map();

    await runScenarios(SCENARIO_COUNT, SEED, statistics);

    expect(listAbsentEventNames(statistics)).toEqual([]);
  });
});
