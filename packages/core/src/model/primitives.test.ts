import { instantSchema, nameSchema } from './primitives';

test.each([
  '2026-06-01T05:00:00Z',
  '2026-06-01T07:00:00.000000+02:00',
  '2026-06-01T07:00+02:00',
  '2026-06-01T07:00:00+0200',
])('reads the instant %s', text => {
  expect(instantSchema.parse(text)).toBe('2026-06-01T05:00:00.000Z');
});

test.each([
  '2026-06-01T07:00:00',
  '2026-06-01',
  '2026-02-30T07:00Z',
  '2100-01-01T07:00Z',
  '1950-01-01T00:00+01:00',
])('refuses the instant %s', text => {
  expect(instantSchema.safeParse(text).success).toBe(false);
});

test.each([0x0, 0x1b, 0xd800, 0xffff])('refuses a name with the code unit %i', codeUnit => {
  expect(nameSchema.safeParse(`Jana${String.fromCharCode(codeUnit)}`).success).toBe(false);
});
