import { range } from 'es-toolkit';
import { createExportingCompany, setUpFlexiStandIn } from './testing/flexi-fixture';

const flexi = setUpFlexiStandIn();

async function listErrors(company) {
  return (await company.listRows()).map(row => row.exportError);
}

function answerWrites(status, body) {
  flexi.onRequest.mockImplementation(async (request, reply) =>
    request.method === 'PUT' ? reply.code(status).send(body) : undefined,
  );
}

describe('a failure of one employee', () => {
  test('exports the others and sends no wage for the one whose attendance is refused', async () => {
    const company = await createExportingCompany(flexi);
    await company.addShift(company.employeeId, '2026-05-04', '08:00', '16:00');
    for (const index of range(24)) {
      const employee = await company.addEmployee({ personalNo: `E${index}`, name: 'Jan Zeman' });
      await company.addShift(employee.id, '2026-05-04', '08:00', '16:00');
      flexi.addPerson(employee.personalNo);
    }
    flexi.findRefusal.mockImplementation((evidence, row) =>
      evidence === 'prace-mesic' && row.osoba === company.person.id
        ? 'Osoba je uzamčena.'
        : undefined,
    );

    await company.sendMonth();

    const { rows, progress } = await company.getPayroll();
    expect(rows[0]).toMatchObject({ state: 'exportFailed', exportError: 'Osoba je uzamčena.' });
    expect(progress).toEqual({ pendingCount: 0, exportedCount: 24, failedCount: 1 });
    expect(flexi.listRows('mzdova-slozka').filter(row => row.castMzd)).toHaveLength(24);
  });

  test.each([
    [[], 'unknownPersonalNo: osoba-hlavicka has 0 rows with osbCis "0142"'],
    [[{}, {}], 'duplicatePersonalNo: osoba-hlavicka has 2 rows with osbCis "0142"'],
    [
      [{ konecPomeru: '2026-04-30' }],
      'noEmployment: osbCis "0142" has no pracovni-pomer-hlavicka in 2026-05',
    ],
    [[{ hlavni: 'false' }], 'noWageComponent: osbCis "0142" has 0 HODINOVÁ MZDA rows in 2026-05'],
  ])('with the people %j reports %s', async (employments, expectedError) => {
    const company = await createExportingCompany(flexi);
    await company.addEmployee({ personalNo: '0142', name: 'Ondřej Chalupa' });
    employments.forEach(employment => flexi.addPerson('0142', employment));

    await company.sendMonth();

    expect(await listErrors(company)).toEqual([expectedError, null]);
  });

  test('writes the wage to neither of two hourly components', async () => {
    const company = await createExportingCompany(flexi);
    flexi.addRow('pracovni-pomer-hlavicka', { osoba: company.person.id, hlavni: 'true' });

    await company.sendMonth();

    expect(await listErrors(company)).toEqual([expect.stringMatching(/^duplicateWageComponent: /)]);
    expect(flexi.listRows('mzdova-slozka').filter(row => row.castMzd)).toEqual([]);
  });

  test('fails when Flexi stores another amount than it was sent', async () => {
    const company = await createExportingCompany(flexi);
    await company.addShift(company.employeeId, '2026-05-04', '08:00', '16:00');
    flexi.onRequest.mockImplementation(async () =>
      flexi.listRows('mzdova-slozka').forEach(row => Object.assign(row, { castMzd: '1500' })),
    );

    await company.sendMonth();

    expect(await listErrors(company)).toEqual([
      'readBackMismatch: expected hodiny 8 and castMzd 1600, received hodiny 8 and castMzd 1500',
    ]);
  });
});

describe('a failure of the whole export', () => {
  test('reports wrong credentials', async () => {
    const company = await createExportingCompany(flexi);

    await company.sendMonth({}, { password: 'wrong' });

    expect(await listErrors(company)).toEqual([expect.stringMatching(/^wrongCredentials: /)]);
  });

  test('reports a timeout when Flexi does not answer', async () => {
    const company = await createExportingCompany(flexi);
    flexi.onRequest.mockImplementation(() => new Promise(() => undefined));

    await company.sendMonth({}, { requestTimeoutMs: 50 });

    expect(await listErrors(company)).toEqual(['timeout: FLEXI_URL sent no reply within 50 ms']);
  });

  test('reports a dropped connection as unreachable', async () => {
    const company = await createExportingCompany(flexi);
    flexi.onRequest.mockImplementation(async request => void request.socket.destroy());

    await company.sendMonth();

    expect(await listErrors(company)).toEqual([expect.stringMatching(/^unreachable: /)]);
  });

  test('reports an unknown erpCompanyCode, and keeps it inside its path segment', async () => {
    const company = await createExportingCompany(flexi, {
      settings: { erpCompanyCode: 'x/../vltava' },
    });

    await company.sendMonth();

    expect(await listErrors(company)).toEqual([expect.stringMatching(/^unknownCompany: /)]);
  });
});

test.each([
  [402, '', 'writeApiDisabled: mzdova-slozka answered HTTP 402'],
  [403, '', 'accessDenied: mzdova-slozka answered HTTP 403'],
  [429, '', 'quotaExceeded: mzdova-slozka answered HTTP 429'],
  [503, '<html>', 'unreachable: mzdova-slozka answered HTTP 503'],
  [200, '<html>', 'unexpectedResponse: mzdova-slozka answered HTTP 200'],
  [200, { winstrom: { success: false, results: [{ error: 'Uzamčeno.' }] } }, 'Uzamčeno.'],
  [404, { winstrom: { success: 'false', message: 'Záznam\u0000chybí.' } }, 'Záznam chybí.'],
])('reports status %i with the body %j as "%s"', async (status, body, expectedError) => {
  const company = await createExportingCompany(flexi);
  answerWrites(status, body);

  await company.sendMonth();

  expect(await listErrors(company)).toEqual([expectedError]);
});
