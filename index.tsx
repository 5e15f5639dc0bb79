import { registerRootComponent } from 'expo';

import { createPorts } from '@/adapters/create-ports';
import { registerWidgetHandler } from '@/adapters/widget/widget';
import { AppRoot } from '@/components/AppRoot';
import { createServices } from '@/services/create-services';

// This file also runs without an activity: for an alarm, a boot, a notification or the widget.
// `createServices` registers the listeners for all but the widget, and starts the first reconcile.
const services = createServices(createPorts());

registerWidgetHandler(() => services.getWidgetContent());

// With inline requires (metro.config.js), `AppRoot` is evaluated only when an activity renders it.
registerRootComponent(() => <AppRoot services={services} />);
