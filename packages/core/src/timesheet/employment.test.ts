import { buildTerm } from '../testing/entity-builders';
import { getMonthCentreId, isEmployedInMonth } from './employment';

const TERMS = [
  buildTerm({ centreId: 'centreA' }),
  buildTerm({ validFrom: '2026-06-20', centreId: 'centreB' }),
] as const;

test.each([
  ['2026-05', false],
  ['2026-06', true],
  ['2026-07', true],
  ['2026-08', false],
])('employment from 30 June to 1 July includes %s: %s', (month, expected) => {
  const employee = { employedFrom: '2026-06-30', employedUntil: '2026-07-01' };

  expect(isEmployedInMonth(employee, month)).toBe(expected);
});

test('assigns a month to the centre of its last day', () => {
  expect(getMonthCentreId({ employedUntil: null, terms: TERMS }, '2026-06')).toBe('centreB');
});

test('assigns the last month to the centre of employedUntil', () => {
  expect(getMonthCentreId({ employedUntil: '2026-06-19', terms: TERMS }, '2026-06')).toBe(
    'centreA',
  );
});
