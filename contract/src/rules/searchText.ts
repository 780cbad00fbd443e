// Letters that NFKD does not decompose.
const LETTER_FOLDS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ß: 'ss',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ħ: 'h',
  ς: 'σ',
  // Persian and Arabic keyboards have different forms of yeh and kaf, and a final letter varies.
  '\u06cc': '\u064a',
  '\u0649': '\u064a',
  '\u06a9': '\u0643',
  '\u0629': '\u0647',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. Indic and Thai marks are
// vowels that distinguish words, so they are retained.
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u064b-\u065f]/g;
const IGNORED_CHARACTER_PATTERN = /['‘’ʻʼ`´′\u0640\p{Default_Ignorable_Code_Point}]/gu;
const WORD_SEPARATOR_PATTERN = /[\s\-‐–—.,;:/()"“”·&+]+/g;

/** Folds case, accents and word separators, so that an indexed name and a query compare bytewise. */
export function foldSearchText(text: string): string {
  // NFKD would turn "´" into a space.
  return text
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, letter => LETTER_FOLDS[letter] ?? letter)
    .replace(WORD_SEPARATOR_PATTERN, ' ')
    .normalize('NFC')
    .trim();
}
