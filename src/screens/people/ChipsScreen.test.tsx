import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import { fillField, pressControl } from '../../testing/user-actions';

let app;
let holder;
let employeeWithoutChip;

beforeEach(async () => {
  app = await createTestApp();
  holder = await app.company.addEmployee({ name: 'Jana Nováková' });
  employeeWithoutChip = await app.company.addEmployee({ name: 'Karel Říha' });
  await app.company.addChip({ uid: '04A1B2', employeeId: holder.id });
});

async function openChips() {
  await app.launchAsUser(app.company.admin);
  await pressControl('Chips');
  await screen.findByText('Karel Říha');
}

async function listActiveUids({ id }) {
  const chips = await app.company.repositories.chips.list({ employeeIds: [id] });
  return chips.filter(chip => chip.active).map(chip => chip.uid);
}

test("refuses another employee's chip and names its holder", async () => {
  await openChips();
  await pressControl('Karel Říha');

  await app.tapChip('04A1B2');

  expect(await screen.findByText('This chip already belongs to Jana Nováková.')).toBeOnTheScreen();
  expect(await listActiveUids(employeeWithoutChip)).toEqual([]);
});

test('steps through the employees without a chip', async () => {
  await app.company.addEmployee({ name: 'Petr Svoboda' });
  const lastEmployee = await app.company.addEmployee({ name: 'Filip Urban' });
  await openChips();
  await pressControl('Enrol chips');

  await app.tapChip('04C001');
  await screen.findByText('2 of 3');
  await pressControl('Skip');
  await app.tapChip('04C002');

  await screen.findByText('2 chips saved');
  expect(await listActiveUids(employeeWithoutChip)).toEqual(['04C001']);
  expect(await listActiveUids(lastEmployee)).toEqual(['04C002']);
});

test('replaces a lost chip', async () => {
  await openChips();
  await pressControl('Jana Nováková');
  await pressControl('Replace a lost chip');

  await app.tapChip('04C001');

  await screen.findByText('Chip saved');
  expect(await listActiveUids(holder)).toEqual(['04C001']);
});

test('reissues a returned chip', async () => {
  await openChips();
  await pressControl('Jana Nováková');
  await pressControl('Deactivate chip');
  await pressControl('Deactivate chip');
  await pressControl('Deactivated');
  await pressControl('Chip 04A1B2');
  await pressControl('New holder');
  await pressControl('Karel Říha');

  await pressControl('Reissue chip');

  await screen.findByText('No deactivated chips');
  expect(await listActiveUids(employeeWithoutChip)).toEqual(['04A1B2']);
});

test('enrols a typed UID on a device without NFC', async () => {
  await app.updateDevice({ nfcStatus: 'unsupported' });
  await openChips();
  await pressControl('Karel Říha');
  await screen.findByText('This device has no NFC');
  await pressControl('Type number');
  await fillField('Chip number', '04:c0:01');

  await pressControl('Save');

  expect(await screen.findByText('Karel Říha has chip 04C001.')).toBeOnTheScreen();
});

test('asks to turn NFC on when it is switched off', async () => {
  await openChips();
  await pressControl('Karel Říha');

  await app.updateDevice({ nfcStatus: 'disabled' });

  expect(screen.getByText('Turn on NFC')).toBeOnTheScreen();
});

test('finds the holder of a chip that is tapped on the list', async () => {
  await openChips();

  await app.tapChip('04A1B2');

  expect(screen.getByText('Jana Nováková')).toBeOnTheScreen();
  expect(screen.queryByText('Karel Říha')).toBeNull();
});
