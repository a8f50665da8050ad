import { buildEmployee, buildTerm } from '@tapsheet/core/testing/entity-builders';
import { describeContract } from '../../testing/describe-contract';

describeContract(createCompany => {
  test('returns an employee as it was saved', async () => {
    const { repositories, addEmployee } = await createCompany();

    const employee = await addEmployee({
      name: `Šimon O'Žďárský "; --`,
      employedFrom: '2026-06-15',
      term: { hourlyRate: 187.55, dailyFundHours: 7.5, workWeekdays: [2, 6] },
    });

    expect(await repositories.employees.list()).toEqual([employee]);
  });

  test('replaces the terms of a saved employee', async () => {
    const { repositories, addEmployee } = await createCompany();
    const employee = await addEmployee();
    const { centreId } = employee.terms[0];
    const terms = ['2026-03-01', '2026-04-01'].map(validFrom => buildTerm({ centreId, validFrom }));

    await repositories.employees.save([{ ...employee, terms }]);

    expect(await repositories.employees.list()).toEqual([{ ...employee, terms }]);
  });

  test('refuses a personal number that a colleague has', async () => {
    const { addEmployee } = await createCompany();
    await addEmployee({ personalNo: '00042' });

    await expect(addEmployee({ personalNo: '00042' })).rejects.toMatchObject({
      code: 'personalNoInUse',
    });
  });

  test('accepts a personal number that another company uses', async () => {
    await (await createCompany()).addEmployee({ personalNo: '00042' });
    const { repositories, addEmployee } = await createCompany();

    await addEmployee({ personalNo: '00042' });

    expect(await repositories.employees.list()).toHaveLength(1);
  });

  test('saves none of 600 employees when the last personal number is in use', async () => {
    const { repositories, addEmployee } = await createCompany();
    const { personalNo, terms } = await addEmployee();
    const employees = Array.from({ length: 599 }, () => buildEmployee({ terms }));

    const result = repositories.employees.save([
      ...employees,
      buildEmployee({ personalNo, terms }),
    ]);

    await expect(result).rejects.toMatchObject({ code: 'personalNoInUse' });
    expect(await repositories.employees.list()).toHaveLength(1);
  });

  test('saves all of 600 employees', async () => {
    const { repositories, addEmployee } = await createCompany();
    const { terms } = await addEmployee();

    await repositories.employees.save(Array.from({ length: 600 }, () => buildEmployee({ terms })));

    expect(await repositories.employees.list()).toHaveLength(601);
  });

  test('lists the names of its own company only', async () => {
    const { repositories, addEmployee } = await createCompany();
    const { id } = await addEmployee({ name: 'Eva Malá', personalNo: '00042' });
    await (await createCompany()).addEmployee();

    expect(await repositories.employees.listNames()).toEqual([
      { id, name: 'Eva Malá', personalNo: '00042', photoRef: null },
    ]);
  });

  test('serializes transactions that lock the same employee', async () => {
    const { repositories, addEmployee } = await createCompany();
    const { id } = await addEmployee({ term: { hourlyRate: 200 } });
    const incrementRate = () =>
      repositories.runInTransaction(async ({ employees }) => {
        const [employee] = await employees.lock([id]);
        const [term] = employee.terms;
        await employees.save([
          { ...employee, terms: [{ ...term, hourlyRate: term.hourlyRate + 1 }] },
        ]);
      });

    await Promise.all([incrementRate(), incrementRate(), incrementRate()]);

    expect(await repositories.employees.list()).toMatchObject([{ terms: [{ hourlyRate: 203 }] }]);
  });

  test('moves a chip to the employee of its latest save', async () => {
    const { repositories, addEmployee, addChip } = await createCompany();
    await addChip({ uid: '00123456', employeeId: (await addEmployee()).id });

    const reissuedChip = await addChip({ uid: '00123456', employeeId: (await addEmployee()).id });

    expect(await repositories.chips.list()).toEqual([reissuedChip]);
  });

  test('refuses an e-mail that a user of another company has', async () => {
    const { email } = (await createCompany()).admin;
    const { addUser } = await createCompany();

    await expect(addUser({ role: 'admin', email })).rejects.toMatchObject({ code: 'emailInUse' });
  });

  test('frees the e-mail of an inactive user', async () => {
    const { database, addUser } = await createCompany();
    const { email } = await addUser({ role: 'admin', active: false });

    const user = await addUser({ role: 'admin', email });

    expect((await database.auth.findCredentials(email)).user).toEqual(user);
  });

  test('refuses a second user for one employee', async () => {
    const { addEmployee, addUser } = await createCompany();
    const { id: employeeId } = await addEmployee();
    await addUser({ employeeId });

    await expect(addUser({ employeeId })).rejects.toMatchObject({ code: 'employeeHasUser' });
  });

  test('lists users without their password hashes', async () => {
    const { repositories, admin } = await createCompany();

    expect(await repositories.users.list()).toEqual([admin]);
  });
});
