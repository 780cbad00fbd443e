export function registerModerationRoutes(): void {}
