import type { Route } from '../../navigation/route';

export const attendanceRoutes: Route[] = [];
