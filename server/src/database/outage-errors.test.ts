import { DatabaseError } from 'pg';
import { isDatabaseOutage } from './outage-errors';

const buildDatabaseError = code => Object.assign(new DatabaseError('', 0, 'error'), { code });

test.each([
  ['a refused connection', Object.assign(new AggregateError([]), { code: 'ECONNREFUSED' })],
  ['an exhausted pool', new Error('timeout exceeded when trying to connect')],
  ['a full disk', buildDatabaseError('53100')],
])('counts %s as an outage', (_, error) => {
  expect(isDatabaseOutage(error)).toBe(true);
});

test.each([
  ['a violated constraint', buildDatabaseError('23514')],
  ['a defect', new TypeError('value is undefined')],
])('does not count %s as an outage', (_, error) => {
  expect(isDatabaseOutage(error)).toBe(false);
});
