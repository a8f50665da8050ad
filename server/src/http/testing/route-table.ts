import { ADMINISTRATION_ROWS } from './administration-rows';
import { ATTENDANCE_ROWS } from './attendance-rows';

/**
 * At least one row for each route: its status on success, who may call it, and a function that
 * builds a valid request from the result of `createRouteFixture`.
 */
export const ROUTE_TABLE = [...ADMINISTRATION_ROWS, ...ATTENDANCE_ROWS].map(
  ([route, successStatus, policy, buildRequest = () => ({})]) => ({
    route,
    successStatus,
    policy,
    buildRequest,
  }),
);
