import type { HttpApp } from '../http-app';

export function registerAttendanceRoutes(app: HttpApp): void {}
