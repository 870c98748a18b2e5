export * from './chosenMethod';
export * from './moveText';
export * from './digitByDigit';
export { balancePicture } from './fractions';
export * from './meaning';
export type { Method, Move, Turn } from '@/types/moves';
export * from './chooseMethods';
export * from './numberForms';
export * from './sizeCheck';
