import type { Route } from '../../navigation/route';

export const importRoutes: Route[] = [];
