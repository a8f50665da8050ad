import type { HttpApp } from '../http-app';

export function registerFileRoutes(app: HttpApp): void {}
