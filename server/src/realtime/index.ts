export function registerRealtime(): void {}
