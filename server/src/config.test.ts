import { parseConfig, serverConfigSchema } from './config';

test('names every missing setting in one line', () => {
  expect(() => parseConfig(serverConfigSchema, { JWT_SECRET: '' })).toThrow(
    'DATABASE_URL is required; JWT_SECRET is required',
  );
});

test('refuses a short JWT_SECRET', () => {
  const environment = { DATABASE_URL: 'postgres://localhost/tapsheet', JWT_SECRET: 'short' };

  expect(() => parseConfig(serverConfigSchema, environment)).toThrow(
    'JWT_SECRET must have at least 32 characters',
  );
});
