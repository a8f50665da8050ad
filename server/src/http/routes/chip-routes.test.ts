import { describeEachDatabase } from '../../testing/describe-contract';
import { createTestServer } from '../../testing/test-server';

describeEachDatabase(suite => {
  let server;
  let employee;

  beforeEach(async () => {
    server = await createTestServer({ database: suite.database });
    employee = await server.company.addEmployee({ name: 'Jana Nováková', personalNo: '00101' });
  });

  const postChip = (uid, { id }) => server.adminClient.post('/chips', { uid, employeeId: id });

  test('stores a UID in upper case without separators', async () => {
    const response = await postChip('00:a1:b2', employee);

    expect(response.statusCode).toBe(201);
    expect(response.json().uid).toBe('00A1B2');
  });

  test('refuses a chip in use with 409 and the name of its holder', async () => {
    await postChip('04A1B2', employee);

    const response = await postChip(
      '04:a1:b2',
      await server.company.addEmployee({ name: 'Karel Říha' }),
    );

    expect(response.statusCode).toBe(409);
    expect(response.json().error).toMatchObject({
      code: 'chipInUse',
      details: { employeeName: 'Jana Nováková' },
    });
  });

  test('accepts exactly one of concurrent enrolments of a chip', async () => {
    const employees = await Promise.all([1, 2, 3, 4].map(() => server.company.addEmployee()));

    const responses = await Promise.all(employees.map(holder => postChip('04A1B2', holder)));

    expect(responses.map(response => response.statusCode).sort()).toEqual([201, 409, 409, 409]);
  });
});
