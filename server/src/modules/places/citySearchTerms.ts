import {assignMinQueryLengths, getWordSuffixes, toSearchText} from '../../search/searchTerms';
import type {GeoNamesRecord} from './geoNames';

// The score of a primary name is the population. Other terms score these fractions of it.
const MATCH_WEIGHTS = {laterWord: 0.1, alternateName: 0.02};
/** Multiplies the score of a term that equals the query, so "München" outranks Münchenstein. */
export const EXACT_MATCH_WEIGHT = 50;
// GeoNames gives some administrative seats a population of 0.
const MIN_POPULATION = 500;

interface CitySearchTerm {
  term: string;
  minQueryLength: number;
  score: number;
}

function scoreTerms(terms: string[], score: number): {term: string; score: number}[] {
  return terms.sort().map(term => ({term, score: Math.round(score)}));
}

export function buildCitySearchTerms(city: GeoNamesRecord): CitySearchTerm[] {
  const population = Math.max(city.population, MIN_POPULATION);
  const searchName = toSearchText(city.name);
  return assignMinQueryLengths([
    {term: searchName, score: population},
    ...scoreTerms(getWordSuffixes(searchName), population * MATCH_WEIGHTS.laterWord),
    ...scoreTerms(city.alternateNames.map(toSearchText), population * MATCH_WEIGHTS.alternateName),
  ]);
}
