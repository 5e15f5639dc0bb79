import { sweepZones } from './next-occurrence/sweep-zones';

describe('the next occurrence', () => {
  it('matches the minute-stepping oracle in every zone, across each offset change of 2027', () => {
    const counts = sweepZones({ firstYear: 2027, lastYear: 2027, casesPerChange: 10, seed: 1 });

    expect(counts.zoneCount).toBeGreaterThan(400);
    expect(counts.changeCount).toBeGreaterThan(200);
  });
});
