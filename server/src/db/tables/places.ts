import type {PlaceType} from '@nowish/contract';
import type {NameSearchTerm} from '../../search/searchTerms';

interface PositionColumns {
  lat: number;
  lng: number;
  geohash: string;
}

interface CitiesTable extends PositionColumns {
  id: number;
  name: string;
  regionName: string | null;
  countryCode: string;
  timeZone: string;
  population: number;
}

interface CitySearchTermsTable extends Omit<NameSearchTerm, 'searchName'> {
  cityId: number;
  countryCode: string;
  score: number;
}

interface PlacesTable extends PositionColumns {
  id: string;
  name: string;
  alternateNames: string[];
  placeType: PlaceType;
}

interface PlaceSearchTermsTable extends NameSearchTerm, PositionColumns {
  placeId: string;
}

export interface PlaceTables {
  countries: {code: string};
  cities: CitiesTable;
  citySearchTerms: CitySearchTermsTable;
  places: PlacesTable;
  placeSearchTerms: PlaceSearchTermsTable;
}
