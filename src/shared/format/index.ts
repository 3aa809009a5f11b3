export * from './formatter';
export * from './formatter-context';
export * from './text';
