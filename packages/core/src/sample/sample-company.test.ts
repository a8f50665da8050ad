import { createInMemoryDatabase } from '../repositories/in-memory/database';
import { createTestHost } from '../testing/test-host';
import { listMonths } from '../timesheet/local-time';
import { loadMonthSheets } from '../use-cases/months/month-sheets';
import { createSampleCompany } from './sample-company';

async function createSampleContext(now) {
  const host = createTestHost(now);
  const database = createInMemoryDatabase();
  const emailByRole = {
    admin: 'a@example.com',
    supervisor: 's@example.com',
    employee: 'e@example.com',
  };
  const company = await createSampleCompany(database, host, { emailByRole, passwordHash: '' });
  return { ...host, company, repositories: database.getRepositories(company.id) };
}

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

    test('has no record in the future', async () => {
      const { repositories } = await createSampleContext(now);

      const records = await repositories.records.list({});

      expect(Date.parse(records.at(-1).at)).toBeLessThanOrEqual(Date.parse(now));
    });
  },
);
