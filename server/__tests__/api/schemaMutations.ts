import fc from 'fast-check';
import {z} from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const SEED = 8;
const ID = '00000000-0000-0000-0000-000000000000';

const OTHER_TYPES = [undefined, null, true, 7, 'text', [], [[]], ['a', 'b'], {}, {length: 1e9}];
const NUMBERS = [0, -1, 0.5, 5e-324, 1e-170, 2 ** 31, 2 ** 53, -1e308, 'NaN', 'Infinity', '0x10'];
const TIMESTAMPS = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2030-02-30T00:00:00Z'];
export const STRINGS = [
  '',
  '   ',
  ID,
  'A null \u0000 character',
  'A lone \ud800 surrogate',
  '\u200b\u200b\u202e',
  `Quotes ' " and %_\\`,
  '{{name}} $t(errors) $1 $&',
  '__proto__',
  '\u{10ffff}'.repeat(10),
  // Each expands to 18 characters under NFKD.
  '\ufdfa'.repeat(30),
  '👨‍👩‍👧‍👦'.repeat(30),
  `Stacked marks${'\u0301'.repeat(500)}`,
  ...TIMESTAMPS,
  ...fc.sample(fc.string({unit: 'binary', minLength: 2}), {seed: SEED, numRuns: 5}),
];

/** Well-formed cursors of every sort key shape, each with one value that no page produces. */
function createForgedCursors() {
  const sortKeys = [
    ...NUMBERS.flatMap(number => [
      number,
      [number, number],
      [number, ID],
      [number, number, '', ID],
    ]),
    ...TIMESTAMPS.map(timestamp => [timestamp, ID]),
    ...['\u0000', '\ud800'].flatMap(text => [
      [1, text],
      [0, 0, text, ID],
    ]),
  ];
  return sortKeys.map(sortKey => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));
}

/** Returns the values at and just outside each bound that `schema` declares. */
function getBoundaryValues(
  {minimum, maximum, maxLength, maxItems}: JsonSchema,
  validItem: unknown,
) {
  const getPair = (bound: number | undefined, step: number) =>
    bound === undefined ? [] : [bound, bound + step];
  return [
    ...getPair(minimum, -1),
    ...getPair(maximum, 1),
    ...getPair(maxLength, 1).map(length => 'a'.repeat(length)),
    ...getPair(maxItems, 1).map(length => Array(length).fill(validItem)),
  ];
}

function* mutateValue(declaredSchema: JsonSchema, validValue): Generator<unknown> {
  // A nullable field is a union whose first member is its type.
  const schema = declaredSchema.anyOf?.[0] ?? declaredSchema;
  const [type] = [schema.type].flat();
  yield* OTHER_TYPES;
  yield* getBoundaryValues(schema, validValue?.[0]);
  if (type === 'number' || type === 'integer') yield* NUMBERS;
  if (type === 'string') yield* schema.enum ?? STRINGS;
  if (schema.items) for (const item of mutateValue(schema.items, validValue?.[0])) yield [item];
  yield* mutateProperties(schema, validValue);
}

function* mutateProperties({properties = {}}: JsonSchema, validValue): Generator<object> {
  for (const [name, schema] of Object.entries(properties)) {
    const values = [...mutateValue(schema, validValue?.[name])];
    if (name === 'cursor') values.push(...createForgedCursors());
    for (const value of values) yield {...validValue, [name]: value};
  }
}

/** Returns copies of `validValue` in which one field, at any depth, has a bad or extreme value. */
export function createFieldMutations(schema: z.ZodType, validValue: unknown) {
  return [...mutateProperties(z.toJSONSchema(schema, {io: 'input'}), validValue)];
}

/** Adds replacements of the whole value, which a JSON body or a socket payload allows. */
export function createPayloadMutations(schema: z.ZodType, validValue: unknown) {
  const arbitraryValues = fc.sample(fc.jsonValue(), {seed: SEED, numRuns: 10});
  return [...createFieldMutations(schema, validValue), ...OTHER_TYPES, ...arbitraryValues];
}
