import type { HttpApp } from '../http-app';

export function registerSyncRoutes(app: HttpApp): void {}
