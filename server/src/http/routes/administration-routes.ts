import { createListSchema } from '@tapsheet/core/api/common';
import {
  calendarDayInputSchema,
  companyChangesSchema,
  companyOverviewSchema,
} from '@tapsheet/core/api/company';
import { calendarOverrideSchema, companySchema } from '@tapsheet/core/model/company';
import { listCalendarOverrides, setCalendarDay } from '@tapsheet/core/use-cases/calendar/calendar';
import { getCompanyOverview } from '@tapsheet/core/use-cases/company/company-overview';
import { getCompany, updateCompany } from '@tapsheet/core/use-cases/company/company-settings';
import type { SessionService } from '../../auth/session-service';
import type { HttpApp } from '../http-app';
import { registerDeviceRoutes } from './device-routes';

function registerCompanyRoutes(app: HttpApp): void {
  app.get('/company', { schema: { response: { 200: companySchema } } }, ({ context }) =>
    getCompany(context),
  );

  app.patch(
    '/company',
    { schema: { body: companyChangesSchema, response: { 200: companySchema } } },
    ({ context, body }) => updateCompany(context, body),
  );

  app.get(
    '/company/overview',
    { schema: { response: { 200: companyOverviewSchema } } },
    ({ context }) => getCompanyOverview(context),
  );
}

function registerCalendarRoutes(app: HttpApp): void {
  app.get(
    '/calendar',
    { schema: { response: { 200: createListSchema(calendarOverrideSchema) } } },
    ({ context }) => listCalendarOverrides(context),
  );

  app.put(
    '/calendar/:date',
    {
      schema: {
        params: calendarOverrideSchema.pick({ date: true }),
        body: calendarDayInputSchema,
        response: { 200: calendarOverrideSchema },
      },
    },
    ({ context, params, body }) => setCalendarDay(context, params.date, body),
  );
}

export function registerAdministrationRoutes(app: HttpApp, sessions: SessionService): void {
  registerCompanyRoutes(app);
  registerCalendarRoutes(app);
  registerDeviceRoutes(app, sessions);
}
