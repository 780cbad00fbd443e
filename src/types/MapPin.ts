import type {PlanPin} from '@nowish/contract';

export type MapPin = Pick<PlanPin, 'id' | 'lat' | 'lng' | 'category'>;
