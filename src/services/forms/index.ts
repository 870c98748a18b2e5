export * from './choiceField';
export * from './dateFields';
export * from './durationFields';
export * from './fieldSpec';
export * from './measureFields';
export * from './numberFields';
export * from './timeFields';

// By name, so that they load only when they are used.
export { groupField, type GroupFieldSpec } from './groupField';
export {
  hasOneBox,
  listField,
  type ListFieldSpec,
  onlyChangedRow,
  rowName,
  type Rows,
  runningTotalsFor,
  TOO_MANY_ROWS,
  type TotalAt,
  usedRows,
} from './listField';
export { nameField, type NameFieldSpec } from './nameField';
export { CLOSED, optionalField, type OptionalFieldSpec } from './optionalField';
export { mayHaveLostLines, pastedRows, withLinesRestored } from './pastedRows';
export { type FormatChange, inNewFormat, isSameInput, writesAlike } from './inNewFormat';
