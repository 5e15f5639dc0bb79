import type { SystemPort } from '@/services/ports';

export interface FakeSystem extends SystemPort {
  use24h: boolean;
  loggedErrors: { operation: string; error: unknown }[];
}

export function createFakeSystem(): FakeSystem {
  let uuidCount = 0;
  const system: FakeSystem = {
    use24h: true,
    loggedErrors: [],
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
    getAppVersion: () => '1.0.0',
    is24HourFormat: () => system.use24h,
    logError: (operation, error) => {
      system.loggedErrors.push({ operation, error });
    },
  };
  return system;
}
