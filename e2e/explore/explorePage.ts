import type {Coordinates} from '@nowish/contract';
import type {Locator, Page} from '@playwright/test';

const KM_PER_DEGREE = 111.195;

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

export function getCard(page: Page, pitch: string) {
  return page.getByRole('article', {name: pitch, exact: true});
}

export function openTab(page: Page, name: 'Map' | 'Feed') {
  return page.getByRole('tab', {name}).click();
}

export function createPlace({lat, lng}: Coordinates, northKm: number, eastKm = 0) {
  return {
    name: 'Corner Café',
    lat: lat + northKm / KM_PER_DEGREE,
    lng: lng + eastKm / KM_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  };
}
