import { addTestTeam } from '@tapsheet/core/testing/test-team';
import { AxiosError } from 'axios';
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

  /** The server handles the next request to `url`, but the device times out. */
  function dropNextResponse(url) {
    const sendRequest = app.httpAdapter.getMockImplementation();
    app.httpAdapter.mockImplementation(async config => {
      const response = await sendRequest(config);
      if (config.url !== url) {
        return response;
      }
      app.httpAdapter.mockImplementation(sendRequest);
      throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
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
    pickTime: (label, pickedTime) => pickValue(label, { pickedTime }),
    pickDate: (label, pickedDate) => pickValue(label, { pickedDate }),
  };
}
