import { buildRecord } from '../../testing/entity-builders';
import { createTestTeam } from '../../testing/test-team';
import { getEmployeeMonth } from './employee-month';
import { mergeLocalRecords, previewDayChanges, resolveEditSteps } from './month-previews';

let team;

beforeEach(async () => {
  team = await createTestTeam();
});

function getMonth(month = '2026-06', context = team.employeeContext) {
  return getEmployeeMonth(context, team.employee.id, month);
}

describe('previewDayChanges', () => {
  async function previewJuneStep(step, previewedMonth = '2026-06') {
    const nowMs = team.clock.getNowMs();
    const written = resolveEditSteps(await getMonth(), [step], nowMs);
    const changes = previewDayChanges(await getMonth(previewedMonth), written, nowMs);
    return changes.map(({ after }) => after);
  }

  test('shows a departure after midnight on the day of its arrival', async () => {
    await team.addPunch('06-01 22:00', 'arrival');

    const days = await previewJuneStep({
      kind: 'addRecord',
      type: 'departure',
      at: '2026-06-02T04:00:00.000Z',
    });

    expect(days).toMatchObject([{ date: '2026-06-01', workedH: 8, flags: [] }]);
  });

  test('shows the hours that each working day gets from an absence', async () => {
    await team.addShift(team.employee.id, '2026-06-05', '08:00', '11:00');

    const days = await previewJuneStep({
      kind: 'addAbsence',
      interruptionTypeId: team.types.SICK.id,
      startDate: '2026-06-05',
      endDate: '2026-06-08',
    });

    expect(days).toMatchObject([
      { date: '2026-06-05', absenceH: { SICK: 5 } },
      { date: '2026-06-08', absenceH: { SICK: 8 } },
    ]);
  });

  test('shows the effect on the month that a record moves into', async () => {
    await team.addPunch('05-15 08:00', 'arrival');
    const { id } = await team.addPunch('06-10 16:00', 'departure');

    const days = await previewJuneStep(
      { kind: 'editRecord', id, at: '2026-05-15T14:00:00.000Z' },
      '2026-05',
    );

    expect(days).toMatchObject([{ date: '2026-05-15', workedH: 8 }]);
  });

  test('shows the day of a record whose edit changes no hours', async () => {
    const [{ id }] = await team.addShift(team.employee.id, '2026-06-01', '08:00', '16:00');

    expect(await previewJuneStep({ kind: 'editRecord', id })).toMatchObject([{ workedH: 8 }]);
  });
});

describe('mergeLocalRecords', () => {
  async function mergeRecords(localRecords, nowMs = team.clock.getNowMs()) {
    return mergeLocalRecords(await getMonth(), localRecords, nowMs);
  }

  test.each(['employeeContext', 'supervisorContext'])(
    'reproduces the month that the server gave %s',
    async contextName => {
      await team.addShift(team.employee.id, '2026-05-31', '15:00', '23:00');
      const records = await team.addShift(team.employee.id, '2026-06-01', '06:00', '16:30');
      const view = await getMonth('2026-06', team[contextName]);

      expect(mergeLocalRecords(view, records, team.clock.getNowMs())).toEqual(view);
    },
  );

  test.each([
    ['pending', 800],
    ['synced', 800],
    ['failed', 0],
  ])('with a %s departure that the month lacks gives the wage %d', async (syncState, wage) => {
    await team.addPunch('06-15 07:00', 'arrival');
    const departure = buildRecord({
      type: 'departure',
      at: '2026-06-15T11:00:00+02:00',
      syncState,
    });

    const { summary } = await mergeRecords([departure]);

    expect(summary.wage).toBe(wage);
  });

  test('does not restore a record that was deleted on the server', async () => {
    const record = await team.addPunch('06-15 07:00', 'arrival', { deleted: true });

    const { days } = await mergeRecords([{ ...record, deleted: false }]);

    expect(days[14].records).toEqual([]);
  });

  test('flags a shift whose deadline passed after the month was loaded', async () => {
    await team.addPunch('06-15 07:00', 'arrival');

    const { days } = await mergeRecords([], Date.parse('2026-06-16T06:00:00+02:00'));

    expect(days[14].flags).toEqual(['missingDeparture']);
  });
});
