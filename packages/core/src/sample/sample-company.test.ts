import { listMonths } from '../timesheet/local-time';
import { loadMonthSheets } from '../use-cases/months/month-sheets';
import { createSampleContext } from './testing/sample-context';

describe.each(['2026-06-17T13:10+02:00', '2027-01-01T00:30+01:00', '2026-10-25T23:50+01:00'])(
  'generated at %s',
  now => {
    test('flags only the two intended missing departures', async () => {
      const context = await createSampleContext(now);
      const employees = await context.repositories.employees.list();
      const months = listMonths(context.company.trackingStartDate.slice(0, 7), now.slice(0, 7));

      const sheets = await Promise.all(
        months.map(month => loadMonthSheets(context, employees, month)),
      );

      const days = sheets.flat().flatMap(sheet => sheet.days);
      expect(days.flatMap(day => day.flags)).toEqual(['missingDeparture', 'missingDeparture']);
    });

    test('has one mocked position and one late upload', async () => {
      const { repositories } = await createSampleContext(now);

      const records = await repositories.records.listSuspicious({
        fromMs: 0,
        toMs: Date.parse(now),
      });

      expect(records.map(record => record.flags)).toEqual([[], ['mockedPosition']]);
    });

    test('has no record in the future', async () => {
      const { repositories } = await createSampleContext(now);

      const records = await repositories.records.list({});

      expect(Date.parse(records.at(-1).at)).toBeLessThanOrEqual(Date.parse(now));
    });
  },
);
