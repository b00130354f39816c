export * from './factories';
export * from './httpClient';
export * from './requests';
export * from './storedData';
export * from './testServer';
