export { findCheaper } from './cheaper';
export { countChange } from './enough';
export { workOutPay } from './pay';
export { scaleRecipe } from './recipe';
export { splitBill } from './split';
