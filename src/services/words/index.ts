export { type LinkName, type Spoken, sumInWords } from './sentence';
export { piecesName, printedNumber, SPELLERS, spellNumber, unhyphenated } from './spelling';
