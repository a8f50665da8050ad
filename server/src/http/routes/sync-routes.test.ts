import { MAX_PHOTO_BYTES } from '@tapsheet/core/model/photo';
import { JPEG } from '@tapsheet/core/testing/entity-builders';
import {
  addPunchTeam,
  listRecordStatuses,
} from '@tapsheet/core/use-cases/punches/testing/punch-team';
import { range } from 'es-toolkit';
import { waitForBlockedStatements } from '../../testing/database-faults';
import { setUpSuiteDatabase } from '../../testing/suite-database';
import { createTestServer } from '../../testing/test-server';

const suite = setUpSuiteDatabase();
let server;
let team;
let terminalClient;

beforeEach(async () => {
  server = await createTestServer({ database: suite.database });
  team = await addPunchTeam(server.company);
  terminalClient = await server.createTerminalClient(team.terminal);
});

async function postRecords(records) {
  const response = await terminalClient.post('/records', { records });
  return listRecordStatuses(response.json());
}

function postPhoto(recordId, content) {
  return terminalClient.postFile(`/records/${recordId}/photo`, 'photo', content);
}

/** Blocks each request at the employee's lock, in order, and then releases the lock. */
async function runConcurrently(requestFunctions) {
  const responses = [];
  await team.repositories.runInTransaction(async ({ employees }) => {
    await employees.lock([team.employee.id]);
    for (const sendRequest of requestFunctions) {
      responses.push(Promise.resolve(sendRequest()));
      await waitForBlockedStatements(suite, responses.length);
    }
  });
  return Promise.all(responses);
}

describe('POST /records', () => {
  test('stores the well-formed records of a batch with malformed ones', async () => {
    const statuses = await postRecords([7, { id: '\u0000' }, team.buildPunch()]);

    expect(statuses).toEqual(['invalidInput', 'invalidInput', 'stored']);
  });

  test('stores the extreme numbers that a position may have', async () => {
    const position = { lat: Number.MIN_VALUE, lon: -180, accuracyM: Number.MAX_VALUE };

    expect(await postRecords([team.buildPunch('06-15 08:00:00', position)])).toEqual(['stored']);
  });

  test('answers an empty batch with no results', async () => {
    expect(await postRecords([])).toEqual([]);
  });

  test('refuses more than 500 records', async () => {
    const records = range(501).map(() => team.buildPunch());

    const response = await terminalClient.post('/records', { records });

    expect([response.statusCode, await team.listRecords()]).toEqual([400, []]);
  });
});

describe('concurrent requests', () => {
  const closeMay = () => server.adminClient.post('/months/2026-05/close', { acceptWarnings: true });
  const postMayShift = () =>
    postRecords([
      team.buildPunch('05-15 08:00:00'),
      team.buildPunch('05-15 16:00:00', { type: 'departure' }),
    ]);

  test('store the same batch once', async () => {
    const batch = [team.buildPunch()];

    const results = await runConcurrently([() => postRecords(batch), () => postRecords(batch)]);

    expect(results).toEqual([['stored'], ['duplicate']]);
  });

  test('store one of two arrivals within 60 s', async () => {
    const results = await runConcurrently([
      () => postRecords([team.buildPunch('06-15 08:00:00')]),
      () => postRecords([team.buildPunch('06-15 08:00:30')]),
    ]);

    expect(results).toEqual([['stored'], ['duplicate']]);
  });

  test('reject a punch that waited for a month close', async () => {
    const [, statuses] = await runConcurrently([closeMay, postMayShift]);

    expect(statuses).toEqual(['monthClosed', 'monthClosed']);
  });

  test('count a punch for which a month close waited', async () => {
    await runConcurrently([postMayShift, closeMay]);

    expect(await team.repositories.closedMonths.listSummaries({})).toMatchObject([{ workedH: 8 }]);
  });
});

describe('rejected records', () => {
  let punch;

  beforeEach(async () => {
    punch = team.buildPunch();
    await team.changeEmployee({ archivedAt: '2026-06-10T00:00:00.000Z' });
    await postRecords([punch]);
  });

  test('are listed with their ids', async () => {
    const response = await server.adminClient.get('/rejected-records');

    expect(response.json().items).toMatchObject([{ id: punch.id, errorCode: 'employeeArchived' }]);
  });

  test.each([
    ['apply', 'applied'],
    ['dismiss', 'dismissed'],
  ])('answer /%s with the state %s', async (action, state) => {
    const response = await server.adminClient.post(`/rejected-records/${punch.id}/${action}`);

    expect(response.json()).toMatchObject({ state });
  });
});

describe('photos', () => {
  test.each(['/records/:id/photo', '/photos/:photoRef'])('GET %s returns the JPEG', async path => {
    const { id } = await team.addPunch('06-15 08:00', 'arrival');
    const { photoRef } = (await postPhoto(id, JPEG)).json();

    const response = await server.adminClient.get(
      path.replace(':id', id).replace(':photoRef', photoRef),
    );

    expect([response.headers['content-type'], response.rawPayload]).toEqual(['image/jpeg', JPEG]);
  });

  test('an upload over the size limit is refused', async () => {
    const { id } = await team.addPunch('06-15 08:00', 'arrival');

    const response = await postPhoto(id, Buffer.concat([JPEG], MAX_PHOTO_BYTES + 1));

    expect(response.statusCode).toBe(413);
  });
});

describe('GET /sync/changes', () => {
  test('returns a punch that was stored after the bootstrap', async () => {
    const { cursor } = (await terminalClient.get('/sync/bootstrap')).json();
    const punch = team.buildPunch();
    await postRecords([punch]);

    const response = await terminalClient.get(`/sync/changes?cursor=${cursor}&pendingCount=2`);

    expect(response.json().records).toMatchObject([{ id: punch.id }]);
  });

  test.each(['cursor=yesterday', 'cursor=1-1&rejectedIds=abc'])('refuses %s', async query => {
    const response = await terminalClient.get(`/sync/changes?${query}`);

    expect(response.statusCode).toBe(400);
  });
});
