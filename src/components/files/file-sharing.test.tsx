import { addPayrollActions } from '@tapsheet/core/use-cases/payroll/testing/payroll-company';
import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../testing/test-app';
import { pressControl, pressDemoMenuItem, pressHardwareBack } from '../../testing/user-actions';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openShareSheet(employeeFields = {}) {
  const company = addPayrollActions(app.company);
  await company.addEmployeeWithoutFund(employeeFields);
  await company.closeMonth();
  await app.launchAsUser(company.admin);
  await pressControl('Payroll export');
  await pressControl('Share as a file');
}

test('passes the selected file to the share sheet', async () => {
  await openShareSheet();

  await pressControl('Money S3');
  await app.waitForResponses();

  const [{ name, mimeType, bytes }] = app.device.sharedFiles;
  expect([name, mimeType]).toEqual(['attendance-2026-05.xml', 'application/xml']);
  expect(Buffer.from(bytes).toString()).toContain('<Mesic>05</Mesic>');
});

test('shows the refusal of the server with the name of the employee', async () => {
  await openShareSheet({ personalNo: 'Z13', name: 'Šimon Žák' });

  await pressControl('Money S3');

  expect(await screen.findByText(/Šimon Žák \(Z13\)/)).toBeOnTheScreen();
});

test('does not share the web page of a captive portal', async () => {
  await openShareSheet();
  await app.waitForResponses();
  app.httpAdapter.mockResolvedValueOnce({
    status: 200,
    headers: { 'content-type': 'text/html' },
    data: new ArrayBuffer(8),
  });

  await pressControl('CSV');

  expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
  expect(app.device.sharedFiles).toEqual([]);
});

test('shares nothing when the sheet is closed during the download', async () => {
  await openShareSheet();
  await app.waitForResponses();
  const sendRequest = app.httpAdapter.getMockImplementation();
  let releaseRequest;
  const releasePromise = new Promise(resolve => (releaseRequest = resolve));
  app.httpAdapter.mockImplementationOnce(config => releasePromise.then(() => sendRequest(config)));
  await pressControl('Money S3');

  await pressHardwareBack();
  releaseRequest();
  await app.waitForResponses();

  expect(app.device.sharedFiles).toEqual([]);
});

describe('ShareAttendanceSheetButton', () => {
  test("shares the employee's own sheet from My month", async () => {
    const { id: employeeId } = await app.company.addEmployee({ personalNo: '0142' });
    await app.launchAsUser(await app.company.addUser({ employeeId }));
    await pressControl('My month');

    await pressControl('Share the attendance sheet as PDF');
    await app.waitForResponses();

    expect(app.device.sharedFiles).toMatchObject([
      { name: 'attendance-2026-06-0142-preliminary.pdf' },
    ]);
  });

  test('says in the demo that it needs a server', async () => {
    await app.launchDemo();
    await pressDemoMenuItem('Employee');
    await pressControl('My month');

    await pressControl('Share the attendance sheet as PDF');

    expect(await screen.findByText(/needs a server/)).toBeOnTheScreen();
  });
});
