export interface AddressQuery {
  streetName: string;
  /** The digits of `houseNumber`. */
  number: number;
  /** In lower case, without spaces: "20", "20a" or "20-22". */
  houseNumber: string;
}

const HOUSE_NUMBER = String.raw`(?:(?:n[oº°r]?\.?[º°]?|#) ?)?(?<houseNumber>\d{1,6}(?:[-/]\d+| ?\p{L})?)`;
// Words with digits after the address are a postcode.
const POSTCODE = String.raw`(?: \S*\d\S*)*`;
const ADDRESS_PATTERNS = [
  `^(?<streetName>.+?) ${HOUSE_NUMBER}${POSTCODE}$`,
  // A street's own name can end in a number: "Calle 42 1234".
  `^(?<streetName>.+\\d) ${HOUSE_NUMBER}$`,
  `^${HOUSE_NUMBER} (?<streetName>.+?)${POSTCODE}$`,
].map(source => new RegExp(source, 'iu'));

/** Returns the ways to read `text` as a street with a house number first or last. */
export function parseAddress(text: string): AddressQuery[] {
  return ADDRESS_PATTERNS.flatMap(pattern => {
    const {streetName, houseNumber} = pattern.exec(text)?.groups ?? {};
    if (!streetName || !houseNumber) return [];
    return {
      streetName,
      number: parseInt(houseNumber, 10),
      houseNumber: houseNumber.replace(' ', '').toLowerCase(),
    };
  });
}
