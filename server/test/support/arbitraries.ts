import fc from 'fast-check';

const nastyTexts = [
  ...[
    '',
    ' ',
    '\0',
    'nul\0inside',
    '\ud800',
    'half a pair \udc00',
    '\u200b',
    '\u202e',
    '\\',
    '%',
    '_',
  ],
  ...[
    "'; select 1; --",
    '$1',
    '{a,b}',
    '[(*+?',
    '..',
    '__proto__',
    'constructor',
    'null',
    'NaN',
    '-1',
  ],
  ...[
    'x'.repeat(5000),
    `e${'\u0301'.repeat(400)}`,
    '👩‍👩‍👧‍👦'.repeat(40),
    'ﷺ'.repeat(40),
    'İß'.repeat(20),
  ],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
];
export const edgeTimes = [
  ...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+23:59', '1969-12-31T23:59:59.999Z'],
  ...['2027-02-30T00:00:00Z', '9999-12-31T23:59:59.999999999Z', '9999-12-31T23:59:59-23:59'],
];
export const edgeNumbers = [0, 1, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308];

const scalar = fc.oneof(
  { arbitrary: fc.constantFrom(...nastyTexts), weight: 3 },
  fc.constantFrom(...edgeTimes),
  fc.constantFrom(...edgeNumbers, null, true, undefined),
  fc.string({ unit: 'binary', maxLength: 30 }),
);

/** Anything that JSON can carry, leaning to what parsers and databases get wrong. */
export const hostileValue = fc.oneof(
  { arbitrary: scalar, weight: 5 },
  fc.array(scalar, { maxLength: 10 }),
  fc.jsonValue({ maxDepth: 3 }),
);

const markRun = `a${'\u0316\u0301'.repeat(15_000)}`;

/** Each nearly fills a request's body. */
export const oversizedValues = [
  markRun,
  [markRun],
  Array(30_000).fill(0),
  Object.fromEntries(Array.from({ length: 5000 }, (_, key) => [`k${key}`, 0])),
];

/** A valid object with up to two fields spoiled, so that most get past the first check. */
export function nearlyValid(validFields) {
  const names = Object.keys(validFields);
  const name = fc.constantFrom('unknown'.repeat(700), ...names);
  const spoiled = fc.dictionary(name, hostileValue, { maxKeys: 2 });
  return fc.tuple(fc.record(validFields), spoiled).map(([valid, bad]) => ({ ...valid, ...bad }));
}

export const asCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** Set FUZZ_SEED and FUZZ_RUNS to search further than CI does. */
export const fuzzing = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 60),
};
