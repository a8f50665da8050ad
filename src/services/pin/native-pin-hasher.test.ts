import { nativePinHasher } from './native-pin-hasher';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('../../specs/NativeSystem', () => ({
  NativeSystem: {
    deriveKey: async (password, salt, iterationCount) =>
      jest
        .requireActual('node:crypto')
        .pbkdf2Sync(password, salt, iterationCount, 32, 'sha256')
        .toString('hex'),
  },
}));

// RFC 7914, section 11: password "passwd", salt "salt", one iteration.
const RFC_KEY = '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc';

test.each([
  ['482913', true],
  ['482914', false],
])('verifies %s against the hash of 482913 as %s', async (pin, expectedResult) => {
  const pinHash = await nativePinHasher.hashPin('482913');

  expect(await nativePinHasher.verifyPin(pin, pinHash)).toBe(expectedResult);
});

test('salts each hash differently', async () => {
  expect(await nativePinHasher.hashPin('482913')).not.toBe(await nativePinHasher.hashPin('482913'));
});

test('takes the salt and iteration count from the hash', async () => {
  expect(await nativePinHasher.verifyPin('passwd', `pbkdf2-sha256:1:salt:${RFC_KEY}`)).toBe(true);
});

test.each(['', 'md5:1:salt:', 'pbkdf2-sha256:0:salt:', 'pbkdf2-sha256:99999999999:salt:'])(
  'resolves false for the hash prefix "%s"',
  async prefix => {
    expect(await nativePinHasher.verifyPin('passwd', `${prefix}${RFC_KEY}`)).toBe(false);
  },
);
