import { addTestTeam } from '@tapsheet/core/testing/test-team';
import { createTestApp } from '../../../testing/test-app';
import { pressControl } from '../../../testing/user-actions';

/** A test app on Monday 15 June 2026 at noon, whose company has one team. */
export async function createAttendanceApp() {
  const app = await createTestApp();
  const team = await addTestTeam(app.company);

  async function pickValue(label, deviceState) {
    await app.updateDevice(deviceState);
    await pressControl(label);
  }

  return {
    ...app,
    team,
    openEmployeeMonth: async (user = team.supervisor) => {
      await app.launchAsUser(user);
      if (user.role === 'admin') {
        await pressControl('Attendance');
      }
      await pressControl(team.employee.name);
    },
    pickTime: (label, pickedTime) => pickValue(label, { pickedTime }),
    pickDate: (label, pickedDate) => pickValue(label, { pickedDate }),
  };
}
