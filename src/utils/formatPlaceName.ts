import type {Plan} from '@nowish/contract';
import type {TFunction} from 'i18next';

/** Returns the name of the place or, with summary access, "Around <its area>". */
export function formatPlaceName(
  {place: {name}, accessLevel}: Pick<Plan, 'place' | 'accessLevel'>,
  t: TFunction,
): string {
  return accessLevel === 'summary' && name !== '' ? t('planDetail.aroundArea', {name}) : name;
}
