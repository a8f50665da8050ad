import type { Route } from '../../navigation/route';
import { DeviceSetupScreen } from './DeviceSetupScreen';
import { KioskScreen } from './KioskScreen';

export const terminalRoutes: Route[] = [
  { name: 'Kiosk', component: KioskScreen, audiences: ['terminal'] },
  { name: 'DeviceSetup', component: DeviceSetupScreen, audiences: ['admin'] },
];
