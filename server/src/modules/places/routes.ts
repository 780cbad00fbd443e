export function registerPlaceRoutes(): void {}
