import { cloneDeep, flattenObject, uniq } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { encodeMultipart, MULTIPART_TYPE } from './route-requests';

const STRINGS = [
  ...['', ' ', 'a\u0000b', '\ud800', '\ufffe', '💥'.repeat(15), 'x'.repeat(10_000)],
  ...['constructor', '__proto__', 'toString', "' or 1=1 --", '{a,"b}', '\\', '%', 'NaN', '1e999'],
  ...['00000000-0000-0000-0000-000000000000', '9999999999999-0'],
  ...['0000-01', '1950-01', '2099-12', '2026-02-30', '9999-12-31', '2026-06-12T24:00:60Z'],
];
const DATE_BOUNDS = ['1950-01-01', '2099-12-31'];
const INSTANT_BOUNDS = ['1950-01-01T00:00:00+23:59', '2099-12-31T23:59:59.999999999-23:59'];
const NUMBERS = [0, -1, 0.005, 5e-324, 2 ** 31, 2 ** 53, 1e308];
const STRUCTURES = [null, true, [], [null], {}, { constructor: 1, toString: 1, length: 1e9 }];

/** JSON texts, some of which `JSON.stringify` cannot produce. */
const jsonArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.constantFrom(
      ...[...STRINGS, ...NUMBERS, ...STRUCTURES].map(value => JSON.stringify(value)),
    ),
  },
  fc.constantFrom(
    '1e999',
    '{"__proto__":{"role":"admin"}}',
    '['.repeat(20_000) + ']'.repeat(20_000),
    `[${'0,'.repeat(600)}0]`,
    `[${'0,'.repeat(30_000)}0]`,
  ),
  fc.json({ maxDepth: 2 }),
);
const textArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(...STRINGS, ...NUMBERS.map(String)) },
  fc.string({ unit: 'binary' }),
);
const bytesArbitrary = fc.uint8Array().map(bytes => Buffer.from(bytes));
const contentTypeArbitrary = fc.constantFrom(
  ...['application/json', 'application/json; charset=utf-16', 'text/plain', 'image/jpeg', ';'],
  ...['application/x-www-form-urlencoded', 'multipart/form-data', MULTIPART_TYPE],
);

/** Returns the dotted path of each value in `body`, arrays and objects included. */
function listPaths(body) {
  const leafPaths = Object.keys(flattenObject(body)).map(path => path.split('.'));
  return uniq(
    leafPaths.flatMap(keys => keys.map((_, index) => keys.slice(0, index + 1).join('.'))),
  );
}

function mutateBody(body) {
  return fc
    .tuple(fc.constantFrom(...listPaths(body), 'constructor'), jsonArbitrary)
    .map(([path, json]) => {
      const template = JSON.stringify(set(cloneDeep(body), path, 'PLACEHOLDER'));
      return { payload: template.replace('"PLACEHOLDER"', () => json) };
    });
}

function mutateParams(params) {
  const segmentArbitrary = fc.oneof(
    { weight: 8, arbitrary: textArbitrary.map(text => encodeURIComponent(text.toWellFormed())) },
    fc.constantFrom('%', '%ED%A0%80'),
  );
  return fc
    .tuple(fc.constantFrom(...Object.keys(params)), segmentArbitrary)
    .map(([name, segment]) => ({ params: { ...params, [name]: segment } }));
}

function mutateQuery(query) {
  return fc
    .tuple(
      fc.constantFrom(...Object.keys(query), '__proto__'),
      fc.array(textArbitrary, { maxLength: 2 }),
    )
    .map(([name, values]) => ({
      query: [
        ...Object.entries(query).filter(([key]) => key !== name),
        ...values.map(value => [name, value]),
      ],
    }));
}

function mutateFile({ field }) {
  const signatureArbitrary = fc.constantFrom('', 'ffd8ff', '504b0304', 'd0cf11e0', 'fffe');
  const content = fc
    .tuple(signatureArbitrary, bytesArbitrary)
    .map(([signature, bytes]) => Buffer.concat([Buffer.from(signature, 'hex'), bytes]));
  return fc.record({ file: fc.record({ field: fc.constantFrom(field, 'constructor'), content }) });
}

/** Sends the payload whole, truncated or as random bytes, under any content type. */
function mutateEncoding({ body = {}, file }) {
  const payload = file ? encodeMultipart(file) : Buffer.from(JSON.stringify(body));
  return fc.record({
    payload: fc.oneof(
      fc.constant(payload),
      fc.nat(payload.length).map(length => payload.subarray(0, length)),
      bytesArbitrary,
    ),
    headers: fc.record({ 'content-type': contentTypeArbitrary }, { requiredKeys: [] }),
  });
}

const headerArbitrary = fc
  .tuple(
    fc.constantFrom('authorization', 'x-forwarded-for'),
    fc.string({ maxLength: 8_000, size: 'max' }),
  )
  .map(([name, value]) => ({ headers: { [name]: value } }));

/** Returns an arbitrary of `request` with one part replaced. */
export function mutateRequest(request) {
  const { body, params, query, file } = request;
  const mutations = [
    body && { weight: 12, arbitrary: mutateBody(body) },
    params && { weight: 4, arbitrary: mutateParams(params) },
    query && { weight: 8, arbitrary: mutateQuery(query) },
    file && { weight: 4, arbitrary: mutateFile(file) },
    { weight: file ? 12 : 2, arbitrary: mutateEncoding(request) },
    headerArbitrary,
  ];
  return fc.oneof(...mutations.filter(Boolean)).map(mutation => ({ ...request, ...mutation }));
}

function listExtremeValues(validValue) {
  if (typeof validValue === 'number') {
    return NUMBERS;
  }
  if (!/^\d{4}-\d\d-\d\d/.test(validValue)) {
    return [];
  }
  return validValue.includes('T') ? INSTANT_BOUNDS : DATE_BOUNDS;
}

/**
 * Returns each extreme number, date and instant with the path of each such field of `body`. These
 * can pass validation, and random mutations seldom pair them with the right field.
 */
export function listExtremeFields(body = {}) {
  return Object.entries(flattenObject(body)).flatMap(([path, validValue]) =>
    listExtremeValues(validValue).map(value => ({ path, value })),
  );
}
