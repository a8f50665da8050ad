import type { Route } from '../../navigation/route';
import { PasswordChangeScreen } from './PasswordChangeScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes: Route[] = [
  { name: 'Settings', component: SettingsScreen, audiences: ['user'] },
  {
    name: 'PasswordChange',
    component: PasswordChangeScreen,
    audiences: ['user', 'temporaryPassword'],
  },
];
