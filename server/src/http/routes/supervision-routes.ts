import type { HttpApp } from '../http-app';

export function registerSupervisionRoutes(app: HttpApp): void {}
