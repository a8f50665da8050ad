import type { Route } from '../../navigation/route';

export const settingsRoutes: Route[] = [];
