import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import { pressControl } from '../../testing/user-actions';

const HEADER = 'Personal number,Name,Centre,Hourly rate,Chip';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function pressAndAwaitResponse(label) {
  await pressControl(label);
  await app.waitForResponses();
}

async function chooseFile(content) {
  await app.launchAsUser(app.company.admin);
  await app.updateDevice({
    pickedFile: { name: 'staff.csv', mimeType: 'text/csv', bytes: Buffer.from(content) },
  });
  await pressControl('Employees');
  await pressControl('Import employees');
  await pressAndAwaitResponse('Choose a file');
}

test('lists the employees after the preview is confirmed', async () => {
  await chooseFile(`${HEADER}\n00007,Eva Malá,Sklad,190,`);

  await pressAndAwaitResponse('Import 1 employee');
  await pressControl('Done');

  expect(await screen.findByLabelText(/^Eva Malá/)).toBeOnTheScreen();
});

test('deletes the copy of the file after the import', async () => {
  await chooseFile(`${HEADER}\n00007,Eva Malá,Sklad,190,`);

  await pressAndAwaitResponse('Import 1 employee');

  expect(app.device.files.bytesByUri.size).toBe(0);
});

test('shows the cause of a refused row and offers no import', async () => {
  await chooseFile(`${HEADER}\n1,Eva Malá,Sklad,1.050,\n2,Jan Král,Sklad,190,`);

  expect(screen.getByText(/^Hourly rate: “1.050” could be thousands/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Import 1 employee')).toBeNull();
});

test('shows a conflict that arose after the preview', async () => {
  await chooseFile(`${HEADER}\nZ1,Eva Malá,Sklad,190,04A1B2`);
  const holder = await app.company.addEmployee({ name: 'Petr Svoboda' });
  await app.company.addChip({ uid: '04A1B2', employeeId: holder.id });

  await pressAndAwaitResponse('Import 1 employee');

  expect(screen.getByText('Chip: 04A1B2 already belongs to Petr Svoboda.')).toBeOnTheScreen();
});

test('says why a file cannot be read', async () => {
  await chooseFile('Eva,Malá');

  expect(screen.getByText(/^The file has no row of column names/)).toBeOnTheScreen();
});

test('says in the demo that the import needs a server', async () => {
  await app.launchDemo();

  await pressControl('Employees');
  await pressControl('Import employees');

  expect(await screen.findByText(/^Importing a file needs a server/)).toBeOnTheScreen();
});
