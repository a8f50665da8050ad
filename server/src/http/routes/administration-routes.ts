import type { SessionService } from '../../auth/session-service';
import type { HttpApp } from '../http-app';

export function registerAdministrationRoutes(app: HttpApp, sessions: SessionService): void {}
