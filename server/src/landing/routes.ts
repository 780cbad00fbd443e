export function registerLandingRoutes(): void {}
