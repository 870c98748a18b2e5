export { findChange, findPart, findPercent, findWhole } from './parts';
export { changePrice } from './prices';
export { PERCENT_RULES, TAX_RULES } from './share';
