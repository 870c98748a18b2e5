export { explain, explainTo } from './explain';
export * from './showing';
