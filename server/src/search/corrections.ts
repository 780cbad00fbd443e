/** Shorter text is within one edit of too many names. */
export const MIN_CORRECTED_LENGTH = 4;
// Editing the last character leaves a shorter prefix, which must still be selective.
const MIN_LAST_EDIT_INDEX = 5;
// After a typo, text goes on matching some other name for at most this many characters.
const MAX_TYPO_OFFSET = 5;
const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяієґјљњћђџ',
  'αβγδεζηθικλμνξοπρστυφχψω',
  'ابتثجحخدذرزسشصضطظعغفقكلمنهويپچژگ',
  'אבגדהוזחטיךכלםמןנסעףפץצקרשת',
];

/** The texts that an edit at one index makes. All start with `stem`, the text before that index. */
interface CorrectionGroup {
  stem: string;
  prefixes: string[];
}

/**
 * Returns the texts that one deletion, transposition, substitution or insertion makes from
 * `characters`. Some name starts with its first `matchedLength` characters and none with more, so
 * the typo is at that index or shortly before it.
 */
export function listCorrections(characters: string[], matchedLength: number): CorrectionGroup[] {
  const letters = ALPHABETS.filter(alphabet =>
    characters.some(character => alphabet.includes(character)),
  ).join('');
  const lastIndex = characters.length - (characters.length > MIN_LAST_EDIT_INDEX ? 1 : 2);
  const groups: CorrectionGroup[] = [];
  const firstIndex = Math.max(0, matchedLength - MAX_TYPO_OFFSET);
  for (let index = firstIndex; index <= Math.min(matchedLength, lastIndex); index++) {
    const stem = characters.slice(0, index).join('');
    const [character = '', nextCharacter = '', ...otherCharacters] = characters.slice(index);
    const tail = otherCharacters.join('');
    const suffixes = [
      ...(characters.length > MIN_CORRECTED_LENGTH ? [nextCharacter + tail] : []),
      nextCharacter + character + tail,
      ...Array.from(letters, letter => letter + nextCharacter + tail),
      ...Array.from(letters, letter => letter + character + nextCharacter + tail),
    ];
    groups.push({stem, prefixes: suffixes.map(suffix => stem + suffix)});
  }
  return groups;
}
