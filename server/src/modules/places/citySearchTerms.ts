import {assignMinQueryLengths, getWordSuffixes, toSearchText} from '../../search/searchTerms';
import type {GeoNamesRecord} from './geoNames';

// A term's score is the population times the weight of the match.
const MATCH_WEIGHTS = {primaryName: 1, laterWord: 0.1, alternateName: 0.02};
/** Multiplies the score of a term that equals the query, so "München" outranks Münchenstein. */
export const EXACT_MATCH_WEIGHT = 50;
// GeoNames gives some administrative seats a population of 0.
const MIN_POPULATION = 500;

interface CitySearchTerm {
  term: string;
  minQueryLength: number;
  score: number;
}

export function buildCitySearchTerms(city: GeoNamesRecord): CitySearchTerm[] {
  const population = Math.max(city.population, MIN_POPULATION);
  const scoreTerms = (terms: string[], weight: number): {term: string; score: number}[] =>
    terms.sort().map(term => ({term, score: Math.round(population * weight)}));
  const searchName = toSearchText(city.name);
  return assignMinQueryLengths([
    ...scoreTerms([searchName], MATCH_WEIGHTS.primaryName),
    ...scoreTerms(getWordSuffixes(searchName), MATCH_WEIGHTS.laterWord),
    ...scoreTerms(city.alternateNames.map(toSearchText), MATCH_WEIGHTS.alternateName),
  ]);
}
