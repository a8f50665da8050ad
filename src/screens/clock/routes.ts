import type { Route } from '../../navigation/route';

export const clockRoutes: Route[] = [];
