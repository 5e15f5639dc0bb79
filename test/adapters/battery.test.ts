import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

import { createBatteryAdapter } from '@/adapters/battery';
import type { BatteryStatus } from '@/domain/battery-guard';

jest.mock('expo-battery');

function readStatus(level: number, state: BatteryState): Promise<BatteryStatus> {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(level);
  jest.mocked(getBatteryStateAsync).mockResolvedValue(state);
  return createBatteryAdapter().getStatus();
}

it.each([
  [Math.fround(0.35), 35],
  [0, 0],
  [1, 100],
  [-1, null],
])('converts level=%d to levelPct=%s', async (level, expectedLevelPct) => {
  expect((await readStatus(level, BatteryState.UNPLUGGED)).levelPct).toBe(expectedLevelPct);
});

it.each([
  ['UNPLUGGED', true],
  ['CHARGING', false],
  ['FULL', false],
  ['NOT_CHARGING', false],
  ['UNKNOWN', false],
] as const)('converts state=%s to isUnplugged=%s', async (stateName, expectedIsUnplugged) => {
  expect((await readStatus(0.5, BatteryState[stateName])).isUnplugged).toBe(expectedIsUnplugged);
});

it('rejects if the level cannot be read', async () => {
  jest.mocked(getBatteryLevelAsync).mockRejectedValue(new Error('Context lost'));

  await expect(createBatteryAdapter().getStatus()).rejects.toThrow('Context lost');
});
