import type {Delivery, DeliveryContext} from './delivery';

export function createAvailabilityDelivery(_context: DeliveryContext): Delivery {
  return {onServerEvent: {}};
}
