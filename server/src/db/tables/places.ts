import type {PlaceType} from '@nowish/contract';

interface CitiesTable {
  id: number;
  name: string;
  regionName: string | null;
  countryCode: string;
  lat: number;
  lng: number;
  geohash: string;
  timeZone: string;
  population: number;
}

interface PlacesTable {
  id: string;
  name: string;
  placeType: PlaceType;
  lat: number;
  lng: number;
  geohash: string;
}

export interface PlaceTables {
  cities: CitiesTable;
  places: PlacesTable;
}
