import type {NameQuery} from './nameMatches';
import {toSearchText} from './spellings';

const MAX_QUALIFIER_WORD_COUNT = 4;

export interface QualifiedName {
  name: string;
  /** Folded text that says where: "portugal" in "Porto, Portugal". Empty for anywhere. */
  qualifier: string;
}

/** Returns the ways to read `query` as a name and a qualifier, most likely first. */
export function splitQualifier(query: string): QualifiedName[] {
  const words = query.split(/[\s,]+/).filter(Boolean);
  const splits = Array.from({length: MAX_QUALIFIER_WORD_COUNT + 1}, (_value, wordCount) => {
    const splitIndex = Math.max(0, words.length - wordCount);
    return [words.slice(0, splitIndex).join(' '), words.slice(splitIndex).join(' ')];
  });
  const [firstPart = '', ...otherParts] = query.split(',');
  if (otherParts.length > 0) {
    splits.unshift([firstPart, otherParts.join(' ')]);
    splits.push([firstPart, '']);
  }
  return splits
    .map(([name = '', qualifier = '']) => ({name, qualifier: toSearchText(qualifier)}))
    .filter(({name}) => toSearchText(name) !== '');
}

/**
 * Returns the rows of the first interpretation that has any. A typo is assumed only once all have
 * none, so a corrected match never displaces another. Later pages pass the first page's
 * `attemptIndex`.
 */
export async function findFirstMatches<Interpretation extends {name: string}, Row>(
  interpretations: Interpretation[],
  cursorAttemptIndex: number | undefined,
  findRows: (query: Interpretation & NameQuery) => Promise<Row[]>,
): Promise<(Row & {attemptIndex: number})[]> {
  const attempts = [false, true].flatMap(hasTypo =>
    interpretations.map(interpretation => ({...interpretation, hasTypo})),
  );
  for (const [attemptIndex, attempt] of attempts.entries()) {
    if (attemptIndex !== (cursorAttemptIndex ?? attemptIndex)) continue;
    const rows = await findRows(attempt);
    if (rows.length > 0) return rows.map(row => ({...row, attemptIndex}));
  }
  return [];
}
