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

describe('Flexi settings', () => {
  const environment = { DATABASE_URL: 'postgres://localhost/tapsheet', JWT_SECRET: 'x'.repeat(32) };

  test('refuses FLEXI_URL without its credentials', () => {
    const flexi = { FLEXI_URL: 'https://flexi.example', FLEXI_USERNAME: 'tapsheet' };

    expect(() => parseConfig(serverConfigSchema, { ...environment, ...flexi })).toThrow(
      'FLEXI_URL must be set together with FLEXI_USERNAME and FLEXI_PASSWORD',
    );
  });

  test.each(['https://user:secret@flexi.example', 'https://flexi.example/c/vltava'])(
    'refuses %s, which is more than an origin',
    FLEXI_URL => {
      const flexi = { FLEXI_URL, FLEXI_USERNAME: 'tapsheet', FLEXI_PASSWORD: 'secret' };

      expect(() => parseConfig(serverConfigSchema, { ...environment, ...flexi })).toThrow(
        'FLEXI_URL must be an origin',
      );
    },
  );
});
