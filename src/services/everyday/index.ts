export { findCheaper } from '@/services/questions/everyday/cheaper';
export { countChange } from '@/services/questions/everyday/enough';
export { workOutPay } from '@/services/questions/everyday/pay';
export { scaleRecipe } from '@/services/questions/everyday/recipe';
export { splitBill } from '@/services/questions/everyday/split';
