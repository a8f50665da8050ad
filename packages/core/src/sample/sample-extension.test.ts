import { loadMonthSheets } from '../use-cases/months/month-sheets';
import { extendSampleAttendance } from './sample-extension';
import { createSampleContext } from './testing/sample-context';

const CREATED_AT = '2026-06-17T11:10:00.000Z';

let context;
let employee;

beforeEach(async () => {
  context = await createSampleContext(CREATED_AT);
  const employees = await context.repositories.employees.list();
  employee = employees.find(({ name }) => name === 'Eva Horáková');
});

async function extendSampleTo(now) {
  context = { ...context, clock: { getNowMs: () => Date.parse(now) } };
  await extendSampleAttendance(context, Date.parse(CREATED_AT));
}

async function listNewRecords() {
  const records = await context.repositories.records.list({ employeeIds: [employee.id] });
  return records.filter(({ at }) => at > CREATED_AT);
}

test('adds no flag to the two intended ones when it completes the running shifts', async () => {
  await extendSampleTo('2026-07-17T10:00+02:00');

  const employees = await context.repositories.employees.list();
  const days = (await loadMonthSheets(context, employees, '2026-06')).flatMap(sheet => sheet.days);
  expect(days.flatMap(day => day.flags)).toEqual(['missingDeparture', 'missingDeparture']);
});

test('adds no departure to a shift that a visitor has ended', async () => {
  const { records } = context.repositories;
  const departure = (await records.list({ employeeIds: [employee.id] })).find(
    ({ type }) => type === 'departure',
  );
  await records.insert([{ ...departure, id: context.createId(), at: CREATED_AT }]);

  await extendSampleTo('2026-06-17T20:00+02:00');

  expect(await listNewRecords()).toEqual([]);
});

test('adds no record to a closed month', async () => {
  await context.repositories.closedMonths.insert(
    await loadMonthSheets(context, [employee], '2026-06'),
  );

  await extendSampleTo('2026-06-30T20:00+02:00');

  expect(await listNewRecords()).toEqual([]);
});

test('adds only two past months and the current one after a year', async () => {
  await extendSampleTo('2027-06-17T10:00+02:00');

  const [firstRecord] = await listNewRecords();
  expect(firstRecord.at).toMatch(/^2027-04-01/);
  expect(await context.repositories.company.get()).toMatchObject({
    trackingStartDate: '2027-04-01',
  });
});
