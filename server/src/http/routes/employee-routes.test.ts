import { JPEG } from '@tapsheet/core/testing/entity-builders';
import { describeEachDatabase } from '../../testing/describe-contract';
import { createTestServer } from '../../testing/test-server';

describeEachDatabase(suite => {
  let server;
  let employee;

  beforeEach(async () => {
    server = await createTestServer({ database: suite.database });
    employee = await server.company.addEmployee({ name: 'Jana Nováková', personalNo: '00101' });
  });

  function postEmployee(overrides) {
    return server.adminClient.post('/employees', {
      personalNo: '00102',
      name: 'Karel Říha',
      centreId: employee.terms[0].centreId,
      hourlyRate: 187.5,
      ...overrides,
    });
  }

  function postPhoto(content) {
    return server.adminClient.postFile(`/employees/${employee.id}/photo`, 'photo', content);
  }

  test('answers a creation with 201 and the flat fields', async () => {
    const response = await postEmployee();

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({
      personalNo: '00102',
      centreId: employee.terms[0].centreId,
      hourlyRate: 187.5,
      dailyFundHours: 8,
      archived: false,
    });
  });

  test.each([{ hourlyRate: -1 }, { hourlyRate: 187.555 }, { name: ' ' }, { workWeekdays: [8] }])(
    'answers 400 to %j',
    async overrides => {
      const response = await postEmployee(overrides);

      expect(response.statusCode).toBe(400);
    },
  );

  test('refuses a personal number that is in use', async () => {
    const response = await postEmployee({ personalNo: '00101' });

    expect(response.json().error.code).toBe('personalNoInUse');
  });

  test('stores no employee when the e-mail of the account is in use', async () => {
    const response = await postEmployee({
      account: { ...server.adminCredentials, role: 'employee' },
    });

    expect(response.json().error.code).toBe('emailInUse');
    expect(await server.company.repositories.employees.list()).toEqual([employee]);
  });

  test('keeps both of two concurrent changes to different fields', async () => {
    const url = `/employees/${employee.id}`;

    await Promise.all([
      server.adminClient.patch(url, { hourlyRate: 220 }),
      server.adminClient.patch(url, { dailyFundHours: 7.5 }),
    ]);

    const response = await server.adminClient.get(url);
    expect(response.json()).toMatchObject({ hourlyRate: 220, dailyFundHours: 7.5 });
  });

  test.each([
    ['', '2026-06-03'],
    ['?employedUntil=2026-06-10', '2026-06-10'],
  ])('archives on DELETE with the query "%s" as of %s', async (query, expectedDate) => {
    await server.company.addShift(employee.id, '2026-06-03', '08:00', '16:00');

    const response = await server.adminClient.delete(`/employees/${employee.id}${query}`);

    expect(response.json()).toMatchObject({ archived: true, employedUntil: expectedDate });
  });

  test('ends the sessions of an archived employee', async () => {
    const user = await server.company.addUser({ employeeId: employee.id });
    const client = await server.createUserClient(user);

    await server.adminClient.delete(`/employees/${employee.id}`);

    expect((await client.get('/employees')).statusCode).toBe(401);
  });

  test('serves an uploaded profile photo under its photoRef', async () => {
    const { photoRef } = (await postPhoto(JPEG)).json();

    const response = await server.adminClient.get(`/photos/${photoRef}`);

    expect(response.rawPayload).toEqual(JPEG);
  });

  test('deletes a profile photo that is replaced', async () => {
    const { photoRef } = (await postPhoto(JPEG)).json();

    await postPhoto(JPEG);

    expect(await server.company.repositories.photos.find(photoRef)).toBeUndefined();
  });

  test('clears photoRef when the profile photo is removed', async () => {
    await postPhoto(JPEG);

    const response = await server.adminClient.delete(`/employees/${employee.id}/photo`);

    expect(response.json().photoRef).toBeNull();
  });

  test('refuses a profile photo that is no JPEG', async () => {
    const response = await postPhoto(Uint8Array.of(0x89, 0x50, 0x4e, 0x47));

    expect(response.json().error.code).toBe('invalidPhoto');
  });
});
