export { findChange, findPart, findPercent, findWhole } from '@/services/questions/percent/parts';
export { changePrice } from '@/services/questions/percent/prices';
export { faultInRate } from '@/services/questions/percent/share';
