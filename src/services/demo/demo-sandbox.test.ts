import { DAY_MS } from '@tapsheet/core/timesheet/local-time';
import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { createDemoSandbox } from './demo-sandbox';

test('lists the terminal as connected a day after the demo was created', async () => {
  let nowMs = Date.parse('2026-06-15T10:00:00Z');
  const { services } = createFakeDevice({ serverUrl: '', httpAdapter: jest.fn() });
  const sandbox = createDemoSandbox(services, { getNowMs: () => nowMs });
  const { caller } = await sandbox.openSession('admin');
  nowMs += DAY_MS;

  const { items } = await sandbox.createApiClient(caller).listDevices();

  expect(items).toContainEqual(expect.objectContaining({ mode: 'terminal', isOffline: false }));
});
