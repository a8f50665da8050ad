import { randomUUID } from 'node:crypto';
import { getFindingKey } from '../attention/findings';
import { createPayrollCompany } from './testing/payroll-company';

async function createCompanyWithEmployee(options = {}, term = {}) {
  const company = await createPayrollCompany(options);
  const { id: employeeId } = await company.addEmployeeWithoutFund({ term });
  return { company, employeeId };
}

function addAbsenceRequest(company, employeeId, startDate, endDate) {
  return company.repositories.approvalRequests.save([
    { id: randomUUID(), kind: 'absence', state: 'open', employeeId, startDate, endDate },
  ]);
}

async function reviewFindings(company) {
  const findings = await company.listFindings();
  await company.repositories.attentionReviews.save(
    findings.map(finding => ({ ...finding, itemKey: getFindingKey(finding) })),
  );
}

describe('days', () => {
  test('finds nothing in a month of complete shifts', async () => {
    const { company, employeeId } = await createCompanyWithEmployee();
    await company.addShift(employeeId, '2026-05-04', '08:00', '16:00');

    expect(await company.listFindings()).toEqual([]);
  });

  test('reports a missing departure even after its review', async () => {
    const { company, employeeId } = await createCompanyWithEmployee();
    await company.addRecord({ employeeId, at: '2026-05-04T08:00+02:00' });

    await reviewFindings(company);

    expect(await company.listFindings()).toEqual([
      { kind: 'missingDeparture', employeeId, date: '2026-05-04' },
    ]);
  });

  test('reports a working day with no time', async () => {
    const company = await createPayrollCompany();
    await company.addEmployee({ employedFrom: '2026-05-29' });

    expect(await company.listFindings()).toMatchObject([
      { kind: 'emptyWorkday', date: '2026-05-29' },
    ]);
  });

  test('reports a shift over 12 hours', async () => {
    const { company, employeeId } = await createCompanyWithEmployee();
    await company.addShift(employeeId, '2026-05-04', '06:00', '19:00');

    expect(await company.listFindings()).toMatchObject([{ kind: 'shiftTooLong' }]);
  });

  test('omits a long shift that was reviewed', async () => {
    const { company, employeeId } = await createCompanyWithEmployee();
    await company.addShift(employeeId, '2026-05-04', '06:00', '19:00');

    await reviewFindings(company);

    expect(await company.listFindings()).toEqual([]);
  });
});

describe('rejected punches', () => {
  test.each([
    ['a punch in the month', 'monthClosed', { at: '2026-05-04T08:00+02:00' }, 1],
    ['an undecided punch of an earlier month', 'monthClosed', { at: '2026-04-20T08:00+02:00' }, 1],
    ['an arrival of the next month', 'monthClosed', { at: '2026-06-01T06:00+02:00' }, 0],
    [
      'the end of the last night shift',
      'monthClosed',
      { at: '2026-06-01T06:00+02:00', type: 'departure' },
      1,
    ],
    [
      'a punch from a wrong clock',
      'futureTime',
      { at: '2030-01-01T08:00Z', receivedAt: '2026-05-04T06:00:00.000Z' },
      1,
    ],
  ])('reports %s only if the month may lack it', async (_, errorCode, fields, expectedCount) => {
    const { company, employeeId } = await createCompanyWithEmployee();

    await company.addRejectedRecord(errorCode, { employeeId, ...fields });

    expect(await company.listFindings()).toHaveLength(expectedCount);
  });

  test('reports only late punches once the month is closed', async () => {
    const company = await createPayrollCompany();
    const { id: employeeId } = await company.addEmployee();
    await company.closeMonth();

    await company.addRejectedRecord('monthClosed', { employeeId, at: '2026-05-04T08:00+02:00' });

    expect(await company.listFindings()).toMatchObject([
      { kind: 'rejectedRecord', date: '2026-05-04' },
    ]);
  });
});

describe('requests', () => {
  test('reports an open request that overlaps the month', async () => {
    const { company, employeeId } = await createCompanyWithEmployee();

    await addAbsenceRequest(company, employeeId, '2026-04-28', '2026-05-01');

    expect(await company.listFindings()).toMatchObject([{ kind: 'openRequest', employeeId }]);
  });

  test('omits an open request for a later month', async () => {
    const { company, employeeId } = await createCompanyWithEmployee();

    await addAbsenceRequest(company, employeeId, '2026-06-01', '2026-06-05');

    expect(await company.listFindings()).toEqual([]);
  });
});

describe('devices', () => {
  test.each([
    ['a terminal last seen before the month ended', { lastSeen: '2026-05-31T21:59:00.000Z' }],
    ['a terminal that was never seen', { lastSeen: null }],
    ['a terminal with a queue', { lastSeen: '2026-06-15T10:00:00.000Z', pendingCount: 3 }],
    ['a phone with a queue', { mode: 'mobile', pendingCount: 1 }],
  ])('reports %s', async (_, fields) => {
    const { company } = await createCompanyWithEmployee();

    const { id } = await company.addDevice(fields);

    expect(await company.listFindings()).toMatchObject([
      { kind: 'unsyncedDevice', device: { id } },
    ]);
  });

  test('reports a terminal that was revoked with unsent punches of the month', async () => {
    const { company } = await createCompanyWithEmployee();

    await company.addDevice({
      revoked: true,
      pendingCount: 3,
      lastSeen: '2026-05-20T10:00:00.000Z',
    });

    expect(await company.listFindings()).toMatchObject([{ kind: 'unsyncedDevice' }]);
  });

  test.each([
    ['a terminal seen after the month ended', { lastSeen: '2026-05-31T22:00:00.000Z' }],
    [
      'a terminal revoked before the month',
      { revoked: true, pendingCount: 3, lastSeen: '2026-04-30T10:00:00.000Z' },
    ],
    ['a terminal of another centre', { centreIds: [randomUUID()] }],
    ['an idle phone', { mode: 'mobile' }],
    [
      'the phone of someone outside the scope',
      { mode: 'mobile', pendingCount: 1, userId: randomUUID() },
    ],
  ])('omits %s', async (_, fields) => {
    const { company } = await createCompanyWithEmployee();

    await company.addDevice(fields);

    expect(await company.listFindings()).toEqual([]);
  });
});

describe('bounds of the month', () => {
  test('reports a month in which tracking started after the first day', async () => {
    const { company } = await createCompanyWithEmployee({
      settings: { trackingStartDate: '2026-05-02' },
    });

    expect(await company.listFindings()).toEqual([
      { kind: 'partialMonth', trackingStartDate: '2026-05-02' },
    ]);
  });

  test.each([
    ['2026-05-31T23:59+02:00', false, [{ kind: 'unfinishedMonth' }]],
    ['2026-06-01T00:00+02:00', false, []],
    ['2026-06-01T05:00+02:00', true, [{ kind: 'unfinishedMonth' }]],
    ['2026-06-01T16:00+02:00', true, []],
  ])('at %s with hasOvernightShifts %s reports %j', async (now, hasOvernightShifts, expected) => {
    const { company } = await createCompanyWithEmployee({ now }, { hasOvernightShifts });

    expect(await company.listFindings()).toEqual(expected);
  });
});
