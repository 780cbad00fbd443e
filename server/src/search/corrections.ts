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

/**
 * Returns the texts that one deletion, transposition, substitution or insertion makes from
 * `characters`. Some name starts with its first `matchedLength` characters and none with more, so
 * the typo is at that index or shortly before it.
 */
export function listCorrections(characters: string[], matchedLength: number): string[] {
  const letters = ALPHABETS.filter(alphabet =>
    characters.some(character => alphabet.includes(character)),
  ).join('');
  const lastIndex = characters.length - (characters.length > MIN_LAST_EDIT_INDEX ? 1 : 2);
  const corrections = new Set<string>();
  const firstIndex = Math.max(0, matchedLength - MAX_TYPO_OFFSET);
  for (let index = firstIndex; index <= Math.min(matchedLength, lastIndex); index++) {
    const addEdit = (deleteCount: number, insertedText: string): unknown =>
      corrections.add(characters.toSpliced(index, deleteCount, insertedText).join(''));
    if (characters.length > MIN_CORRECTED_LENGTH) addEdit(1, '');
    addEdit(
      2,
      characters
        .slice(index, index + 2)
        .reverse()
        .join(''),
    );
    for (const letter of letters) {
      addEdit(1, letter);
      addEdit(0, letter);
    }
  }
  return [...corrections];
}
