import { registerRootComponent } from 'expo';

import { createApp } from '@/App';
import { registerBackgroundTasks } from '@/runtime/registerBackgroundTasks';
import { createDeviceServices } from '@/services/createDeviceServices';

const services = createDeviceServices();

registerBackgroundTasks(services);
registerRootComponent(createApp(services));
