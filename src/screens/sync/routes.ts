import type { Route } from '../../navigation/route';

export const syncRoutes: Route[] = [];
