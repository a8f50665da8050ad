import { randomUUID } from 'node:crypto';
import { describeContract } from '../../testing/describe-contract';

const INSTANT = '2026-06-02T06:00:00.000Z';

describeContract(createCompany => {
  test.each([
    { kind: 'absence', startDate: '2026-07-02', endDate: '2026-07-07', isHalfDay: false },
    { kind: 'correction', recordId: null, type: 'interruptionStart', at: INSTANT, deleted: false },
  ])('returns a request of kind $kind as it was saved', async fields => {
    const { repositories, addEmployee, types } = await createCompany();
    const request = {
      ...fields,
      id: randomUUID(),
      employeeId: (await addEmployee()).id,
      interruptionTypeId: types.HOLIDAY.id,
      reason: 'Dovolená',
      state: 'open',
      createdAt: INSTANT,
      decidedAt: null,
      decidedByUserId: null,
      decisionNote: null,
    };

    await repositories.approvalRequests.save([request]);

    expect(await repositories.approvalRequests.list({ states: ['open'] })).toEqual([request]);
  });

  test("lists only the employee's own balance adjustments", async () => {
    const { repositories, addEmployee, admin } = await createCompany();
    const fields = {
      month: '2026-06',
      minutes: -90,
      reason: 'Proplaceno',
      userId: admin.id,
      at: INSTANT,
    };
    const adjustment = { ...fields, id: randomUUID(), employeeId: (await addEmployee()).id };
    const otherAdjustment = { ...fields, id: randomUUID(), employeeId: (await addEmployee()).id };

    await repositories.balanceAdjustments.insert([adjustment, otherAdjustment]);

    expect(await repositories.balanceAdjustments.list(adjustment.employeeId)).toEqual([adjustment]);
  });
});
