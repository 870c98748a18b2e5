export * from './clock';
export * from './parseTypedTime';
