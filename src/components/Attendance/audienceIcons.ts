import {faEarthAmericas} from '@fortawesome/free-solid-svg-icons/faEarthAmericas';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import type {Audience} from '@nowish/contract';
import type {IconDefinition} from '../shared/Icon';

export const AUDIENCE_ICONS: Record<Audience, IconDefinition> = {
  public: faEarthAmericas,
  approval: faLock,
  invite: faLink,
};
