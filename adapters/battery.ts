import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

import type { BatteryPort } from '@/services/ports';

export function createBatteryAdapter(): BatteryPort {
  return {
    async getStatus() {
      const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
      return {
        // `level` is -1 if unknown, and otherwise a 32-bit float: 0.35 arrives as 0.34999999.
        levelPct: level >= 0 ? Math.round(level * 100) : null,
        isUnplugged: state === BatteryState.UNPLUGGED,
      };
    },
  };
}
