import { buildCentre } from '@tapsheet/core/testing/entity-builders';
import { noop } from 'es-toolkit';
import { describeContract } from '../../testing/describe-contract';

describeContract(createCompany => {
  test('rolls back every write when a transaction throws, nested ones included', async () => {
    const { repositories } = await createCompany();

    await repositories
      .runInTransaction(async transaction => {
        await transaction.centres.save([buildCentre()]);
        await transaction.runInTransaction(nested => nested.centres.save([buildCentre()]));
        throw new Error('rollback');
      })
      .catch(noop);

    expect(await repositories.centres.list()).toEqual([]);
  });

  test('serializes transactions that lock the company', async () => {
    const { repositories } = await createCompany();
    const incrementRetention = () =>
      repositories.runInTransaction(async ({ company }) => {
        await company.lock();
        const settings = await company.get();
        await company.save({ ...settings, retentionDays: settings.retentionDays + 1 });
      });

    await Promise.all([incrementRetention(), incrementRetention(), incrementRetention()]);

    expect((await repositories.company.get()).retentionDays).toBe(93);
  });

  test("does not return another company's row by its id", async () => {
    const { repositories } = await createCompany();
    const otherCentre = await (await createCompany()).addCentre();

    expect(await repositories.centres.list({ ids: [otherCentre.id] })).toEqual([]);
  });

  test('matches no row for an empty id list', async () => {
    const { repositories } = await createCompany();

    expect(await repositories.interruptionTypes.list({ ids: [] })).toEqual([]);
  });

  test('refuses a code that differs from another only in case', async () => {
    const company = await createCompany();
    await company.addJob({ code: 'Z-1' });

    await expect(company.addJob({ code: 'z-1' })).rejects.toMatchObject({ code: 'codeInUse' });
  });

  test('frees the code of a deleted item', async () => {
    const company = await createCompany();
    await company.addJob({ code: 'Z-1', active: false, deleted: true });

    await company.addJob({ code: 'Z-1' });

    expect(await company.repositories.jobs.list()).toHaveLength(2);
  });

  test('lists only the items updated after an instant', async () => {
    const company = await createCompany();
    await company.addJob({ updatedAt: '2026-06-01T10:00:00.000Z' });
    const newerJob = await company.addJob({ updatedAt: '2026-06-01T10:00:00.001Z' });

    const jobs = await company.repositories.jobs.list({ updatedAfter: '2026-06-01T10:00:00.000Z' });

    expect(jobs).toEqual([newerJob]);
  });

  test.each([
    ['an employee', (company, centreId) => company.addEmployee({ centreId }), true],
    ['a job', (company, centreId) => company.addJob({ centreId }), true],
    ['a device', (company, id) => company.addDevice({ centreIds: [id] }), true],
    [
      'a supervisor',
      (company, id) => company.addUser({ role: 'supervisor', centreIds: [id] }),
      true,
    ],
    [
      'a deleted job',
      (company, centreId) => company.addJob({ centreId, active: false, deleted: true }),
      false,
    ],
  ])('reports whether the centre of %s is in use', async (_, addReference, isExpectedInUse) => {
    const company = await createCompany();
    const centre = await company.addCentre();

    await addReference(company, centre.id);

    expect(await company.repositories.centres.isInUse(centre.id)).toBe(isExpectedInUse);
  });

  test('replaces the calendar override of a date', async () => {
    const { calendar } = (await createCompany()).repositories;
    await calendar.save([{ date: '2026-12-31', isHoliday: false, name: null }]);

    await calendar.save([{ date: '2026-12-31', isHoliday: true, name: 'Silvestr' }]);

    expect(await calendar.list()).toEqual([
      { date: '2026-12-31', isHoliday: true, name: 'Silvestr' },
    ]);
  });

  test("keeps a device's settings when its status is updated", async () => {
    const { repositories, addDevice } = await createCompany();
    const device = await addDevice({ photoOn: true });

    await repositories.devices.updateStatus(device.id, { pendingCount: 3 });

    expect(await repositories.devices.list()).toEqual([{ ...device, pendingCount: 3 }]);
  });
});
