import { randomUUID } from 'node:crypto';
import { createPunchTeam } from '../punches/testing/punch-team';
import { registerPhone, saveDeviceReport } from './sync-devices';

let team;

beforeEach(async () => {
  team = await createPunchTeam({ settings: { defaultGpsOn: true } });
});

test('stores the status that a terminal reports', async () => {
  const report = { pendingCount: 3, lockLevel: 'pinned', appVersion: '1.2.0' };

  await saveDeviceReport(team.terminalContext, report);

  expect(await team.repositories.devices.list()).toMatchObject([
    { ...report, lastSeen: '2026-06-15T10:00:00.000Z' },
  ]);
});

test.each([
  [0, '2026-06-15T09:59:30.000Z'],
  [1, '2026-06-15T10:00:00.000Z'],
])('rewrites a recent status only when it changed: pendingCount %i', async (count, lastSeen) => {
  const device = await team.addDevice({ lastSeen: '2026-06-15T09:59:30.000Z' });

  await saveDeviceReport(team.getTerminalContext(device), { pendingCount: count });

  expect(await team.repositories.devices.list({ ids: [device.id] })).toMatchObject([{ lastSeen }]);
});

test('does not give a user the terminal whose id they send', async () => {
  expect(await saveDeviceReport(team.employeeContext, { deviceId: team.terminal.id })).toBeNull();
});

test("registers a phone with the company's default switches", async () => {
  const device = await registerPhone(team.employeeContext, { id: randomUUID(), name: 'Pixel 9' });

  expect(device).toMatchObject({ userId: team.employeeUser.id, photoOn: false, gpsOn: true });
});

test('keeps a revoked phone revoked when it registers again', async () => {
  const phone = await team.addDevice({
    mode: 'mobile',
    userId: team.employeeUser.id,
    revoked: true,
  });

  expect(await registerPhone(team.employeeContext, phone)).toMatchObject({ revoked: true });
});

test('refuses to register a phone under the id of another device', async () => {
  const result = registerPhone(team.employeeContext, { id: team.terminal.id, name: 'Pixel 9' });

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});
