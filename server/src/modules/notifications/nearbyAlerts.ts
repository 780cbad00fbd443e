export * from '../availability/nearbyAlerts';
