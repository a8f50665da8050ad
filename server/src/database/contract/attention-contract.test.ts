import { describeContract } from '../../testing/describe-contract';

const JUNE_RANGE = { fromMs: Date.parse('2026-06-01'), toMs: Date.parse('2026-07-01') };
const ONE_HOUR_LATER = '2026-06-01T07:00:00.000Z';
const OVER_ONE_HOUR_LATER = '2026-06-01T07:00:01.000Z';

describeContract(createCompany => {
  async function addRecordAndList(fields) {
    const { repositories, addEmployee, addRecord } = await createCompany();
    const record = await addRecord({ employeeId: (await addEmployee()).id, ...fields });
    return {
      record,
      records: await repositories.records.listSuspicious(JUNE_RANGE),
    };
  }

  test.each([{ flags: ['mockedPosition'] }, { source: 'mobile', receivedAt: OVER_ONE_HOUR_LATER }])(
    'lists a record with %j as suspicious',
    async fields => {
      const { record, records } = await addRecordAndList(fields);

      expect(records).toEqual([record]);
    },
  );

  test.each([
    { source: 'mobile', receivedAt: ONE_HOUR_LATER },
    { source: 'chip', receivedAt: OVER_ONE_HOUR_LATER },
    { flags: ['missingPhoto'], deleted: true },
    { flags: ['missingPhoto'], isConfirmed: true },
    { flags: ['missingPhoto'], at: '2026-07-01T00:00:00Z' },
  ])('does not list a record with %j as suspicious', async fields => {
    expect((await addRecordAndList(fields)).records).toEqual([]);
  });

  test('removes only the reviews with the given keys', async () => {
    const { repositories, addEmployee, admin } = await createCompany();
    const { attentionReviews } = repositories;
    const date = '2026-06-01';
    const review = {
      employeeId: (await addEmployee()).id,
      date,
      userId: admin.id,
      at: ONE_HOUR_LATER,
    };
    await attentionReviews.save(['first', 'second'].map(itemKey => ({ ...review, itemKey })));

    await attentionReviews.remove(['first']);

    const reviews = await attentionReviews.list({ startDate: date, endDate: date });
    expect(reviews).toMatchObject([{ itemKey: 'second' }]);
  });

  test('keeps one review of an item that is reviewed twice', async () => {
    const { repositories, addEmployee, admin } = await createCompany();
    const review = {
      itemKey: 'item',
      employeeId: (await addEmployee()).id,
      date: '2026-06-01',
      userId: admin.id,
      at: ONE_HOUR_LATER,
    };
    await repositories.attentionReviews.save([review]);

    await repositories.attentionReviews.save([review]);

    expect(
      await repositories.attentionReviews.list({ startDate: '2026-06-01', endDate: '2026-06-01' }),
    ).toEqual([review]);
  });
});
