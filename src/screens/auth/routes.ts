import type { Route } from '../../navigation/route';
import { CompanyLoginScreen } from './CompanyLoginScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const authRoutes: Route[] = [
  { name: 'Welcome', component: WelcomeScreen, audiences: ['signedOut'] },
  { name: 'CompanyLogin', component: CompanyLoginScreen, audiences: ['signedOut'] },
];
