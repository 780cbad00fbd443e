import {
  endpoints,
  type City,
  type CitySearchQuery,
  type Coordinates,
  type Country,
  type Page,
  type PageRequest,
  type Place,
  type PlaceSearchQuery,
  type ReverseGeocodeResult,
} from '@nowish/contract';
import type ApiClient from './ApiClient';

export default class GeoService {
  constructor(private readonly apiClient: ApiClient) {}

  listCountries(): Promise<{items: Country[]}> {
    return this.apiClient.request(endpoints.listCountries, {});
  }

  searchCities(query: PageRequest<CitySearchQuery>): Promise<Page<City>> {
    return this.apiClient.request(endpoints.searchCities, {query});
  }

  searchPlaces(query: PageRequest<PlaceSearchQuery>): Promise<Page<Place>> {
    return this.apiClient.request(endpoints.searchPlaces, {query});
  }

  reverseGeocode({lat, lng}: Coordinates): Promise<ReverseGeocodeResult> {
    return this.apiClient.request(endpoints.reverseGeocode, {query: {lat, lng}});
  }
}
