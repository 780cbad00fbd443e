import {assignMinQueryLengths, buildNameTerms, type NameTerm} from '../../search/searchTerms';
import {removeSpaces, toSearchText} from '../../search/spellings';
import type {GeoNamesRecord} from './geoNames';

/** A query this short can match a fifth of all cities, so it has an index that is ordered by score. */
export const MAX_INITIAL_QUERY_LENGTH = 3;

// A score is the population times one of these. A complete term weighs more, so that "München"
// outranks Münchenstein, and "Geneva" finds Genève before Geneva, Illinois.
const WEIGHTS = {
  primaryName: {prefix: 1, complete: 50},
  laterWord: {prefix: 0.1, complete: 5},
  alternateName: {prefix: 0.02, complete: 8},
};
// GeoNames gives some administrative seats a population of 0.
const MIN_POPULATION = 500;

interface CitySearchTerm extends NameTerm {
  score: number;
  completeScore: number;
}

export function buildCitySearchTerms(
  city: GeoNamesRecord,
): (CitySearchTerm & {minQueryLength: number})[] {
  const population = Math.max(city.population, MIN_POPULATION);
  const scoreTerm = (
    {term, searchName, respelledWords}: NameTerm,
    kind: keyof typeof WEIGHTS,
  ): CitySearchTerm => ({
    term,
    searchName,
    respelledWords,
    score: Math.round(population * WEIGHTS[kind].prefix),
    completeScore: Math.round(population * WEIGHTS[kind].complete),
  });
  const primaryName = toSearchText(city.name);
  const alternateNames = [...new Set(city.alternateNames.map(toSearchText))]
    .filter(searchName => searchName !== '' && searchName !== primaryName)
    .sort();
  return assignMinQueryLengths([
    ...buildNameTerms(city.name).map(term =>
      scoreTerm(term, term.isLaterWord ? 'laterWord' : 'primaryName'),
    ),
    ...alternateNames.map(searchName =>
      scoreTerm({term: removeSpaces(searchName), searchName, respelledWords: ''}, 'alternateName'),
    ),
  ]);
}
