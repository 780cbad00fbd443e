import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faPersonWalking} from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import type {ArrivalStatus} from '@nowish/contract';
import type {ColorName} from '../../theme';
import type {IconDefinition} from '../shared/Icon';

export const ARRIVAL_APPEARANCE = {
  on_my_way: {labelKey: 'arrival.onMyWay', icon: faPersonWalking, color: 'secondary'},
  running_late: {labelKey: 'arrival.runningLate', icon: faClock, color: 'error'},
  arrived: {labelKey: 'arrival.arrived', icon: faCheck, color: 'success'},
} as const satisfies Record<
  ArrivalStatus,
  {labelKey: string; icon: IconDefinition; color: ColorName}
>;
