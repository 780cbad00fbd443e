import {getMapsAppLinks} from '../../src/utils/directions';

describe('getMapsAppLinks', () => {
  it('routes to the coordinates and omits the name of the place', () => {
    const place = {name: "Joe's & Co #2", lat: -34.9058, lng: -56.1913};

    expect(getMapsAppLinks(place).map(({url}) => url)).toEqual([
      'maps://?daddr=-34.905800,-56.191300',
      'comgooglemaps://?daddr=-34.905800,-56.191300',
      'geo:-34.905800,-56.191300?q=-34.905800,-56.191300',
      'waze://?ll=-34.905800,-56.191300&navigate=yes',
    ]);
  });

  it('writes a longitude next to the prime meridian without an exponent', () => {
    expect(getMapsAppLinks({lat: 51.4779, lng: 1e-7})[0]?.url).toBe(
      'maps://?daddr=51.477900,0.000000',
    );
  });
});
