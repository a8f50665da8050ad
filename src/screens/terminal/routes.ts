import type { Route } from '../../navigation/route';

export const terminalRoutes: Route[] = [];
