export * from './sentence';
export * from './spelling';
