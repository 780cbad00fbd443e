export * from './runJob';
export * from './TestClient';
export * from './testDatabase';
export * from './testPlan';
export * from './testServer';
export * from './testUser';
export * from './utils';
export * from './tcpProxy';
