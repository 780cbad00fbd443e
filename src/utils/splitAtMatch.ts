import {foldSearchText, getGraphemes} from '@nowish/contract';

/** Splits `text` around the graphemes that fold to `query`, preferring a match at the start of a word. */
export function splitAtMatch(
  text: string,
  query: string,
): [prefix: string, match: string, suffix: string] {
  const graphemes = getGraphemes(text);
  const foldedQuery = foldSearchText(query);
  const getSlice = (start: number, end?: number): string => graphemes.slice(start, end).join('');
  const isMatch = (start: number, end?: number): boolean =>
    foldSearchText(getSlice(start, end)).startsWith(foldedQuery);
  const isSeparator = (index: number): boolean => foldSearchText(graphemes[index] ?? '') === '';

  const matchStarts = [...graphemes.keys()].filter(index => !isSeparator(index) && isMatch(index));
  const start = matchStarts.find(index => isSeparator(index - 1)) ?? matchStarts[0];
  if (start === undefined) return [text, '', ''];
  let end = start;
  while (!isMatch(start, end)) end += 1;
  return [getSlice(0, start), getSlice(start, end), getSlice(end)];
}
