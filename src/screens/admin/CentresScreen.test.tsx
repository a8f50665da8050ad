import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import { fillField, pressControl, pressHardwareBack } from '../../testing/user-actions';

async function fillNewCentre(app, code) {
  await app.launchAsUser(app.company.admin);
  await pressControl('Centres');
  await pressControl('Add centre');
  await fillField('Name', 'Lakovna');
  await fillField('Code', code);
}

test('lists a centre after it is saved', async () => {
  await fillNewCentre(await createTestApp(), 'LAK');

  await pressControl('Save');

  expect(await screen.findByLabelText('Lakovna, LAK')).toBeOnTheScreen();
});

test('shows a code that is in use as an error of its field', async () => {
  const app = await createTestApp();
  await app.company.addCentre({ code: 'LAK' });
  await fillNewCentre(app, 'LAK');

  await pressControl('Save');

  expect(await screen.findByText('This code is already in use.')).toBeOnTheScreen();
});

test('asks before hardware Back discards typed text', async () => {
  await fillNewCentre(await createTestApp(), 'LAK');

  await pressHardwareBack();

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('disables Save while offline', async () => {
  const app = await createTestApp();
  await fillNewCentre(app, 'LAK');

  await app.updateDevice({ isConnected: false });

  expect(screen.getByLabelText('Save')).toBeDisabled();
});
