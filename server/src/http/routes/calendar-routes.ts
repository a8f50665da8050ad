import { createListSchema } from '@tapsheet/core/api/common';
import { calendarDayInputSchema } from '@tapsheet/core/api/company';
import { calendarOverrideSchema } from '@tapsheet/core/model/company';
import { listCalendarOverrides, setCalendarDay } from '@tapsheet/core/use-cases/calendar/calendar';
import type { HttpApp } from '../http-app';

export function registerCalendarRoutes(app: HttpApp): void {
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
