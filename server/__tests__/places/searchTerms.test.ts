import {foldSearchText} from '@nowish/contract';
import fc from 'fast-check';
import {assignMinQueryLengths, getWordSuffixes} from '../../src/search/searchTerms';
import {toSearchText} from '../../src/search/spellings';

it('folds short text exactly as foldSearchText does', () => {
  const texts = fc.oneof(
    fc.string(),
    fc.stringMatching(/^[a-zA-Z ]{0,12}$/),
    fc.string({unit: 'grapheme', maxLength: 5}),
  );

  fc.assert(
    fc.property(texts, text => {
      expect(toSearchText(text)).toBe(foldSearchText(text));
    }),
    {seed: 1},
  );
});

it('truncates long text at a code point boundary', () => {
  expect(toSearchText(`a${'🎉'.repeat(100)}`)).toBe(`a${'🎉'.repeat(69)}`);
});

it.each([
  ['ana de armas', ['de armas', 'armas']],
  ['🌸dj_ava', ['dj_ava', 'ava']],
  ['山田太郎', ['田太郎', '太郎', '郎']],
])('returns for %j the word suffixes %j', (searchName, expectedSuffixes) => {
  expect(getWordSuffixes(searchName)).toEqual(expectedSuffixes);
});

it('assigns lengths under which only the best matching term matches a prefix', () => {
  const words = fc.stringMatching(/^[ab]{1,4}$/);

  fc.assert(
    fc.property(fc.array(words), words, (candidates, prefix) => {
      const matches = assignMinQueryLengths(candidates.map(term => ({term})))
        .filter(
          ({term, minQueryLength}) => term.startsWith(prefix) && minQueryLength <= prefix.length,
        )
        .map(({term}) => term);

      expect(matches).toEqual(candidates.filter(term => term.startsWith(prefix)).slice(0, 1));
    }),
    {seed: 1, numRuns: 500},
  );
});
