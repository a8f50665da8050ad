import { buildAbsence } from '../testing/timesheet-builders';
import { findOverlappingAbsence } from './absence-overlap';

test('finds an absence that shares its last date', () => {
  const otherAbsences = [buildAbsence('HOLIDAY', '2026-06-01', { endDate: '2026-06-03' })];
  const absence = buildAbsence('SICK', '2026-06-03');

  const overlap = findOverlappingAbsence(absence, otherAbsences);

  expect(overlap?.id).toBe('2026-06-01 HOLIDAY');
});

test('accepts an adjacent absence', () => {
  const otherAbsences = [buildAbsence('HOLIDAY', '2026-06-01', { endDate: '2026-06-03' })];
  const absence = buildAbsence('SICK', '2026-06-04');

  const overlap = findOverlappingAbsence(absence, otherAbsences);

  expect(overlap).toBeUndefined();
});

test('finds a whole day under a half day', () => {
  const otherAbsences = [buildAbsence('HOLIDAY', '2026-06-01')];
  const absence = buildAbsence('SICK', '2026-06-01', { isHalfDay: true });

  const overlap = findOverlappingAbsence(absence, otherAbsences);

  expect(overlap?.id).toBe('2026-06-01 HOLIDAY');
});

test('finds a half day under a whole day', () => {
  const otherAbsences = [buildAbsence('HOLIDAY', '2026-06-01', { isHalfDay: true })];
  const absence = buildAbsence('SICK', '2026-06-01');

  const overlap = findOverlappingAbsence(absence, otherAbsences);

  expect(overlap?.id).toBe('2026-06-01 HOLIDAY');
});

test('accepts two half days on each date', () => {
  const otherAbsences = [
    buildAbsence('HOLIDAY', '2026-06-01', { isHalfDay: true }),
    buildAbsence('TOIL', '2026-06-02', { isHalfDay: true }),
  ];
  const absence = buildAbsence('SICK', '2026-06-01', { endDate: '2026-06-03', isHalfDay: true });

  const overlap = findOverlappingAbsence(absence, otherAbsences);

  expect(overlap).toBeUndefined();
});

test('finds a conflict for a third half day', () => {
  const otherAbsences = [
    buildAbsence('HOLIDAY', '2026-06-01', { isHalfDay: true }),
    buildAbsence('TOIL', '2026-06-01', { isHalfDay: true }),
  ];
  const absence = buildAbsence('SICK', '2026-06-01', { isHalfDay: true });

  const overlap = findOverlappingAbsence(absence, otherAbsences);

  expect(overlap?.id).toBe('2026-06-01 HOLIDAY');
});

test('ignores the stored version of the same absence', () => {
  const otherAbsences = [buildAbsence('HOLIDAY', '2026-06-01')];
  const absence = buildAbsence('HOLIDAY', '2026-06-01', { endDate: '2026-06-03' });

  const overlap = findOverlappingAbsence(absence, otherAbsences);

  expect(overlap).toBeUndefined();
});

test('ignores a deleted absence', () => {
  const otherAbsences = [buildAbsence('HOLIDAY', '2026-06-01', { deleted: true })];
  const absence = buildAbsence('SICK', '2026-06-01');

  const overlap = findOverlappingAbsence(absence, otherAbsences);

  expect(overlap).toBeUndefined();
});
