import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep.js';
import isObject from 'lodash/isObject.js';
import set from 'lodash/set.js';

const MAX_MUTATION_COUNT = 2;
const COMMON_HEADER_NAMES = [
  'Authorization',
  'Content-Type',
  'Content-Encoding',
  'Accept',
  'Accept-Encoding',
  'X-App-Url',
  'X-Forwarded-For',
];

const PROTOTYPE_KEYS = ['constructor', '__proto__', 'toString', 'hasOwnProperty'];
const NUMERIC_TEXTS = ['0', '-1', '1/0', '0/0', '1e999', 'NaN', '0.0000001', '9'.repeat(40)];
const SYNTAX_TEXTS = ["'", '"', '\\', '%', '%E0%A4%A', '(', '[a-', '$1', '{}', 'null', ':*', '&|!'];
const UNICODE_TEXTS = [
  '\0',
  '\ud800',
  '\u202eabc',
  '\u200b',
  '\u0301',
  'İß',
  '١٢٣',
  '½',
  '👩‍👩‍👧',
  '™',
];
const ID_TEXTS = [
  '00000000-0000-0000-0000-000000000000',
  '99999999999999_ffffffff-ffff-ffff-ffff-ffffffffffff',
];
const LONG_TEXTS = ['x'.repeat(499), 'ﷺ'.repeat(400), 'a '.repeat(240), 'x'.repeat(20_000)];

const textArbitrary = fc.oneof(
  fc.constantFrom('', ' ', '\r\n', '0000-00-00', '9999-12-31', ...ID_TEXTS, ...LONG_TEXTS),
  fc.constantFrom(...PROTOTYPE_KEYS),
  fc.constantFrom(...NUMERIC_TEXTS),
  fc.constantFrom(...SYNTAX_TEXTS),
  fc.constantFrom(...UNICODE_TEXTS),
  fc.string({ unit: 'binary' }),
);
const urlTextArbitrary = textArbitrary.map((text) => text.toWellFormed());

const numberArbitrary = fc.constantFrom(0, -1, 0.5, 1e-7, 5e-324, 2 ** 31, 2 ** 53, 1e308, -1e308);

const structureArbitrary = fc
  .constantFrom(
    'null',
    'true',
    '[]',
    '[null]',
    '{}',
    '{"length":1e9}',
    '{"toString":1,"valueOf":1}',
    '{"__proto__":{"isPolluted":true}}',
    '{"constructor":{"prototype":{"isPolluted":true}}}',
    buildNestedJson(100),
  )
  .map((json) => JSON.parse(json));

/** The replacement values for each part of a sample. `undefined` removes a body field. */
const VALUE_ARBITRARIES = {
  params: urlTextArbitrary,
  query: fc.oneof(urlTextArbitrary, fc.array(urlTextArbitrary, { maxLength: 2 })),
  headers: fc.constantFrom(
    '',
    'Bearer ÿ',
    'gzip',
    'application/json; charset=utf-7',
    btoa('{"kid":{},"signature":[]}'),
    'x'.repeat(20_000),
    ...PROTOTYPE_KEYS,
    ...SYNTAX_TEXTS,
  ),
  body: fc.oneof(
    { arbitrary: textArbitrary, weight: 8 },
    { arbitrary: numberArbitrary, weight: 3 },
    { arbitrary: structureArbitrary, weight: 3 },
    fc.constant(undefined),
  ),
};

export const MALFORMED_JSON_BODIES = [
  '',
  '{"a":',
  'null',
  '[]',
  Buffer.from([0x7b, 0xff, 0xfe, 0x7d]),
  '{"__proto__":{"isPolluted":true},"constructor":1,"toJSON":1}',
  buildNestedJson(20_000),
];

export function buildNestedJson(depth) {
  return '['.repeat(depth) + ']'.repeat(depth);
}

function listNestedPaths(value, path) {
  if (!isObject(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listNestedPaths(child, [...path, key]),
  ]);
}

/** The path in `sample` of every input that `route` reads. */
export function listInputPaths(route, sample) {
  return [
    ...Object.keys(route.query?.shape ?? {}).map((name) => ['query', name]),
    ...['params', 'headers', 'body'].flatMap((part) => listNestedPaths(sample[part], [part])),
  ];
}

export function listCommonHeaderPaths() {
  return COMMON_HEADER_NAMES.map((name) => ['headers', name]);
}

/** Generates lists of `{path, value}` for `applyMutations`. */
export function createMutationsArbitrary(paths) {
  const mutationArbitrary = fc
    .constantFrom(...paths)
    .chain((path) => fc.record({ path: fc.constant(path), value: VALUE_ARBITRARIES[path[0]] }));
  return fc.noBias(fc.array(mutationArbitrary, { minLength: 1, maxLength: MAX_MUTATION_COUNT }));
}

export function applyMutations(sample, mutations) {
  const mutatedSample = cloneDeep(sample);
  for (const { path, value } of mutations) {
    set(mutatedSample, path, cloneDeep(value));
  }
  return mutatedSample;
}
