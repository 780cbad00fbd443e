import fc from 'fast-check';
import {splitAtMatch} from '../../src/utils/splitAtMatch';

it.each([
  ['Marián K', 'marian', ['', 'Marián', ' K']],
  ['Emma Marsh', 'ma', ['Emma ', 'Ma', 'rsh']],
  ['Иван П', ' ИВАН ', ['', 'Иван', ' П']],
  ['İlker', 'il', ['', 'İl', 'ker']],
  ['Jo Straße', 'strass', ['Jo ', 'Straß', 'e']],
  ['Ana-María L', 'ana m', ['', 'Ana-M', 'aría L']],
  ['山田太郎', '太郎', ['山田', '太郎', '']],
  ['Mateo R', '%%', ['Mateo R', '', '']],
])('splits %j at the query %j', (text, query, expectedParts) => {
  expect(splitAtMatch(text, query)).toEqual(expectedParts);
});

it('returns parts that concatenate to the text for any query', () => {
  const text = fc.string({unit: 'grapheme', maxLength: 8});
  fc.assert(
    fc.property(text, text, text, (prefix, query, suffix) => {
      const name = prefix + query + suffix;
      expect(splitAtMatch(name, query).join('')).toBe(name);
    }),
    {seed: 1},
  );
});
