export * from './choiceField';
export * from './dateFields';
export * from './durationFields';
export * from './fieldSpec';
export * from './measureFields';
export * from './numberFields';
export * from './timeFields';
