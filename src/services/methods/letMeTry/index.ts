export * from './attempt';
export * from './slips';
export * from './stepTurn';
