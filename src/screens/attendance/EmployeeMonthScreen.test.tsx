import { editRecord } from '@tapsheet/core/use-cases/records/record-edits';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../testing/user-actions';
import { createAttendanceApp } from './testing/attendance-app';

let app;
let team;

beforeEach(async () => {
  app = await createAttendanceApp();
  team = app.team;
});

async function openFirstDay() {
  await app.openEmployeeMonth();
  await pressControl('Monday 1 June');
}

async function submitWithReason(buttonLabel = 'Save') {
  await fillField('Reason', 'Chip left in the car');
  await pressControl(buttonLabel);
}

function findTotals(pattern) {
  return screen.findByLabelText(new RegExp(`^How it adds up, ${pattern}`));
}

describe('figures', () => {
  test('shows 9:30 worked and a day balance of +1:30 for 07:00 to 16:30', async () => {
    await team.addShift(team.employee.id, '2026-06-01', '07:00', '16:30');

    await app.openEmployeeMonth();

    expect(await findTotals('Worked 9:30')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Monday 1 June, 07:00 – 16:30, \+1:30/)).toBeOnTheScreen();
  });

  test('moves an hour at the doctor from worked time to paid absence', async () => {
    await team.addShift(team.employee.id, '2026-06-01', '08:00', '16:00');
    await team.addPunch('06-01 10:00', 'interruptionStart', {
      interruptionTypeId: team.types.DOCTOR.id,
    });
    await team.addPunch('06-01 11:00', 'interruptionEnd');

    await openFirstDay();

    expect(await findTotals('Worked 7:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Paid absence 1:00')).toBeOnTheScreen();
  });

  test('shows coordinates in a build without a map', async () => {
    app.device.services.PositionMap = null;
    await team.addPunch('06-01 08:00', 'arrival', { lat: 48.9745, lon: 14.4743 });
    await openFirstDay();

    await pressControl('Show position');

    expect(screen.getByText('48.97450, 14.47430')).toBeOnTheScreen();
  });
});

describe('read-only states', () => {
  test.each([
    ['You can view this attendance but not edit it.', { canEdit: false }, '2026-05'],
    ['This month is closed and cannot be changed.', { canEdit: true }, '2026-06'],
  ])('says "%s" and has no editing control', async (notice, rights, closedMonth) => {
    await team.addPunch('06-01 07:00', 'arrival');
    await team.closeMonth(closedMonth);

    await app.openEmployeeMonth(await team.addSupervisor(rights));

    expect(await screen.findByText(notice)).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^(Add record|Add absence|Fix)/)).toEqual([]);
  });
});

describe('editing a record', () => {
  let departure;

  beforeEach(async () => {
    [, departure] = await team.addShift(team.employee.id, '2026-06-01', '08:00', '16:00:42');
    await openFirstDay();
    await pressControl('Departure 16:00');
  });

  test("previews the day's new total", async () => {
    await app.pickTime('Time', '17:00');

    expect(
      await screen.findByLabelText('Monday 1 June, Worked 9:00, Balance +1:00'),
    ).toBeOnTheScreen();
  });

  test('keeps before, after and the reason of a changed time in the history', async () => {
    await app.pickTime('Time', '17:00');
    await submitWithReason();

    await pressControl('Edit history');

    expect(await screen.findByLabelText('Before: Departure · 1 Jun 2026, 16:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('After: Departure · 1 Jun 2026, 17:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason: Chip left in the car')).toBeOnTheScreen();
  });

  test('keeps the seconds when the same time is picked', async () => {
    await app.pickTime('Time', '16:00');

    await submitWithReason();

    await screen.findByLabelText('Edit history');
    expect(await team.repositories.records.list({ ids: [departure.id] })).toMatchObject([
      { at: '2026-06-01T14:00:42.000Z', version: 2 },
    ]);
  });

  test('requires a reason', async () => {
    await pressControl('Save');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('refuses to overwrite an edit that someone made meanwhile', async () => {
    await editRecord(team.adminContext, departure.id, { reason: 'Checked' });

    await submitWithReason();

    expect(await screen.findByText(/^Someone else has just changed this/)).toBeOnTheScreen();
  });

  test('keeps a deleted record on its day', async () => {
    await pressControl('Delete record');

    await submitWithReason('Delete');

    expect(
      await screen.findByLabelText('Departure 16:00, Chip, Deleted, “Chip left in the car”'),
    ).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('shows a new arrival as the running day', async () => {
    await app.openEmployeeMonth();
    await pressControl('Add record');

    await submitWithReason();

    expect(
      await screen.findByLabelText('Monday 15 June, Since 08:00, 4:00 so far'),
    ).toBeOnTheScreen();
  });

  test('stores one record with the last time when a lost response is retried', async () => {
    await app.openEmployeeMonth();
    await pressControl('Add record');
    app.dropNextResponse('/records');
    await submitWithReason();
    await screen.findByLabelText(/^Monday 15 June, Since 08:00/);

    await app.pickTime('Time', '09:00');
    await pressControl('Save');

    expect(await screen.findByLabelText(/^Monday 15 June, Since 09:00/)).toBeOnTheScreen();
  });

  test('refuses a record in the future', async () => {
    await app.openEmployeeMonth();
    await pressControl('Add record');
    await app.pickTime('Time', '15:00');

    await submitWithReason();

    expect(await screen.findByText('A record cannot be in the future.')).toBeOnTheScreen();
  });

  test('counts the working days of a new absence', async () => {
    await app.openEmployeeMonth();
    await pressControl('Add absence');
    await pressControl('Type');
    await pressControl('Holiday');
    await app.pickDate('To', '2026-06-22');

    await submitWithReason();

    expect(await findTotals('Worked 0:00, Absence 48:00')).toBeOnTheScreen();
  });
});

describe('fixes', () => {
  test('completes the fund of a day with a missing departure in two presses', async () => {
    await team.addPunch('06-01 07:00', 'arrival');
    await app.openEmployeeMonth();

    await pressControl('Fix');
    await pressControl('Save');

    expect(await screen.findByText('07:00 – 15:00')).toBeOnTheScreen();
  });

  test.each(['Confirm the departure after midnight', 'Allow overnight shifts'])(
    'counts a night shift after an administrator chooses "%s"',
    async optionLabel => {
      await team.addPunch('06-01 21:45', 'arrival');
      await team.addPunch('06-02 06:00', 'departure');
      await app.openEmployeeMonth(team.admin);
      await pressControl('Fix, Monday 1 June');

      await pressControl(optionLabel);
      await pressControl('Save');

      expect(await findTotals('Worked 8:15')).toBeOnTheScreen();
    },
  );

  test('adds a departure and an absence for someone who went home ill', async () => {
    await team.addPunch('06-01 08:00', 'arrival');
    await team.addPunch('06-01 11:00', 'interruptionStart', {
      interruptionTypeId: team.types.SICK.id,
    });
    await team.addShift(team.employee.id, '2026-06-04', '08:00', '16:00');
    await app.openEmployeeMonth();
    await pressControl('Fix');

    await pressControl('Also add an absence');
    await pressControl('Save');

    expect(await findTotals('Worked 11:00, Absence 21:00')).toBeOnTheScreen();
  });

  test('replaces a business trip that never ended with an absence', async () => {
    await team.addPunch('06-11 07:00', 'interruptionStart', {
      interruptionTypeId: team.types.TRIP.id,
    });
    await app.openEmployeeMonth();

    await pressControl('Fix');
    await pressControl('Save');

    expect(await findTotals('Worked 16:00')).toBeOnTheScreen();
  });
});
