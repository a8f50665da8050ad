import { randomUUID } from 'node:crypto';
import { recordSnapshotSchema } from '@tapsheet/core/model/edit-log';
import { loadMonthSheets } from '@tapsheet/core/use-cases/months/month-sheets';
import { describeContract } from '../../testing/describe-contract';

const JUNE_FIRST = {
  fromMs: Date.parse('2026-06-01T00:00Z'),
  toMs: Date.parse('2026-06-02T00:00Z'),
};

describeContract(createCompany => {
  async function createCompanyWithEmployee() {
    const company = await createCompany();
    const employee = await company.addEmployee();
    return { ...company, employee, employeeId: employee.id };
  }

  async function createCompanyWithClosedMay() {
    const company = await createCompanyWithEmployee();
    await company.addShift(company.employeeId, '2026-05-04', '07:58', '16:00');
    const [openSheet] = await loadMonthSheets(company.adminContext, [company.employee], '2026-05');
    await company.addClosedMonth(company.employee, '2026-05');
    return { ...company, openSheet };
  }

  test('returns a record as it was inserted', async () => {
    const { repositories, addRecord, employeeId } = await createCompanyWithEmployee();

    const record = await addRecord({
      employeeId,
      at: '2026-06-01T07:58:12.345+02:00',
      lat: 48.974512,
      lon: 14.474345,
      accuracyM: 12.5,
      flags: ['missingPhoto'],
    });

    expect(await repositories.records.list({})).toEqual([record]);
  });

  test('refuses a second record with the same id', async () => {
    const { addRecord, employeeId } = await createCompanyWithEmployee();
    const { id } = await addRecord({ employeeId });

    await expect(addRecord({ id, employeeId })).rejects.toThrow(/already exists|duplicate key/);
  });

  test('lists a half-open time range in ascending order', async () => {
    const { repositories, addRecord, employeeId } = await createCompanyWithEmployee();
    for (const at of ['2026-06-02T00:00Z', '2026-06-01T09:00Z', '2026-06-01T00:00Z']) {
      await addRecord({ employeeId, at });
    }

    const records = await repositories.records.list({ range: JUNE_FIRST });

    expect(records.map(record => record.at)).toEqual([
      '2026-06-01T00:00:00.000Z',
      '2026-06-01T09:00:00.000Z',
    ]);
  });

  test('lists the counting fields of the records that are not deleted', async () => {
    const { repositories, addRecord, addJob, types, employeeId } =
      await createCompanyWithEmployee();
    const fields = {
      type: 'interruptionStart',
      interruptionTypeId: types.TRIP.id,
      jobId: (await addJob()).id,
      isConfirmed: true,
    };
    await addRecord({ employeeId, at: '2026-06-01T06:00:59.999Z', ...fields });
    await addRecord({ employeeId, at: '2026-06-01T07:00:00.000Z', deleted: true });

    const recordsByEmployeeId = await repositories.records.listForTimesheets(
      [employeeId],
      JUNE_FIRST,
    );

    expect(recordsByEmployeeId.get(employeeId)).toEqual([
      { ...fields, atMs: Date.parse('2026-06-01T06:00:59.999Z') },
    ]);
  });

  test('lists every record for counting when several have the same type or instant', async () => {
    const { repositories, addRecord, employeeId } = await createCompanyWithEmployee();
    await addRecord({ employeeId, type: 'arrival', at: '2026-06-01T06:00:00.000Z' });
    await addRecord({ employeeId, type: 'arrival', at: '2026-06-01T06:00:00.000Z' });
    await addRecord({ employeeId, type: 'departure', at: '2026-06-01T07:00:00.000Z' });
    await addRecord({ employeeId, type: 'arrival', at: '2026-06-01T08:00:00.000Z' });

    const recordsByEmployeeId = await repositories.records.listForTimesheets(
      [employeeId],
      JUNE_FIRST,
    );

    expect(recordsByEmployeeId.get(employeeId)?.sort((a, b) => a.atMs - b.atMs)).toMatchObject([
      { type: 'arrival', atMs: Date.parse('2026-06-01T06:00:00.000Z') },
      { type: 'arrival', atMs: Date.parse('2026-06-01T06:00:00.000Z') },
      { type: 'departure', atMs: Date.parse('2026-06-01T07:00:00.000Z') },
      { type: 'arrival', atMs: Date.parse('2026-06-01T08:00:00.000Z') },
    ]);
  });

  test('lists rejected records by state', async () => {
    const { repositories, addRecord, employeeId } = await createCompanyWithEmployee();
    const record = await addRecord({ employeeId });
    const openRow = { id: record.id, record, errorCode: 'monthClosed', state: 'open' };

    await repositories.rejectedRecords.save([
      openRow,
      { ...openRow, id: randomUUID(), state: 'dismissed' },
    ]);

    expect(await repositories.rejectedRecords.list({ states: ['open'] })).toEqual([openRow]);
  });

  test('lists the absences that overlap a date range', async () => {
    const { repositories, addAbsence, types, employeeId } = await createCompanyWithEmployee();
    const fields = { employeeId, interruptionTypeId: types.SICK.id };
    const overlappingAbsence = await addAbsence({
      ...fields,
      startDate: '2026-05-20',
      endDate: '2026-06-01',
    });
    await addAbsence({ ...fields, startDate: '2026-07-01', endDate: '2026-07-02' });

    const absences = await repositories.absences.list({
      range: { startDate: '2026-06-01', endDate: '2026-06-30' },
    });

    expect(absences).toEqual([overlappingAbsence]);
  });

  test('lists edit logs of the same instant in the order of insertion', async () => {
    const { repositories, addRecord, admin, employeeId } = await createCompanyWithEmployee();
    const record = await addRecord({ employeeId });
    const fields = {
      recordId: record.id,
      absenceId: null,
      userId: admin.id,
      before: null,
      after: recordSnapshotSchema.parse(record),
      at: record.at,
    };
    const editLogs = ['first', 'second', 'third'].map(reason => ({
      ...fields,
      id: randomUUID(),
      reason,
    }));

    await repositories.editLogs.insert(editLogs);

    expect(await repositories.editLogs.list([record.id])).toEqual(editLogs);
  });

  test('returns the bytes of a photo unchanged', async () => {
    const { repositories, employeeId } = await createCompanyWithEmployee();
    const id = randomUUID();

    await repositories.photos.insert({
      id,
      employeeId,
      kind: 'check',
      content: Uint8Array.of(0xff, 0xd8, 0, 0x5c),
      takenAt: '2026-06-01T06:00:00.000Z',
    });

    expect([...(await repositories.photos.find(id)).content]).toEqual([0xff, 0xd8, 0, 0x5c]);
  });

  test('returns a closed month as it was stored', async () => {
    const { repositories, openSheet } = await createCompanyWithClosedMay();

    expect(await repositories.closedMonths.listSheets({ months: ['2026-05'] })).toEqual([
      { ...openSheet, summary: { ...openSheet.summary, state: 'closed' } },
    ]);
  });

  test('removes a closed month', async () => {
    const { repositories, employeeId } = await createCompanyWithClosedMay();

    await repositories.closedMonths.remove('2026-05', [employeeId]);

    expect(await repositories.closedMonths.listSummaries({})).toEqual([]);
  });
});
