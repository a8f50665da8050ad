import type { Route } from '../../navigation/route';

export const payrollRoutes: Route[] = [];
