import {sql, type Expression, type RawBuilder} from 'kysely';

// Builds JSON with one concat() call. json_build_object and row_to_json look up the type of every
// value and escape every key on each row, which takes several times as long.

/** Literal text and SQL expressions whose concatenation is one JSON value. */
export type JsonFragments = (string | Expression<unknown>)[];

/** Encodes any value, as `JSON.stringify` does. */
export function encodeValue(value: Expression<unknown>): JsonFragments {
  return [sql`coalesce(to_json(${value}), 'null')`];
}

/** Encodes a string that is never null and needs no escaping: an id or an enum, never user text. */
export function encodeToken(token: Expression<unknown>): JsonFragments {
  return ['"', token, '"'];
}

/** Encodes a number that is never null. */
export function encodeNumber(number: Expression<unknown>): JsonFragments {
  return [number];
}

/** Encodes an object without its braces. The compiler checks that it has the keys of `Shape`. */
export function encodeMembers<Shape>(members: Record<keyof Shape, JsonFragments>): JsonFragments {
  return Object.entries<JsonFragments>(members).flatMap(([key, value], index) => [
    `${index > 0 ? ',' : ''}"${key}":`,
    ...value,
  ]);
}

export function encodeObject<Shape>(members: Record<keyof Shape, JsonFragments>): JsonFragments {
  return ['{', ...encodeMembers(members), '}'];
}

export function buildJsonText(fragments: JsonFragments): RawBuilder<string> {
  const operands: Expression<unknown>[] = [];
  let literal = '';
  for (const fragment of fragments) {
    if (typeof fragment === 'string') {
      literal += fragment;
    } else {
      operands.push(sql.lit(literal), fragment);
      literal = '';
    }
  }
  return sql`concat(${sql.join([...operands, sql.lit(literal)])})`;
}

/** Formats as `toISOString` does. */
export function buildIsoTimestamp(timestamp: Expression<unknown>): RawBuilder<string> {
  return sql`to_char(${timestamp} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
