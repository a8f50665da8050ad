import type { Route } from '../../navigation/route';

export const supervisionRoutes: Route[] = [];
