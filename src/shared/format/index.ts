export * from '@/domain/text';
export * from './formatter';
export * from './formatter-context';
export * from './text';
