import { expect, test } from '@playwright/test';
import { createTestDatabase } from '@tapsheet/server/testing/test-database';
import { TEST_LOGINS } from '../dev/dev-settings';
import { startDevApi } from '../dev/server/dev-api';
import { openApp } from './support/app-driver';

let testDatabase;
let api;

test.beforeEach(async () => {
  testDatabase = await createTestDatabase();
  api = await startDevApi({ port: 0, databaseUrl: testDatabase.databaseUrl });
});

test.afterEach(async ({ context }) => {
  await context.close();
  await api.app.close();
  await testDatabase.dropDatabase();
});

async function addCentre({ pressControl, fillField, getText }) {
  await pressControl('Centres');
  await pressControl('Add centre');
  await fillField('Name', 'Výroba');
  await fillField('Code', 'VYR');
  await pressControl('Save');
  await getText('VYR').waitFor();
  await pressControl('Back');
}

async function addEmployee({ pressControl, fillField, getText }) {
  await pressControl('Employees');
  await pressControl('Add employee');
  await fillField('Name', 'Jana Nováková');
  await fillField('Personal number', '00042');
  await fillField('Hourly rate', '187,50');
  await pressControl('Save');
  await getText('Jana Nováková').waitFor();
  await pressControl('Back');
}

async function enrolChip({ pressControl, getText, tapChip }) {
  await pressControl('Chips');
  await pressControl('Jana Nováková');
  await getText('Tap the chip').waitFor();
  await tapChip('04A1B2');
  await getText('Chip saved').waitFor();
  await pressControl('Done');
  await pressControl('Back');
}

async function startTerminal({ pressControl, fillField, getText }) {
  await pressControl('Set up this device');
  await fillField('Device name', 'Main gate');
  await fillField('Admin PIN', '2580');
  await pressControl('Start terminal');
  await getText('Tap your chip').waitFor();
}

test('a chip tap in a new company reaches Employee month on another device through PostgreSQL', async ({
  page,
  browser,
}) => {
  const tablet = await openApp(page, api.url);
  await tablet.signIn(TEST_LOGINS.emptyCompany);
  await addCentre(tablet);
  await addEmployee(tablet);
  await enrolChip(tablet);
  await startTerminal(tablet);

  await tablet.tapChip('04A1B2');
  await Promise.all([page.waitForResponse('**/records'), tablet.pressControl('Arrival')]);

  const phone = await openApp(await browser.newPage(), api.url);
  await phone.signIn(TEST_LOGINS.emptyCompany);
  await phone.pressControl('Attendance');
  await phone.pressControl('Jana Nováková');
  await phone.pressControl(/, Since \d\d:\d\d/);
  await expect(phone.getControl(/Arrival.*Chip.*Main gate/)).toBeVisible();
  await phone.page.close();
});
