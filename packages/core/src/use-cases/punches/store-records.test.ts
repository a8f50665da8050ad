import { randomUUID } from 'node:crypto';
import { storeRecords } from './store-records';
import { createPunchTeam } from './testing/punch-team';

let team;

beforeEach(async () => {
  team = await createPunchTeam();
});

test('stores a punch with its position, flags and terminal', async () => {
  const fields = { lat: 48.97, lon: 14.47, accuracyM: 12, flags: ['missingPhoto'] };

  await team.sendRecords([team.buildPunch('06-15 08:00:00', fields)]);

  expect(await team.listRecords()).toMatchObject([
    { ...fields, at: '2026-06-15T06:00:00.000Z', deviceId: team.terminal.id, source: 'chip' },
  ]);
});

test('ignores the fields of a punch that only the server sets', async () => {
  const fields = { isConfirmed: true, deleted: true, photoRef: randomUUID() };

  await team.sendRecords([team.buildPunch('06-15 08:00:00', fields)]);

  expect(await team.listRecords()).toMatchObject([
    { isConfirmed: false, deleted: false, photoRef: null },
  ]);
});

test('answers in request order with each id as it was sent', async () => {
  const id = randomUUID().toUpperCase();
  const inputs = [{ id: 'abc' }, null, team.buildPunch('06-15 08:00:00', { id })];

  const { results } = await storeRecords(team.terminalContext, inputs);

  expect(results).toMatchObject([
    { id: 'abc', status: 'rejected' },
    { id: null, status: 'rejected' },
    { id, status: 'stored' },
  ]);
});

test.each([
  ['invalidInput', 'a malformed time', { at: 'yesterday' }],
  ['invalidInput', 'an interruption without a type', { type: 'interruptionStart' }],
  ['invalidInput', 'lat without lon', { lat: 50 }],
  ['notFound', 'an unknown employee', { employeeId: randomUUID() }],
  ['notFound', 'an unknown job', { jobId: randomUUID() }],
  ['notFound', 'an unknown type', { type: 'interruptionStart', interruptionTypeId: randomUUID() }],
])('answers %s for %s and stores the rest of the batch', async (code, _, fields) => {
  const punches = [team.buildPunch('06-15 07:00:00', fields), team.buildPunch()];

  expect(await team.sendRecords(punches)).toEqual([code, 'stored']);
});

test('stores a punch whose job was deleted later', async () => {
  const job = await team.addJob({ active: false, deleted: true });

  const statuses = await team.sendRecords([team.buildPunch('06-15 08:00:00', { jobId: job.id })]);

  expect(statuses).toEqual(['stored']);
});

describe('a known id', () => {
  test('is a duplicate in a month that was closed since', async () => {
    const punch = team.buildPunch('05-15 08:00:00');
    await team.sendRecords([punch]);
    await team.closeMonth('2026-05');

    expect(await team.sendRecords([punch])).toEqual(['duplicate']);
  });

  test('is a duplicate when the rest of the record is malformed', async () => {
    const { id } = await team.addPunch('06-15 08:00', 'arrival');

    expect(await team.sendRecords([{ id }])).toEqual(['duplicate']);
  });

  test('does not restore a deleted record', async () => {
    const { id } = await team.addPunch('06-15 08:00', 'arrival', { deleted: true });

    await team.sendRecords([team.buildPunch('06-15 08:00:00', { id })]);

    expect(await team.listRecords()).toMatchObject([{ deleted: true }]);
  });

  test('is stored once when a batch has it twice', async () => {
    const punch = team.buildPunch();
    const punches = [punch, team.buildPunch('06-15 09:00:00', { id: punch.id })];

    expect(await team.sendRecords(punches)).toEqual(['stored', 'duplicate']);
  });
});

describe('the 60 s rule', () => {
  test.each([
    ['07:59:00', 'duplicate'],
    ['08:00:30', 'duplicate'],
    ['08:01:00', 'duplicate'],
    ['08:01:01', 'stored'],
  ])('answers an arrival at %s beside one at 08:00:00 with %s', async (time, expectedStatus) => {
    await team.addPunch('06-15 08:00', 'arrival');

    expect(await team.sendRecords([team.buildPunch(`06-15 ${time}`)])).toEqual([expectedStatus]);
  });

  test('keeps the earlier of two punches in one batch', async () => {
    const punches = [team.buildPunch('06-15 08:00:30'), team.buildPunch('06-15 08:00:00')];

    expect(await team.sendRecords(punches)).toEqual(['duplicate', 'stored']);
  });

  test('stores an arrival that a departure of the same batch separates from a later one', async () => {
    await team.addPunch('06-15 08:01', 'arrival');
    const departure = team.buildPunch('06-15 08:00:40', { type: 'departure' });

    const statuses = await team.sendRecords([team.buildPunch('06-15 08:00:20'), departure]);

    expect(statuses).toEqual(['stored', 'stored']);
  });

  test('stores a job change right after the arrival', async () => {
    const job = await team.addJob();
    await team.addPunch('06-15 08:00', 'arrival');

    const statuses = await team.sendRecords([
      team.buildPunch('06-15 08:00:20', { jobId: job.id }),
      team.buildPunch('06-15 08:00:20', { type: 'departure' }),
    ]);

    expect(statuses).toEqual(['stored', 'stored']);
  });
});

describe('the time of a punch', () => {
  test('may be at most 10 minutes ahead of the server', async () => {
    const punches = [
      team.buildPunch('06-15 12:10:00'),
      team.buildPunch('06-15 12:10:01', { type: 'departure' }),
    ];

    expect(await team.sendRecords(punches)).toEqual(['stored', 'futureTime']);
  });

  test('must precede the archiving of its employee', async () => {
    await team.changeEmployee({ archivedAt: '2026-06-15T07:00:00.000Z' });
    const punches = [team.buildPunch('06-15 08:00:00'), team.buildPunch('06-15 10:00:00')];

    expect(await team.sendRecords(punches)).toEqual(['stored', 'employeeArchived']);
  });

  test('must lie in an open month', async () => {
    await team.closeMonth('2026-05');
    const punches = [team.buildPunch('05-31 08:00:00'), team.buildPunch('06-01 08:00:00')];

    expect(await team.sendRecords(punches)).toEqual(['monthClosed', 'stored']);
  });

  test('must not end an overnight shift of a closed month', async () => {
    await team.changeEmployee({ terms: [{ ...team.employee.terms[0], hasOvernightShifts: true }] });
    await team.addPunch('05-31 22:00', 'arrival');
    await team.closeMonth('2026-05');
    const departure = team.buildPunch('06-01 06:00:00', { type: 'departure' });

    expect(await team.sendRecords([departure])).toEqual(['monthClosed']);
  });
});

describe('a manual record', () => {
  const buildManualInput = reason =>
    team.buildPunch('06-15 08:00:00', { source: 'manual', reason });

  test('is logged with its reason', async () => {
    const input = buildManualInput('Forgot the chip');

    await team.sendRecords([input], team.supervisorContext);

    expect(await team.repositories.editLogs.list([input.id])).toMatchObject([
      { userId: team.supervisor.id, before: null, reason: 'Forgot the chip' },
    ]);
  });

  test('is a duplicate when its id is sent again', async () => {
    const input = buildManualInput('Forgot the chip');

    const statuses = await team.sendRecords([input, input], team.supervisorContext);

    expect(statuses).toEqual(['stored', 'duplicate']);
  });

  test('needs a reason', async () => {
    const statuses = await team.sendRecords([buildManualInput(undefined)], team.supervisorContext);

    expect(statuses).toEqual(['invalidInput']);
  });

  test.each(['terminalContext', 'employeeContext'])('is forbidden in %s', async contextName => {
    const statuses = await team.sendRecords([buildManualInput('Forgot')], team[contextName]);

    expect(statuses).toEqual(['forbidden']);
  });
});
