import { createExportingCompany, setUpFlexiStandIn } from './testing/flexi-fixture';

const APRIL = { month: '2026-04' };
const MAY = { month: '2026-05' };

const flexi = setUpFlexiStandIn();

function listStoredPeriods() {
  return flexi
    .listRows('nepritomnost')
    .map(({ platiOd, platiDo, hodin1Den }) => `${platiOd} ${platiDo} ${hodin1Den}`.trim())
    .sort();
}

test('writes a sickness as one row of calendar days', async () => {
  const company = await createExportingCompany(flexi);
  await company.addTypeAbsence('SICK', '2026-05-02', '2026-05-17');

  await company.sendMonth();

  expect(flexi.listRows('nepritomnost')).toMatchObject([
    { cisMzdSloz: 'code:NEMOC', platiOd: '2026-05-02', platiDo: '2026-05-17', hodin1Den: '' },
  ]);
});

test('gives the hours of a partly worked first day', async () => {
  const company = await createExportingCompany(flexi);
  await company.addShift(company.employeeId, '2026-05-04', '08:00', '11:00');
  await company.addTypeAbsence('SICK', '2026-05-04', '2026-05-06');

  await company.sendMonth();

  expect(listStoredPeriods()).toEqual(['2026-05-04 2026-05-06 5']);
});

test('omits a fully worked day from an absence', async () => {
  const company = await createExportingCompany(flexi);
  await company.addShift(company.employeeId, '2026-05-05', '08:00', '16:00');
  await company.addTypeAbsence('SICK', '2026-05-04', '2026-05-06');

  await company.sendMonth();

  expect(listStoredPeriods()).toEqual(['2026-05-04 2026-05-04', '2026-05-06 2026-05-06']);
});

test('writes each half day as its own row', async () => {
  const company = await createExportingCompany(flexi);
  await company.addTypeAbsence('SICK', '2026-05-14', '2026-05-17', { isHalfDay: true });

  await company.sendMonth();

  expect(listStoredPeriods()).toEqual(['2026-05-14 2026-05-14 4', '2026-05-15 2026-05-15 4']);
});

describe('an absence that crosses months', () => {
  test.each([[[APRIL, MAY]], [[MAY, APRIL]], [[APRIL, MAY, APRIL]]])(
    'is one row after the exports %j',
    async scopes => {
      const company = await createExportingCompany(flexi);
      await company.addTypeAbsence('SICK', '2026-04-27', '2026-05-12');

      for (const scope of scopes) {
        await company.sendMonth(scope);
      }

      expect(listStoredPeriods()).toEqual(['2026-04-27 2026-05-12']);
    },
  );

  test('keeps its April days when its May days are removed after a reopen', async () => {
    const company = await createExportingCompany(flexi);
    const absence = await company.addTypeAbsence('SICK', '2026-04-27', '2026-05-12');
    await company.sendMonth(APRIL);
    await company.sendMonth(MAY);
    await company.reopenMonth(MAY);
    await company.repositories.absences.save([{ ...absence, endDate: '2026-04-30' }]);

    await company.sendMonth(MAY);

    expect(listStoredPeriods()).toEqual(['2026-04-27 2026-04-30']);
  });
});

test('does not write to an absence that ended with the month before', async () => {
  const company = await createExportingCompany(flexi);
  await company.addTypeAbsence('SICK', '2026-04-27', '2026-04-30');
  await company.sendMonth(APRIL);
  flexi.findRefusal.mockImplementation(evidence =>
    evidence === 'nepritomnost' ? 'Období je uzamčeno.' : undefined,
  );

  await company.sendMonth(MAY);

  expect(await company.listRows()).toMatchObject([{ state: 'exported' }]);
});

test('keeps an absence of the month before whose start was corrected in Flexi', async () => {
  const company = await createExportingCompany(flexi);
  await company.addTypeAbsence('SICK', '2026-04-27', '2026-04-30');
  await company.sendMonth(APRIL);
  flexi.listRows('nepritomnost')[0].platiOd = '2026-04-25';

  await company.sendMonth(MAY);

  expect(listStoredPeriods()).toEqual(['2026-04-25 2026-04-30']);
});
