import type { SessionService } from '../../auth/session-service';
import type { HttpApp } from '../http-app';
import { registerDeviceRoutes } from './device-routes';

export function registerAdministrationRoutes(app: HttpApp, sessions: SessionService): void {
  registerDeviceRoutes(app, sessions);
}
