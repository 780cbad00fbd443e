import type {Coordinates, PlaceType} from '@nowish/contract';
import type {NameTerm} from '../../search/searchTerms';

interface CitiesTable extends Coordinates {
  id: number;
  name: string;
  regionName: string | null;
  regionCode: string | null;
  countryCode: string;
  timeZone: string;
  population: number;
}

interface CitySearchTermsTable extends NameTerm {
  cityId: number;
  score: number;
  completeScore: number;
  minQueryLength: number;
  countryCode: string;
  cell: string;
}

interface PlacesTable extends Coordinates {
  id: string;
  name: string;
  alternateNames: string[];
  placeType: PlaceType;
  address: string | null;
  /** The place's terms, each preceded by a space. */
  searchTerms: string | null;
  /** The plans that made a place of type `meetingPoint` searchable. */
  sourcePlanIds: string[] | null;
}

interface PlaceSearchTermsTable extends NameTerm, Coordinates {
  placeId: string;
  placeType: PlaceType;
  cell: string;
}

interface AddressesTable extends Coordinates {
  streetName: string;
  houseNumber: string;
  number: number;
}

export interface PlaceTables {
  countries: {code: string};
  cities: CitiesTable;
  citySearchTerms: CitySearchTermsTable;
  places: PlacesTable;
  placeSearchTerms: PlaceSearchTermsTable;
  addresses: AddressesTable;
}
