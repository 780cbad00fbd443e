import {removeSpaces, toSearchText} from '../../search/spellings';
import {getCountryNames} from './countries';
import {readRegions} from './geoNames';

// Two letters are a code, such as "MI" for Michigan, and not the start of Missouri.
const MIN_PREFIX_LENGTH = 3;

interface Division {
  /** "US" for a country, and "US.MA" for a region. */
  code: string;
  names: string[];
  abbreviations: string[];
}

let divisions: Division[] | undefined;

function toCompactName(name: string): string {
  return removeSpaces(toSearchText(name));
}

function listDivisions(): Division[] {
  const regions = readRegions().map(({code, name}) => {
    const regionCode = code.slice('US.'.length).toLowerCase();
    const words = toSearchText(name).split(' ');
    const initials = words.map(word => word[0]).join('');
    // Outside a few countries, GeoNames numbers the regions. "ON" and "NSW" follow from the name.
    const abbreviations = /\d/.test(regionCode)
      ? [initials, words.join('').slice(0, 2)]
      : [regionCode];
    return {code, names: [words.join('')], abbreviations};
  });
  const countries = [...new Set(regions.map(({code}) => code.slice(0, 2)))].map(code => ({
    code,
    names: getCountryNames(code).map(toCompactName),
    abbreviations: [code.toLowerCase()],
  }));
  return [...countries, ...regions];
}

function findDivisionCodes(words: string[]): string[] {
  const text = words.join('');
  const isNameMatch = (name: string): boolean =>
    text.length < MIN_PREFIX_LENGTH ? name === text : name.startsWith(text);
  return (divisions ??= listDivisions())
    .filter(({names, abbreviations}) => abbreviations.includes(text) || names.some(isNameMatch))
    .map(({code}) => code);
}

/** Returns the codes of the countries and regions that `qualifier` can mean: "maine", "ma usa". */
export function resolveCityQualifier(qualifier: string): string[] {
  const words = qualifier.split(' ');
  return words.flatMap((_word, splitIndex) => {
    const lastCodes = findDivisionCodes(words.slice(splitIndex));
    if (splitIndex === 0) return lastCodes;
    return findDivisionCodes(words.slice(0, splitIndex)).filter(code =>
      lastCodes.includes(code.slice(0, 2)),
    );
  });
}
