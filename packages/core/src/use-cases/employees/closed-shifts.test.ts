import { createTestTeam } from '../../testing/test-team';
import { importEmployees } from '../import/import-employees';
import { updateEmployee } from './employees';

let team;

beforeEach(async () => {
  team = await createTestTeam();
  await team.addPunch('05-31 22:00', 'arrival');
});

function enableOvernightShifts() {
  const changes = { hasOvernightShifts: true, validFrom: '2026-05-31' };
  return updateEmployee(team.adminContext, team.employee.id, changes);
}

test('refuses overnight shifts that would move a departure into a closed month', async () => {
  await team.addPunch('06-01 06:00', 'departure');
  await team.closeMonth('2026-05');

  await expect(enableOvernightShifts()).rejects.toMatchObject({ code: 'monthClosed' });
});

test('allows overnight shifts from a closed month whose last shift ends in it', async () => {
  await team.addPunch('05-31 23:00', 'departure');
  await team.closeMonth('2026-05');

  expect(await enableOvernightShifts()).toMatchObject({ hasOvernightShifts: true });
});

test('refuses imported overnight shifts that would move a departure into a closed month', async () => {
  await team.addPunch('06-01 06:00', 'departure');
  await team.closeMonth('2026-05');
  const { personalNo } = team.employee;
  const values = { personalNo, hasOvernightShifts: true, validFrom: '2026-05-31' };
  const file = {
    rows: [{ rowNumber: 2, values, errors: [] }],
    columnByField: {},
    ignoredColumns: [],
  };

  const result = importEmployees(team.adminContext, file, { dryRun: false });

  await expect(result).rejects.toMatchObject({ code: 'monthClosed' });
});
