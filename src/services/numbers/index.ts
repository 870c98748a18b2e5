export * from './limits';
export * from './plain';
export * from './ratio';
export * from './reading';
export * from './showing';
