import type { HttpApp } from '../http-app';

export function registerPeopleRoutes(app: HttpApp): void {}
