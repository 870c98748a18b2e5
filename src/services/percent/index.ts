export { findChange, findPart, findPercent, findWhole } from './parts';
export { changePrice } from './prices';
export { faultInRate } from './share';
