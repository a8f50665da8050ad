import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../testing/test-app';
import { pressControl, pressControls } from '../../../testing/user-actions';

export const CHIP_UID = '04A1B2';

/** A terminal with PIN 1234 and an employee with `CHIP_UID`, on Monday 15 June 2026 at 08:00. */
export async function createTerminalApp({ deviceSettings = {}, ...options } = {}) {
  const app = await createTestApp({ now: '2026-06-15T08:00:00+02:00', ...options });
  const employee = await app.company.addEmployee({ name: 'Jana Nováková' });
  await app.company.addChip({ uid: CHIP_UID, employeeId: employee.id });
  const terminal = await app.company.addDevice(deviceSettings);
  return {
    ...app,
    terminal,
    addRecord: record => app.company.addRecord({ employeeId: employee.id, ...record }),
    listServerRecords: () => app.company.repositories.records.list({ employeeIds: [employee.id] }),
    launchTerminal: async () => {
      await app.launchAsTerminal(terminal);
      await screen.findByText('Tap your chip');
    },
  };
}

export function openPinPad() {
  return pressControl(/^\d\d:\d\d, /, 'longPress');
}

export function enterPin(pin) {
  return pressControls([...pin, 'Confirm PIN']);
}
