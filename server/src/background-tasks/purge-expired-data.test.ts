import { randomUUID } from 'node:crypto';
import { buildRecord } from '@tapsheet/core/testing/entity-builders';
import { describeContract } from '../testing/describe-contract';
import { purgeExpiredData } from './purge-expired-data';

const NOW_MS = Date.parse('2026-06-15T10:00:00Z');
const NINETY_DAYS_AGO = '2026-03-17T10:00:00.000Z';
const EXPIRED_INSTANT = '2026-03-17T09:59:59.000Z';
const PURGED_FIELDS = { lat: null, lon: null, accuracyM: null, photoRef: null };

async function buildRecordWithPhoto(company, at, fields = {}) {
  const { id: employeeId } = await company.addEmployee();
  const photo = {
    id: randomUUID(),
    employeeId,
    kind: 'check',
    content: Uint8Array.of(1),
    takenAt: at,
  };
  await company.repositories.photos.insert(photo);
  return buildRecord({
    employeeId,
    at,
    lat: 50.1,
    lon: 14.4,
    accuracyM: 9,
    photoRef: photo.id,
    ...fields,
  });
}

async function addRecordWithPhoto(company, at) {
  return company.addRecord(await buildRecordWithPhoto(company, at));
}

describeContract(createCompany => {
  test('removes the photo and position of an expired record and keeps the rest', async () => {
    const company = await createCompany();
    const record = await addRecordWithPhoto(company, EXPIRED_INSTANT);

    await purgeExpiredData(company.database, NOW_MS);

    expect(await company.repositories.records.list({})).toEqual([{ ...record, ...PURGED_FIELDS }]);
    expect(await company.repositories.photos.find(record.photoRef)).toBeUndefined();
  });

  test('keeps the photo and position of a record inside the retention period', async () => {
    const company = await createCompany();
    const record = await addRecordWithPhoto(company, NINETY_DAYS_AGO);

    await purgeExpiredData(company.database, NOW_MS);

    expect(await company.repositories.records.list({})).toEqual([record]);
    expect(await company.repositories.photos.find(record.photoRef)).toBeDefined();
  });

  test("applies a company's own retentionDays and not another's", async () => {
    await createCompany();
    const company = await createCompany();
    await company.repositories.company.save({ ...company.settings, retentionDays: 365 });
    const record = await addRecordWithPhoto(company, EXPIRED_INSTANT);

    await purgeExpiredData(company.database, NOW_MS);

    expect(await company.repositories.records.list({})).toEqual([record]);
  });

  test('purges a rejected record by its receivedAt when its own time is in the future', async () => {
    const company = await createCompany();
    const { rejectedRecords, photos } = company.repositories;
    const record = await buildRecordWithPhoto(company, '2030-01-01T08:00:00.000Z', {
      receivedAt: EXPIRED_INSTANT,
    });
    await company.addRejectedRecord('futureTime', record);

    await purgeExpiredData(company.database, NOW_MS);

    expect(await rejectedRecords.list({})).toMatchObject([
      { record: { ...record, ...PURGED_FIELDS } },
    ]);
    expect(await photos.find(record.photoRef)).toBeUndefined();
  });

  test('keeps an old profile photo', async () => {
    const company = await createCompany();
    const { id: employeeId } = await company.addEmployee();
    const photo = { id: randomUUID(), employeeId, kind: 'profile', takenAt: EXPIRED_INSTANT };
    await company.repositories.photos.insert({ ...photo, content: Uint8Array.of(1) });

    await purgeExpiredData(company.database, NOW_MS);

    expect(await company.repositories.photos.find(photo.id)).toMatchObject(photo);
  });

  test('removes an expired session', async () => {
    const { admin, database, repositories } = await createCompany();
    const session = { id: randomUUID(), userId: admin.id, deviceId: null, refreshTokenHash: 'x' };
    await repositories.sessions.insert({ ...session, expiresAt: EXPIRED_INSTANT });

    await purgeExpiredData(database, NOW_MS);

    expect(await database.auth.findSession(session.id)).toBeUndefined();
  });
});
