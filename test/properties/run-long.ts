/** The full zone sweep, then 1,000 scenarios per seed. `npm run test:long -- 3 7` picks seeds. */
import { sweepZones } from './next-occurrence/sweep-zones';
import { runScenarios } from './simulation/run-scenarios';
import type { Statistics } from './simulation/state';

const SCENARIOS_PER_SEED = 1000;
const DEFAULT_SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

async function runLongTests(seeds: number[]): Promise<void> {
  console.table(sweepZones({ firstYear: 2024, lastYear: 2030, casesPerChange: 30, seed: 1 }));

  const statistics: Statistics = new Map();
  for (const seed of seeds) {
    await runScenarios(SCENARIOS_PER_SEED, seed, statistics);
    console.info(`No violation: seed=${seed} scenarioCount=${SCENARIOS_PER_SEED}`);
  }
  console.table(Object.fromEntries([...statistics].sort()));
}

const seedArguments = process.argv.slice(2).map(Number);
void runLongTests(seedArguments.length > 0 ? seedArguments : DEFAULT_SEEDS);
