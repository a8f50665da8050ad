import { screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createTestApp } from '../../testing/test-app';
import { advanceTime, pressControl } from '../../testing/user-actions';

/** The time is Monday 15 June 2026, 12:00. */
async function createClockApp(options = {}) {
  const app = await createTestApp(options);
  const { id: employeeId } = await app.company.addEmployee();
  const user = await app.company.addUser({ employeeId });
  return {
    ...app,
    addArrival: at => app.company.addRecord({ employeeId, type: 'arrival', at }),
    listServerRecords: () => app.company.repositories.records.list({ employeeIds: [employeeId] }),
    listRequests: () => app.company.repositories.approvalRequests.list({}),
    launchClock: () => app.launchAsUser(user),
  };
}

afterEach(() => jest.restoreAllMocks());

test('saves a punch without a position when GPS is on and location is denied', async () => {
  const app = await createClockApp({
    settings: { defaultGpsOn: true },
    deviceState: { locationPermission: 'blocked' },
  });
  await app.launchClock();

  await pressControl('Arrival');

  expect(await screen.findByLabelText('12:00, Arrival, Sent')).toBeOnTheScreen();
  expect(screen.getByText(/^Location is blocked/)).toBeOnTheScreen();
  expect(await app.listServerRecords()).toMatchObject([{ source: 'mobile', lat: null, lon: null }]);
});

test('saves a punch while a permission prompt is unanswered', async () => {
  const app = await createClockApp({
    settings: { defaultPhotoOn: true },
    deviceState: { cameraPermission: 'denied' },
  });
  app.device.services.permissions.requestPermission = () => new Promise(noop);
  await app.launchClock();

  await pressControl('Arrival');

  expect(await screen.findByLabelText('12:00, Arrival, Sent')).toBeOnTheScreen();
});

test('does not request the camera permission while a punch waits for its position', async () => {
  const app = await createClockApp({
    settings: { defaultPhotoOn: true, defaultGpsOn: true },
    deviceState: { cameraPermission: 'denied' },
  });
  const requestPermission = jest.spyOn(app.device.services.permissions, 'requestPermission');
  await app.launchClock();

  await pressControl('Arrival');
  await screen.findByLabelText('12:00, Arrival, Sent');

  expect(requestPermission).not.toHaveBeenCalled();
});

test('attaches the photo and the position when both are on', async () => {
  const app = await createClockApp({ settings: { defaultPhotoOn: true, defaultGpsOn: true } });
  await app.launchClock();

  await pressControl('Arrival');
  await pressControl('Take photo and save');

  await waitFor(async () =>
    expect(await app.listServerRecords()).toMatchObject([
      { photoRef: expect.any(String), lat: 48.9745 },
    ]),
  );
});

test('lists an offline punch as waiting', async () => {
  const app = await createClockApp();
  await app.launchClock();
  await screen.findByText('No punches yet today');
  await app.updateDevice({ isConnected: false });

  await pressControl('Arrival');

  expect(screen.getByLabelText('12:00, Arrival, Waiting to be sent')).toBeOnTheScreen();
});

test("counts today's time while the shift runs", async () => {
  const app = await createClockApp();
  await app.addArrival('2026-06-15T07:58:00+02:00');
  await app.launchClock();
  await screen.findByText('4:02');

  await advanceTime(60_000);

  expect(screen.getByText('4:03')).toBeOnTheScreen();
});

test('asks before a double press ends the new shift', async () => {
  await (await createClockApp()).launchClock();
  await pressControl('Arrival');

  await pressControl('Departure');

  expect(screen.getByText('Arrival already saved at 12:00')).toBeOnTheScreen();
  expect(screen.getByText('At work since 12:00')).toBeOnTheScreen();
});

test('asks for the required job and then for the photo', async () => {
  const app = await createClockApp({
    settings: { defaultJobRequired: true, defaultPhotoOn: true },
  });
  await app.company.addJob({ name: 'Hřídele' });
  await app.launchClock();

  await pressControl('Arrival');
  await pressControl('Hřídele');
  await pressControl('Take photo and save');

  expect(await screen.findByLabelText('12:00, Arrival, Hřídele, Sent')).toBeOnTheScreen();
});

test('changes the job without ending the shift', async () => {
  const app = await createClockApp();
  await app.company.addJob({ name: 'Hřídele' });
  await app.addArrival('2026-06-15T08:00:00+02:00');
  await app.launchClock();

  await pressControl('Job');
  await pressControl('Hřídele');

  expect(await screen.findByLabelText('12:00, Job change, Hřídele, Sent')).toBeOnTheScreen();
  expect(screen.getByText('At work since 08:00')).toBeOnTheScreen();
});

test('reports a forgotten departure in two presses, also after the next arrival', async () => {
  const app = await createClockApp({ now: '2026-06-16T09:00:00+02:00' });
  await app.addArrival('2026-06-15T08:00:00+02:00');
  await app.addArrival('2026-06-16T08:00:00+02:00');
  await app.launchClock();

  await pressControl(/^Your departure on 15 June is missing/);
  await pressControl('Send request');

  await waitFor(() => expect(screen.queryByText(/^Your departure/)).not.toBeOnTheScreen());
  expect(await app.listRequests()).toMatchObject([
    { type: 'departure', at: '2026-06-15T14:00:00.000Z' },
  ]);
});

test('requests an absence when days are chosen for Holiday', async () => {
  const app = await createClockApp();
  await app.launchClock();

  await pressControl('Holiday');
  await pressControl('Choose days');
  await pressControl('Send request');

  await waitFor(async () =>
    expect(await app.listRequests()).toMatchObject([
      { interruptionTypeId: app.company.types.HOLIDAY.id, startDate: '2026-06-15' },
    ]),
  );
});

test('returns to the clock when Retry is pressed after a crash', async () => {
  const app = await createClockApp();
  jest.spyOn(console, 'error').mockImplementation(noop);
  jest.spyOn(app.device.services.permissions, 'hasPermission').mockImplementationOnce(() => {
    throw new Error('permission check failed');
  });
  await app.launchClock();

  await pressControl('Retry');

  expect(await screen.findByLabelText('Arrival')).toBeOnTheScreen();
});
