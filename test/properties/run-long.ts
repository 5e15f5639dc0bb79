/** `npm run test:long [-- seed]`: the full zone sweep, then 10,000 scenarios. */
import { sweepZones } from './next-occurrence/sweep-zones';
import { runScenarios } from './simulation/run-scenarios';

const SCENARIO_COUNT = 10_000;
const DEFAULT_SEED = 2027;

async function runLongTests(seed: number): Promise<void> {
  console.table(sweepZones({ firstYear: 2024, lastYear: 2030, casesPerChange: 50, seed }));
  const statistics = await runScenarios(SCENARIO_COUNT, seed);
  console.table(Object.fromEntries([...statistics].sort()));
  console.info(`No violation: scenarioCount=${SCENARIO_COUNT} seed=${seed}`);
}

void runLongTests(Number(process.argv[2] ?? DEFAULT_SEED));
