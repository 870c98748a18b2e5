export * from './digitByDigit';
export * from './meaning';
export type { Method, Move, Turn } from '@/types/moves';
export * from './chooseMethods';
export * from './numberForms';
export * from './sizeCheck';
