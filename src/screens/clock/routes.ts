import type { Route } from '../../navigation/route';
import { MobileClockScreen } from './MobileClockScreen';

export const clockRoutes: Route[] = [
  { name: 'MobileClock', component: MobileClockScreen, audiences: ['employee'] },
];
