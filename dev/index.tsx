import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot';

import { createSimulator } from './simulator/create-simulator';

async function startApp(): Promise<void> {
  const simulator = await createSimulator();
  registerRootComponent(() => <AppRoot services={simulator.services} />);
  window.simulator = simulator;
}

void startApp();
