/** The browser preview: the app on a simulated device, and in a wide window the panel beside it. */
import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot';

import { PreviewPage } from './panel/PreviewPage';
import { createSimulator } from './simulator/create-simulator';

const panelWidthQuery = matchMedia('(width >= 860px)');
const isFramed = window !== window.parent;

async function startApp(): Promise<void> {
  const simulator = await createSimulator();
  registerRootComponent(() => <AppRoot services={simulator.services} />);
  window.simulator = simulator;
}

if (isFramed) {
  void startApp();
} else if (panelWidthQuery.matches) {
  registerRootComponent(PreviewPage);
} else {
  void startApp();
  panelWidthQuery.addEventListener('change', () => location.reload());
}
