import { range } from 'es-toolkit';
import { createExportingCompany, setUpFlexiStandIn } from './testing/flexi-fixture';

const flexi = setUpFlexiStandIn();

async function createCompanyWithJobShift() {
  const company = await createExportingCompany(flexi);
  const job = await company.addJob({ code: 'Z-2041' });
  const [arrival] = await company.addShift(company.employeeId, '2026-05-04', '07:58', '16:00');
  await company.repositories.records.update({ ...arrival, jobId: job.id });
  return { company, arrival };
}

test('writes the paid hours and the exact wage to the hourly component', async () => {
  const { company } = await createCompanyWithJobShift();
  await company.addTypeAbsence('HOLIDAY', '2026-05-05', '2026-05-05');

  await company.sendMonth();

  expect(await company.listRows()).toMatchObject([{ state: 'exported', wage: 3206.67 }]);
  expect(flexi.listRows('mzdova-slozka')).toMatchObject([
    { mesic: '5', hodiny: '16.03', castMzd: '3206.67', zmenaCasu: 'true', zmenaCastMzd: 'true' },
  ]);
});

test('writes the hours of each job and the hours on no job', async () => {
  const { company } = await createCompanyWithJobShift();
  await company.addShift(company.employeeId, '2026-05-05', '08:00', '10:30');

  await company.sendMonth();

  expect(flexi.listRows('prace-mesic')).toMatchObject([
    { osoba: company.person.id, rok: '2026', mesic: '5', zakazka: 'code:Z-2041', hodin: '8.03' },
    { hodin: '2.5' },
  ]);
});

test('writes attendance before payroll', async () => {
  const { company } = await createCompanyWithJobShift();
  await company.addTypeAbsence('SICK', '2026-05-05', '2026-05-05');

  await company.sendMonth();

  const writes = flexi.onRequest.mock.calls.filter(([request]) => request.method === 'PUT');
  expect(writes.map(([request]) => request.url)).toEqual([
    '/c/vltava/prace-mesic.json',
    '/c/vltava/nepritomnost.json',
    '/c/vltava/mzdova-slozka.json',
  ]);
});

test.each([
  ['is mapped', {}],
  ['is mapped, and was renamed and made unpaid after the close', { code: 'DOV', paid: false }],
])('pays a holiday only as an absence when its type %s', async (_, changes) => {
  const { company } = await createCompanyWithJobShift();
  await company.addTypeAbsence('HOLIDAY', '2026-05-05', '2026-05-05');
  await company.closeMonth();
  await company.updateType('HOLIDAY', { flexiCode: 'dovolená', ...changes });

  await company.sendMonth();

  expect(flexi.listRows('mzdova-slozka')).toMatchObject([{ hodiny: '8.03', castMzd: '1606.67' }]);
  expect(flexi.listRows('nepritomnost')).toMatchObject([{ cisMzdSloz: 'code:DOVOLENÁ' }]);
});

test('pays a mapped type that counts as work only as work', async () => {
  const company = await createExportingCompany(flexi);
  await company.updateType('TRIP', { flexiCode: 'DOVOLENÁ' });
  await company.addTypeAbsence('TRIP', '2026-05-15', '2026-05-18');

  await company.sendMonth();

  expect(flexi.listRows('mzdova-slozka')).toMatchObject([{ hodiny: '16', castMzd: '3200' }]);
  expect(flexi.listRows('nepritomnost')).toEqual([]);
});

test('duplicates nothing when a month is exported twice', async () => {
  const { company } = await createCompanyWithJobShift();
  await company.addTypeAbsence('SICK', '2026-05-05', '2026-05-06');
  await company.sendMonth();

  await company.sendMonth();

  expect(await company.listRows()).toMatchObject([{ state: 'exported' }]);
  expect(flexi.listRows('prace-mesic')).toHaveLength(1);
  expect(flexi.listRows('nepritomnost')).toHaveLength(1);
});

test('keeps a job row that was entered in Flexi', async () => {
  const { company } = await createCompanyWithJobShift();
  flexi.addRow('prace-mesic', { osoba: company.person.id, rok: '2026', mesic: '5', hodin: '4' });

  await company.sendMonth();

  expect(flexi.listRows('prace-mesic')).toMatchObject([{ hodin: '4' }, { hodin: '8.03' }]);
});

test('deletes its stale job row after a reopen', async () => {
  const { company, arrival } = await createCompanyWithJobShift();
  await company.sendMonth();
  await company.reopenMonth();
  const otherJob = await company.addJob({ code: 'Z-7' });
  await company.repositories.records.update({ ...arrival, jobId: otherJob.id });

  await company.sendMonth();

  expect(flexi.listRows('prace-mesic')).toMatchObject([{ zakazka: 'code:Z-7' }]);
});

test('uses the main employment that lasts into the month', async () => {
  const company = await createExportingCompany(flexi);
  const { id: osoba } = flexi.addPerson('00102', { konecPomeru: '2026-04-30', hlavni: 'false' });
  flexi.addRow('pracovni-pomer-hlavicka', { osoba, hlavni: 'false' });
  const mainEmployment = flexi.addRow('pracovni-pomer-hlavicka', { osoba, hlavni: 'true' });
  const employee = await company.addEmployee({ personalNo: '00102' });
  await company.addShift(employee.id, '2026-05-04', '08:00', '16:00');

  await company.sendMonth();

  expect(flexi.listRows('prace-mesic')).toMatchObject([{ pracPom: mainEmployment.id }]);
});

test('exports 1,000 employees in 29 requests', async () => {
  const company = await createExportingCompany(flexi);
  const sickDay = { interruptionTypeId: company.types.SICK.id, startDate: '2026-05-29' };
  for (const index of range(999)) {
    const { id: employeeId, personalNo } = await company.addEmployee({ personalNo: `E${index}` });
    await company.addShift(employeeId, '2026-05-04', '08:00', '16:00');
    await company.addAbsence({ employeeId, ...sickDay });
    flexi.addPerson(personalNo);
  }

  await company.sendMonth();

  expect((await company.getPayroll()).progress.exportedCount).toBe(1000);
  expect(flexi.onRequest).toHaveBeenCalledTimes(29);
});
