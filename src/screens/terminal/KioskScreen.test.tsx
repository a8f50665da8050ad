import { screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { advanceTime, fillField, pressControl } from '../../testing/user-actions';
import { CHIP_UID, createTerminalApp } from './testing/terminal-app';

const POLL_INTERVAL_MS = 15_000;

async function launchAndTap(app) {
  await app.launchTerminal();
  await app.tapChip(CHIP_UID);
}

afterEach(() => jest.restoreAllMocks());

test('shows "Chip not registered" and creates no record for an unknown chip', async () => {
  const app = await createTerminalApp();
  await app.launchTerminal();

  await app.tapChip('04FFFF');

  expect(screen.getByText('Chip not registered')).toBeOnTheScreen();
  expect(app.device.playedPatterns).toEqual(['refusal']);
  await advanceTime(POLL_INTERVAL_MS);
  expect(await app.listServerRecords()).toEqual([]);
});

test('keeps one record when the same chip and action repeat after 30 s', async () => {
  const app = await createTerminalApp();
  await launchAndTap(app);
  await pressControl('Arrival');
  await advanceTime(30_000);
  // Only an offline terminal offers Arrival to an employee who is already at work.
  await app.updateDevice({ isConnected: false });

  await app.tapChip(CHIP_UID);
  await pressControl('Other action');
  await pressControl('Other action');
  await pressControl('Arrival');

  expect(screen.getByText('Arrival already saved at 08:00')).toBeOnTheScreen();
  await app.updateDevice({ isConnected: true });
  await advanceTime(POLL_INTERVAL_MS);
  expect(await app.listServerRecords()).toMatchObject([{ type: 'arrival', source: 'chip' }]);
});

test('answers a repeated tap with the saved punch instead of offering Departure', async () => {
  const app = await createTerminalApp();
  await launchAndTap(app);
  await pressControl('Arrival');

  await app.tapChip(CHIP_UID);

  expect(screen.getByText('Arrival already saved at 08:00')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Departure')).toBeNull();
});

test("shows today's hours and balance after a departure", async () => {
  const app = await createTerminalApp({ now: '2026-06-15T16:15:00+02:00' });
  await app.addRecord({ type: 'arrival', at: '2026-06-15T08:00:00+02:00' });
  await launchAndTap(app);

  await pressControl('Departure');

  expect(screen.getByText('Jana Nováková · Departure at 16:15')).toBeOnTheScreen();
  expect(screen.getByLabelText('Worked today 8:15')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today’s balance +0:15')).toBeOnTheScreen();
});

test('returns to idle with the waiting count 5 s after an offline punch', async () => {
  const app = await createTerminalApp();
  await launchAndTap(app);
  await app.updateDevice({ isConnected: false });
  await pressControl('Arrival');

  await advanceTime(5000);

  expect(screen.getByText('Offline · 1 waiting')).toBeOnTheScreen();
});

test('syncs three offline punches in time order when the network returns', async () => {
  const app = await createTerminalApp();
  await app.launchTerminal();
  await app.updateDevice({ isConnected: false });
  for (const action of ['Arrival', 'Break', 'End of break']) {
    await app.tapChip(CHIP_UID);
    await pressControl(action);
    await advanceTime(120_000);
  }

  await app.updateDevice({ isConnected: true });

  await waitFor(() => expect(screen.queryByText(/waiting/)).not.toBeOnTheScreen());
  const uploadedRecords = app.httpAdapter.mock.calls
    .filter(([request]) => request.url === '/records')
    .flatMap(([request]) => JSON.parse(request.data).records);
  expect(uploadedRecords.map(record => record.type)).toEqual([
    'arrival',
    'interruptionStart',
    'interruptionEnd',
  ]);
  expect(await app.listServerRecords()).toHaveLength(3);
});

test('does not call a chip unregistered before the first download', async () => {
  const app = await createTerminalApp({ deviceState: { isConnected: false } });
  await app.launchAsTerminal(app.terminal);
  await screen.findByText('Waiting for a connection');

  await app.tapChip(CHIP_UID);

  expect(screen.getByText('The terminal is not ready')).toBeOnTheScreen();
});

test('returns an abandoned punch screen to idle after 15 s', async () => {
  await launchAndTap(await createTerminalApp());

  await advanceTime(14_999);
  expect(screen.getByText('Jana Nováková')).toBeOnTheScreen();
  await advanceTime(1);

  expect(screen.getByText('Tap your chip')).toBeOnTheScreen();
});

test('mentions the missing departure of the previous shift', async () => {
  const app = await createTerminalApp();
  await app.addRecord({ type: 'arrival', at: '2026-06-14T08:00:00+02:00' });

  await launchAndTap(app);

  expect(screen.getByText(/Your departure on 14 June is missing/)).toBeOnTheScreen();
});

test('saves the required job that was found by a search without diacritics', async () => {
  const app = await createTerminalApp({ deviceSettings: { jobRequired: true } });
  const job = await app.company.addJob({ code: 'Z-1', name: 'Hřídele' });
  await app.company.addJob({ code: 'Z-2', name: 'Zábradlí' });
  await launchAndTap(app);
  await pressControl('Arrival');

  await fillField('Search', 'hrid');
  await pressControl(/, Z-\d$/);

  await waitFor(async () =>
    expect(await app.listServerRecords()).toMatchObject([{ jobId: job.id }]),
  );
});

test('saves a punch without the required job when no job exists', async () => {
  await launchAndTap(await createTerminalApp({ deviceSettings: { jobRequired: true } }));

  await pressControl('Arrival');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('shows "Not saved" when the storage is full', async () => {
  const app = await createTerminalApp();
  await launchAndTap(app);
  await app.updateDevice({ isStorageFull: true });

  await pressControl('Arrival');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('re-renders only the clock when the minute changes', async () => {
  await (await createTerminalApp()).launchTerminal();
  const listOtherProps = () =>
    ['Tap your chip', 'Hlavní brána'].map(text => screen.getByText(text).props);
  const [promptProps, titleProps] = listOtherProps();

  await advanceTime(60_000);

  expect(screen.getByText('08:01')).toBeOnTheScreen();
  // A render of Text creates a new props object for its host element.
  expect(listOtherProps()[0]).toBe(promptProps);
  expect(listOtherProps()[1]).toBe(titleProps);
});

describe('with check photos on', () => {
  const deviceSettings = { photoOn: true };

  test('uploads the photo with the punch', async () => {
    const app = await createTerminalApp({ deviceSettings });
    await launchAndTap(app);

    await pressControl('Arrival');

    await waitFor(async () =>
      expect(await app.listServerRecords()).toMatchObject([
        { photoRef: expect.any(String), flags: [] },
      ]),
    );
  });

  test('releases the camera and restarts the reader after the punch', async () => {
    const app = await createTerminalApp({ deviceSettings });
    const restartReading = jest.spyOn(app.device.services.nfc, 'restartReading');
    await launchAndTap(app);
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();

    await pressControl('Arrival');

    expect(screen.queryByTestId('camera-preview')).toBeNull();
    expect(restartReading).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['is denied', { cameraPermission: 'denied' }],
    ['does not answer in 2 s', { isCameraResponsive: false }],
  ])('saves a flagged punch when the camera %s', async (_, deviceState) => {
    const app = await createTerminalApp({ deviceSettings, deviceState });
    await launchAndTap(app);

    await pressControl('Arrival');
    await advanceTime(2000);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await app.listServerRecords()).toMatchObject([{ flags: ['missingPhoto'] }]),
    );
  });

  test('saves a punch when the camera view throws', async () => {
    const app = await createTerminalApp({ deviceSettings });
    jest.spyOn(console, 'error').mockImplementation(noop);
    app.device.services.CameraPreview = () => {
      throw new Error('the device has no front camera');
    };
    await launchAndTap(app);

    await pressControl('Arrival');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test("keeps the next person's screen when the previous photo ends late", async () => {
    const app = await createTerminalApp({
      deviceSettings,
      deviceState: { isCameraResponsive: false },
    });
    const colleague = await app.company.addEmployee({ name: 'Petr Svoboda' });
    await app.company.addChip({ uid: '04A1B3', employeeId: colleague.id });
    await launchAndTap(app);
    await pressControl('Arrival');

    await app.tapChip('04A1B3');
    await advanceTime(2000);

    expect(screen.getByText('Petr Svoboda')).toBeOnTheScreen();
    await waitFor(async () => expect(await app.listServerRecords()).toHaveLength(1));
  });
});
