import {faBed} from '@fortawesome/free-solid-svg-icons/faBed';
import {faBeerMugEmpty} from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import {faBinoculars} from '@fortawesome/free-solid-svg-icons/faBinoculars';
import {faBook} from '@fortawesome/free-solid-svg-icons/faBook';
import {faBuildingColumns} from '@fortawesome/free-solid-svg-icons/faBuildingColumns';
import {faCity} from '@fortawesome/free-solid-svg-icons/faCity';
import {faFilm} from '@fortawesome/free-solid-svg-icons/faFilm';
import {faFutbol} from '@fortawesome/free-solid-svg-icons/faFutbol';
import {faGraduationCap} from '@fortawesome/free-solid-svg-icons/faGraduationCap';
import {faHotel} from '@fortawesome/free-solid-svg-icons/faHotel';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import {faLandmark} from '@fortawesome/free-solid-svg-icons/faLandmark';
import {faLaptop} from '@fortawesome/free-solid-svg-icons/faLaptop';
import {faMartiniGlass} from '@fortawesome/free-solid-svg-icons/faMartiniGlass';
import {faMonument} from '@fortawesome/free-solid-svg-icons/faMonument';
import {faMugSaucer} from '@fortawesome/free-solid-svg-icons/faMugSaucer';
import {faMusic} from '@fortawesome/free-solid-svg-icons/faMusic';
import {faRoad} from '@fortawesome/free-solid-svg-icons/faRoad';
import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {faTrain} from '@fortawesome/free-solid-svg-icons/faTrain';
import {faTree} from '@fortawesome/free-solid-svg-icons/faTree';
import {faUmbrellaBeach} from '@fortawesome/free-solid-svg-icons/faUmbrellaBeach';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {faUtensils} from '@fortawesome/free-solid-svg-icons/faUtensils';
import type {PlaceType} from '@nowish/contract';
import type {IconDefinition} from '../shared/Icon';

export const PLACE_TYPE_ICONS: Record<PlaceType, IconDefinition> = {
  cafe: faMugSaucer,
  bar: faMartiniGlass,
  pub: faBeerMugEmpty,
  nightclub: faMusic,
  restaurant: faUtensils,
  park: faTree,
  square: faLandmark,
  sports: faFutbol,
  hostel: faBed,
  hotel: faHotel,
  station: faTrain,
  beach: faUmbrellaBeach,
  viewpoint: faBinoculars,
  landmark: faMonument,
  museum: faBuildingColumns,
  library: faBook,
  cinema: faFilm,
  market: faStore,
  university: faGraduationCap,
  coworking: faLaptop,
  meetingPoint: faUsers,
  address: faHouse,
  street: faRoad,
  town: faCity,
  neighbourhood: faCity,
};
