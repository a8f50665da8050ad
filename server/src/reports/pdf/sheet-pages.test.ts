import { loadEmployeeReport } from '@tapsheet/core/use-cases/reports/month-report';
import { range } from 'es-toolkit';
import { createReportCompany } from '../testing/report-company';
import { createPageMapper } from './sheet-pages';

let company;

beforeEach(async () => {
  company = await createReportCompany();
});

async function buildPage(context = company.adminContext) {
  const filter = { month: '2026-07', employeeId: company.employee.id };
  return (await loadEmployeeReport(context, filter, createPageMapper('cs'))).items[0];
}

test.each([
  [1, { workTime: '', notes: 'Nemoc 8:00', balanceH: '−8:00' }],
  [6, { workTime: '08:00–12:00', notes: 'Svátek', fundH: '', balanceH: '+4:00' }],
  [
    7,
    { workTime: '08:00–16:00', notes: 'Lékař 10:00–11:20', workedH: '6:40', paidAbsenceH: '1:20' },
  ],
  [9, { workTime: '', notes: 'Služební cesta', workedH: '8:00' }],
  [10, { workTime: '22:00–06:00', weekday: 'pá' }],
])('describes %i July', async (dayNumber, expectedRow) => {
  const { days } = await buildPage();

  expect(days[dayNumber - 1]).toMatchObject(expectedRow);
});

test('lists both shifts of a split day', async () => {
  await company.addShift(company.employee.id, '2026-07-06', '14:00', '15:00');

  const { days } = await buildPage();

  expect(days[5].workTime).toBe('08:00–12:00, 14:00–15:00');
});

test('marks a day with a missing departure', async () => {
  await company.addRecord({ employeeId: company.employee.id, at: '2026-07-20T08:00:00+02:00' });

  const { days } = await buildPage();

  expect(days[19]).toMatchObject({ notes: 'Chybí odchod', isFlagged: true });
});

test('omits future days from the balance', async () => {
  company.clock.setTime('2026-07-02T09:00:00+02:00');

  const { days, totals } = await buildPage();

  expect(days[19].balanceH).toBe('');
  expect(totals[3]).toEqual({ label: 'Saldo do včerejška', value: '−8:00' });
});

test('shows the wage to an administrator', async () => {
  const { totals } = await buildPage();

  expect(totals.at(-1)).toEqual({ label: 'Základní mzda', value: '10\u00A0400\u00A0Kč' });
});

test('shows no amount of money to a supervisor', async () => {
  const supervisor = await company.addUser({ role: 'supervisor', centreIds: [company.centre.id] });

  const page = await buildPage(company.getUserContext(supervisor));

  expect(JSON.stringify(page)).not.toContain('Kč');
});

test('sums the jobs that do not fit on the page', async () => {
  const employeeId = company.employee.id;
  for (const day of range(20, 28)) {
    const { id: jobId } = await company.addJob();
    await company.addRecord({ employeeId, jobId, at: `2026-07-${day}T08:00:00Z` });
    await company.addRecord({ employeeId, type: 'departure', at: `2026-07-${day}T09:00:00Z` });
  }

  const { sections } = await buildPage();

  expect(sections[2].figures.slice(6)).toEqual([{ label: 'Ostatní (3)', value: '3:00' }]);
});
