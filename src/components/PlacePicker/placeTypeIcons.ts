import {faBeerMugEmpty} from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import {faCity} from '@fortawesome/free-solid-svg-icons/faCity';
import {faFutbol} from '@fortawesome/free-solid-svg-icons/faFutbol';
import {faLandmark} from '@fortawesome/free-solid-svg-icons/faLandmark';
import {faMartiniGlass} from '@fortawesome/free-solid-svg-icons/faMartiniGlass';
import {faMugSaucer} from '@fortawesome/free-solid-svg-icons/faMugSaucer';
import {faMusic} from '@fortawesome/free-solid-svg-icons/faMusic';
import {faTree} from '@fortawesome/free-solid-svg-icons/faTree';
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
  neighbourhood: faCity,
};
