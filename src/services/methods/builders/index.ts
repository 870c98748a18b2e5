export * from './amounts';
export * from './facts';
export * from './moment';
export * from './numberLine';
export * from './plan';
export * from './say';
export * from './written';
export * from './writtenLike';
