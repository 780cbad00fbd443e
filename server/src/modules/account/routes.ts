export function registerAccountRoutes(): void {}
