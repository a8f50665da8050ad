import { screen } from '@testing-library/react-native';
import { pickBy } from 'es-toolkit';
import { createTestApp } from '../../testing/test-app';
import {
  advanceTime,
  fillField,
  pressControl,
  pressDemoMenuItem,
} from '../../testing/user-actions';

// A Saturday, when nobody in the sample company is at work.
const NOW = '2026-06-20T10:00:00+02:00';

async function openDemo(storedValues = {}) {
  const app = await createTestApp({ now: NOW });
  Object.assign(app.device.storedValues, storedValues);
  await app.launchDemo();
  return app;
}

async function punchOnTerminal(app) {
  await pressDemoMenuItem('Terminal');
  await screen.findByText('Tap your chip');
  await app.tapChip('04A1B2');
  await pressControl('Arrival');
  await screen.findByText('Saved');
  await advanceTime(20_000);
}

async function addCentre() {
  await pressControl('Centres');
  await pressControl('Add centre');
  await fillField('Name', 'Lakovna');
  await fillField('Code', 'LAK');
  await pressControl('Save');
  await screen.findByText('Lakovna');
}

test("shows a terminal's punch to the employee", async () => {
  await punchOnTerminal(await openDemo());

  await pressDemoMenuItem('Employee');

  expect(await screen.findByText('At work since 10:00')).toBeOnTheScreen();
});

test('makes no network call in any role', async () => {
  const app = await openDemo();

  await punchOnTerminal(app);
  for (const label of ['Employee', 'Supervisor', 'Exit demo']) {
    await pressDemoMenuItem(label);
    await advanceTime(20_000);
  }

  expect(app.httpAdapter).not.toHaveBeenCalled();
});

test('leaves the real queue, cache and secrets untouched through a punch and a wipe', async () => {
  const realValues = { 'queue/owner/punch': '{}', 'cache/company': '{}', 'secrets/tokens': '{}' };
  const app = await openDemo(realValues);

  await punchOnTerminal(app);
  await pressDemoMenuItem('Wipe demo data');
  await pressControl('Wipe demo data');

  const isRealKey = key => !key.startsWith('demo') && key !== 'settings/persist:app';
  expect(pickBy(app.device.storedValues, (_, key) => isRealKey(key))).toEqual(realValues);
});

test('keeps a change across a restart', async () => {
  const app = await openDemo();
  await addCentre();

  await app.restartApp();

  expect(await screen.findByLabelText('Centres, 4')).toBeOnTheScreen();
});

test('shows people at work when it is opened again on a later day', async () => {
  const app = await openDemo();
  await screen.findByLabelText('Attendance, 0 of 25 at work');

  await app.updateDevice({
    wallClockOffsetMs: Date.parse('2026-06-30T09:30+02:00') - Date.parse(NOW),
  });
  await app.restartApp();

  expect(await screen.findByLabelText('Attendance, 20 of 25 at work')).toBeOnTheScreen();
});

test('drops a change on wipe', async () => {
  await openDemo();
  await addCentre();

  await pressDemoMenuItem('Wipe demo data');
  await pressControl('Wipe demo data');

  expect(await screen.findByLabelText('Centres, 3')).toBeOnTheScreen();
});
