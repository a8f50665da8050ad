import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { range } from 'es-toolkit';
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

test('says that a save which timed out may have been stored', async () => {
  const app = await createTestApp();
  await fillNewCentre(app, 'LAK');
  app.httpAdapter.mockRejectedValue(new AxiosError('timeout', AxiosError.ECONNABORTED));

  await pressControl('Save');

  expect(await screen.findByText(/may or may not be saved/)).toBeOnTheScreen();
});

async function deleteCentre(app, name) {
  await app.launchAsUser(app.company.admin);
  await pressControl('Centres');
  await pressControl(name);
  await pressControl('Delete');
  await pressControl('Delete');
}

test('shows the empty list after the only centre is deleted', async () => {
  const app = await createTestApp();
  await app.company.addCentre({ name: 'Lakovna' });

  await deleteCentre(app, 'Lakovna');

  expect(await screen.findByText('No centres yet')).toBeOnTheScreen();
});

test('says that a centre in use was deactivated instead of deleted', async () => {
  const app = await createTestApp();
  const centre = await app.company.addCentre({ name: 'Lakovna', code: 'LAK' });
  await app.company.addEmployee({ centreId: centre.id });

  await deleteCentre(app, 'Lakovna');

  expect(await screen.findByLabelText('Lakovna, LAK, Inactive')).toBeOnTheScreen();
  expect(screen.getByText('The centre is in use, so it was deactivated.')).toBeOnTheScreen();
});

test('filters a long list of jobs, ignoring diacritics', async () => {
  const app = await createTestApp();
  await Promise.all(range(8).map(index => app.company.addJob({ name: `Servis ${index}` })));
  await app.company.addJob({ name: 'Zábradlí' });
  await app.launchAsUser(app.company.admin);
  await pressControl('Jobs');

  await fillField('Search', 'zabradli');

  expect(screen.getByText('Zábradlí')).toBeOnTheScreen();
  expect(screen.queryByText('Servis 0')).toBeNull();
});

async function openTypeForm(app, name) {
  await app.launchAsUser(app.company.admin);
  await pressControl('Interruption types');
  await pressControl(name);
}

test('stores a cleared Flexi code and a Money S3 type chosen by name', async () => {
  const app = await createTestApp();
  await openTypeForm(app, /SICK/);

  await fillField('Code in ABRA Flexi', ' ');
  await pressControl('Absence in Money S3');
  await pressControl('Family care');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(await app.company.repositories.interruptionTypes.list()).toContainEqual(
    expect.objectContaining({ code: 'SICK', flexiCode: null, moneyS3Type: 6 }),
  );
});

test('shows the translated name of a default type in its form', async () => {
  await openTypeForm(await createTestApp(), /SICK/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sick leave');
});

test.each([
  ['Sick leave', 'Nemoc'],
  ['Illness', 'Illness'],
])('stores the name "%s" of a default type as "%s"', async (typedName, expectedName) => {
  const app = await createTestApp();
  await openTypeForm(app, /SICK/);

  await fillField('Name', typedName);
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(await app.company.repositories.interruptionTypes.list()).toContainEqual(
    expect.objectContaining({ code: 'SICK', name: expectedName }),
  );
});

test('disables the paid and work switches of time off in lieu', async () => {
  await openTypeForm(await createTestApp(), /TOIL/);

  expect(screen.getByRole('switch', { name: /^Paid/ })).toBeDisabled();
  expect(screen.getByRole('switch', { name: /^Counts as work/ })).toBeDisabled();
});
