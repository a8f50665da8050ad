import { buildRecord } from '../testing/timesheet-builders';
import { findDuplicateRecord } from './duplicates';

test('finds the same action 30 s earlier', () => {
  const records = [buildRecord('2026-06-01 08:00:00', 'arrival')];
  const punch = buildRecord('2026-06-01 08:00:30', 'arrival');

  const duplicate = findDuplicateRecord(punch, records);

  expect(duplicate?.id).toBe('2026-06-01 08:00:00 arrival');
});

test('finds the same action 60 s later', () => {
  const records = [buildRecord('2026-06-01 08:00:00', 'arrival')];
  const punch = buildRecord('2026-06-01 07:59:00', 'arrival');

  const duplicate = findDuplicateRecord(punch, records);

  expect(duplicate?.id).toBe('2026-06-01 08:00:00 arrival');
});

test('accepts the same action after 61 s', () => {
  const records = [buildRecord('2026-06-01 08:00:00', 'arrival')];
  const punch = buildRecord('2026-06-01 08:01:01', 'arrival');

  const duplicate = findDuplicateRecord(punch, records);

  expect(duplicate).toBeUndefined();
});

test('accepts another interruption type', () => {
  const records = [buildRecord('2026-06-01 08:00:00', 'BREAK')];
  const punch = buildRecord('2026-06-01 08:00:30', 'DOCTOR');

  const duplicate = findDuplicateRecord(punch, records);

  expect(duplicate).toBeUndefined();
});

test('accepts a repeat when another record lies between', () => {
  const records = [
    buildRecord('2026-06-01 08:00:00', 'arrival'),
    buildRecord('2026-06-01 08:00:10', 'departure'),
  ];
  const punch = buildRecord('2026-06-01 08:00:30', 'arrival');

  const duplicate = findDuplicateRecord(punch, records);

  expect(duplicate).toBeUndefined();
});

test('accepts the arrival of a job change', () => {
  const records = [
    buildRecord('2026-06-01 08:00:00', 'arrival'),
    buildRecord('2026-06-01 08:00:30', 'departure'),
  ];
  const punch = buildRecord('2026-06-01 08:00:30', 'arrival', { jobId: 'jobA' });

  const duplicate = findDuplicateRecord(punch, records);

  expect(duplicate).toBeUndefined();
});

test('ignores a manual record between two punches', () => {
  const records = [
    buildRecord('2026-06-01 08:00:00', 'arrival'),
    buildRecord('2026-06-01 08:00:10', 'departure', { source: 'manual' }),
  ];
  const punch = buildRecord('2026-06-01 08:00:30', 'arrival');

  const duplicate = findDuplicateRecord(punch, records);

  expect(duplicate?.id).toBe('2026-06-01 08:00:00 arrival');
});

test('accepts a repeat of a deleted record', () => {
  const records = [buildRecord('2026-06-01 08:00:00', 'arrival', { deleted: true })];
  const punch = buildRecord('2026-06-01 08:00:30', 'arrival');

  const duplicate = findDuplicateRecord(punch, records);

  expect(duplicate).toBeUndefined();
});

test('accepts a repeat of a manual record', () => {
  const records = [buildRecord('2026-06-01 08:00:00', 'arrival', { source: 'manual' })];
  const punch = buildRecord('2026-06-01 08:00:30', 'arrival');

  const duplicate = findDuplicateRecord(punch, records);

  expect(duplicate).toBeUndefined();
});

test('accepts a manual repeat', () => {
  const records = [buildRecord('2026-06-01 08:00:00', 'arrival')];
  const punch = buildRecord('2026-06-01 08:00:30', 'arrival', { source: 'manual' });

  const duplicate = findDuplicateRecord(punch, records);

  expect(duplicate).toBeUndefined();
});
