import {coordinatesSchema, type Coordinates} from '../schemas/common';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SEPARATOR = String.raw`\s*[,;/]?\s*`;
// A number is not cut out of a longer one, or out of a word.
const START = String.raw`(?:^|[^\w.,+-]|[.,]\s)`;
const END = String.raw`(?![.,]?\d|\w)`;
// "O" is oeste, and "L" is leste.
const [LATITUDE_LETTER, LONGITUDE_LETTER] = ['[NS]', '[EWOL]'];
const SEXAGESIMAL = String.raw`${NUMBER}\s*°(?:\s*${NUMBER}\s*'?(?:\s*${NUMBER}\s*")?)?`;
const ANGLE = `(?:${SEXAGESIMAL}|\\d{1,3}[.,]\\d+)`;

function createPairPattern(latitude: string, longitude: string, separator = SEPARATOR): RegExp {
  return new RegExp(`${START}(${latitude})${separator}(${longitude})${END}`, 'i');
}

function createSignedPairPattern(angle: string): RegExp {
  return createPairPattern(`[+-]?${angle}`, `[+-]?${angle}`, String.raw`(?:\s*[,;/]\s*|\s+)`);
}

const PAIR_PATTERNS = [
  createPairPattern(`${ANGLE}\\s*${LATITUDE_LETTER}`, `${ANGLE}\\s*${LONGITUDE_LETTER}`),
  createPairPattern(`${LATITUDE_LETTER}\\s*${ANGLE}`, `${LONGITUDE_LETTER}\\s*${ANGLE}`),
  createSignedPairPattern(SEXAGESIMAL),
  // Among words, fewer decimals would be prices or times.
  createSignedPairPattern(String.raw`\d{1,3}[.,]\d{3,}`),
];
const BARE_PAIR_PATTERN = createSignedPairPattern(ANGLE);

function parseAngle(text: string): number {
  const parts = text.match(new RegExp(NUMBER, 'g')) ?? [];
  const degrees = parts.reduce(
    (sum, part, index) => sum + Number(part.replace(',', '.')) / 60 ** index,
    0,
  );
  return /[-SWO]/i.test(text) ? -degrees : degrees;
}

/**
 * Finds a latitude and a longitude in `text`: decimal, with a decimal comma, or in degrees and
 * minutes. Returns undefined if it has none, and null if they are out of range.
 */
export function findCoordinates(text: string): Coordinates | null | undefined {
  const normalizedText = text
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"');
  const patterns = /[a-z]/i.test(text) ? PAIR_PATTERNS : [...PAIR_PATTERNS, BARE_PAIR_PATTERN];
  for (const pattern of patterns) {
    const [, latitude, longitude] = pattern.exec(normalizedText) ?? [];
    if (!latitude || !longitude) continue;
    const point = {lat: parseAngle(latitude), lng: parseAngle(longitude)};
    return coordinatesSchema.safeParse(point).data ?? null;
  }
  return undefined;
}
