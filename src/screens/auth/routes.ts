import type { Route } from '../../navigation/route';
import { LoginScreen } from './LoginScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const authRoutes: Route[] = [
  { name: 'Welcome', component: WelcomeScreen, audiences: ['signedOut'] },
  { name: 'Login', component: LoginScreen, audiences: ['signedOut'] },
];
