import {LANGUAGES, type Country, type Language} from '@nowish/contract';
import type {Database} from '../../db/database';

const INFORMAL_NAMES: Record<string, string[]> = {
  AE: ['UAE'],
  CD: ['DRC'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain'],
  NL: ['Holland', 'Holanda'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America', 'EEUU', 'EUA'],
};

const namesByCountryCode = new Map<string, string[]>();

/** Returns a country's names in the app's languages and its own, and what people also call it. */
export function getCountryNames(countryCode: string): string[] {
  let names = namesByCountryCode.get(countryCode);
  if (!names) {
    const localLanguage = new Intl.Locale('und', {region: countryCode}).maximize().language;
    const formalNames = [...LANGUAGES, localLanguage].flatMap(
      language => new Intl.DisplayNames(language, {type: 'region'}).of(countryCode) ?? [],
    );
    names = [...new Set([...formalNames, ...(INFORMAL_NAMES[countryCode] ?? [])])];
    namesByCountryCode.set(countryCode, names);
  }
  return names;
}

export async function listCountries(database: Database, language: Language): Promise<Country[]> {
  const countryNames = new Intl.DisplayNames(language, {type: 'region'});
  const collator = new Intl.Collator(language);
  return (await database.selectFrom('countries').select('code').execute())
    .map(({code}) => {
      const name = countryNames.of(code) ?? code;
      return {code, name, alternateNames: getCountryNames(code).filter(other => other !== name)};
    })
    .sort((first, second) => collator.compare(first.name, second.name));
}
