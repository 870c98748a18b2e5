export * from './calendar';
export * from './jumps';
