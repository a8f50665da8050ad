import { addTestTeam } from '@tapsheet/core/testing/test-team';
import { dropResponse } from '../../../testing/http-faults';
import { createTestApp } from '../../../testing/test-app';
import { pressControl } from '../../../testing/user-actions';

/** A test app on Monday 15 June 2026 at noon, whose company has one team. */
export async function createAttendanceApp() {
  const app = await createTestApp();
  const team = await addTestTeam(app.company);

  /** The server handles the next request to `url`, but the device times out. */
  function dropNextResponse(url) {
    const sendRequest = app.httpAdapter.getMockImplementation();
    app.httpAdapter.mockImplementation(async config => {
      if (config.url !== url) {
        return sendRequest(config);
      }
      app.httpAdapter.mockImplementation(sendRequest);
      return dropResponse(config, sendRequest);
    });
  }

  return {
    ...app,
    team,
    dropNextResponse,
    openEmployeeMonth: async (user = team.supervisor) => {
      await app.launchAsUser(user);
      if (user.role === 'admin') {
        await pressControl('Attendance');
      }
      await pressControl(team.employee.name);
    },
  };
}
