import type { HttpApp } from '../http-app';

export function registerPayrollRoutes(app: HttpApp): void {}
