import fc from 'fast-check';

// Generators that take a well-formed request and spoil one part of it.

const anyOf = values => fc.constantFrom(...values);

// JSON.stringify cannot write these, so they travel as markers until `toJson`.
const RAW_JSON = {
  '<overflow>': '1e999',
  '<minus zero>': '-0',
  '<long digits>': '9'.repeat(400),
  '<deep list>': '['.repeat(30_000) + ']'.repeat(30_000),
  '<deep object>': `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
  '<prototype>': '{"__proto__":{"a":1},"constructor":{"prototype":1}}',
};

export const toJson = value =>
  JSON.stringify(value)?.replace(
    /"(<[a-z ]+>)"/g,
    (quoted, marker) => RAW_JSON[marker] ?? quoted,
  );

const EDGES = [2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 32, 2 ** 53 - 1, 2 ** 63];
const FRACTIONS = [0, 0.5, 5e-324, 1e-310, 1e-50, 1e-7, 1e39, 1.7e308];
const NUMBERS = [1, 90, 180, ...EDGES, ...FRACTIONS].flatMap(n => [n, -n]);
const PIECES = [
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '\udc00x',
    '\r\n',
    '\u202e',
    '\u200b',
    '\ufeff',
    '\uffff',
  ],
  ...[
    '%',
    '@',
    '_',
    '\\',
    "'",
    '"',
    '*',
    ':*',
    '&|!()',
    'NEAR(',
    '{a,b}',
    '$1',
    '?',
    '.',
    '..',
    '/',
  ],
  ...[
    '{{max}}',
    '$t(refusal.limit)',
    '<b>',
    '__proto__',
    'constructor',
    'toString',
  ],
  ...[
    '🪁',
    'ﷺ',
    '㎡',
    'İ',
    'e\u0301',
    '\u0301',
    '風',
    '٣',
    'kite',
    '9m',
    '1.',
    "5'4",
    '0x1f',
  ],
  ...['NaN', 'Infinity', 'null', '9223372036854775808', '999999999999999'],
];
const TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999Z'];

const piece = anyOf(PIECES);
const text = fc.oneof(
  piece,
  fc.array(piece, { maxLength: 12 }).map(pieces => pieces.join(' ')),
  fc.string({ unit: 'binary' }),
  anyOf([...NUMBERS.map(String), ...TIMES]),
);
const repeatedTo = length =>
  piece.map(part => part.repeat(Math.floor(length / (part.length || 1))));
const anyValue = fc.oneof(
  text,
  anyOf([2001, 20_000, 100_000]).chain(repeatedTo),
  anyOf(NUMBERS),
  anyOf([
    undefined,
    null,
    true,
    [],
    {},
    [null],
    [[]],
    { toString: 1, length: 1e9 },
  ]),
  anyOf(Object.keys(RAW_JSON)),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The outermost values that a JSON schema allows, which get past validation. */
function extremeOf(schema, sample) {
  const { type, anyOf: options, maxLength = 100, maxItems = 40 } = schema;
  if (options) {
    return anyOf(options).chain(option => extremeOf(option, sample));
  }
  if (schema.enum) {
    return anyOf(schema.enum);
  }
  if (type === 'number' || type === 'integer') {
    const { minimum = -Infinity, maximum = Infinity } = schema;
    return anyOf(NUMBERS.map(n => Math.min(Math.max(n, minimum), maximum)));
  }
  if (type === 'array') {
    const item = extremeOf(schema.items, sample?.[0]);
    return fc.array(item, { maxLength: maxItems, size: 'max' });
  }
  if (type === 'object') {
    return withFieldChanged(schema, sample, extremeOf);
  }
  return type === 'string'
    ? fc.oneof(
        text,
        repeatedTo(maxLength),
        piece.map(part => `${sample ?? 'Kite '}${part}`),
      )
    : anyOf([null, true, false]);
}

function wrongOf(schema, sample) {
  if (Array.isArray(sample)) {
    return fc.oneof(anyValue, fc.tuple(wrongOf(schema.items, sample[0])));
  }
  const inner = schema.anyOf?.[0] ?? schema;
  return inner.properties
    ? fc.oneof(anyValue, withFieldChanged(inner, sample, wrongOf))
    : anyValue;
}

const withFieldChanged = ({ properties = { unknown: {} } }, sample, valueOf) =>
  anyOf(Object.keys(properties)).chain(name =>
    valueOf(properties[name], sample?.[name]).map(value => ({
      ...sample,
      [name]: value,
    })),
  );

/** `sample` with one field of its JSON schema wrong, or with up to three at an extreme. */
export function spoiledFields(schema, sample) {
  const extreme = from => withFieldChanged(schema, from, extremeOf);
  return fc.oneof(
    withFieldChanged(schema, sample, wrongOf),
    extreme(sample),
    extreme(sample),
    extreme(sample).chain(extreme).chain(extreme),
  );
}

/** `bytes` cut short, or with something put in or over them. */
export const spoiledBytes = bytes =>
  fc
    .tuple(
      fc.noBias(fc.nat(bytes.length)),
      anyOf([0, 1, 4, Infinity]),
      fc.uint8Array({ maxLength: 4 }),
    )
    .map(([at, dropped, added]) =>
      Buffer.concat([
        bytes.subarray(0, at),
        added,
        bytes.subarray(at + dropped),
      ]),
    );

// Half a surrogate pair has no escape, so its bytes are written as they would be.
const escape = value =>
  (typeof value === 'string' ? value : String(toJson(value)))
    .split(/(\p{Surrogate})/u)
    .map((part, index) => (index % 2 ? '%ED%A0%80' : encodeURIComponent(part)))
    .join('');

export const toQuery = (query = {}) =>
  Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, values]) =>
      [values].flat().map(value => `${name}=${escape(value)}`),
    )
    .join('&');

const BROKEN_ESCAPES = [
  '%',
  '%zz',
  '%E0%A4%A',
  '%C0%AF',
  '%00',
  '%2e%2e%2f',
  '%25',
];

export const spoiledSegment = fc.oneof(
  text.map(escape),
  anyOf([101, 300, 20_000]).chain(repeatedTo).map(escape),
  anyOf(BROKEN_ESCAPES),
  anyOf(EDGES.map(BigInt).map(String)),
);

/** What to append to a query string that has these parameters. */
export const spoiledQueryEnd = names =>
  fc
    .tuple(
      anyOf([...names, '__proto__', 'a[b]', '', '%']),
      anyOf(['', '1', ...BROKEN_ESCAPES]),
      anyOf([1, 2, 500]),
    )
    .map(([name, value, times]) => `&${name}=${value}`.repeat(times));

const HEADERS = {
  'content-type': [
    'text/plain',
    'application/xml',
    'application/x-www-form-urlencoded',
    'application/json; charset=utf-16',
    'multipart/form-data',
    'multipart/form-data; boundary=other',
    ';',
  ],
  'content-encoding': ['gzip'],
  'accept-encoding': ['*;q=0', 'br;q=NaN'],
  'accept-language': ['__proto__', ',;,', 'de;q=x'],
  authorization: ['Bearer', 'Bearer ..', 'Bearer e30.e30.', 'Basic \xff'],
  range: ['bytes=999999-', 'bytes=5-1', 'bytes=0-0,-1'],
  'if-match': ['"other"'],
  'if-modified-since': ['never'],
  cookie: ['a'.repeat(20_000)],
};

export const spoiledHeader = anyOf(
  Object.entries(HEADERS).flatMap(([name, values]) =>
    values.map(value => ({ [name]: value })),
  ),
);

export const spoiledJson = sample =>
  fc.oneof(anyValue.map(toJson), spoiledBytes(Buffer.from(toJson(sample))));
