import type { HttpApp } from '../http-app';
import { registerChipRoutes } from './chip-routes';
import { registerEmployeeRoutes } from './employee-routes';
import { registerUserRoutes } from './user-routes';

export function registerPeopleRoutes(app: HttpApp): void {
  registerEmployeeRoutes(app);
  registerChipRoutes(app);
  registerUserRoutes(app);
}
