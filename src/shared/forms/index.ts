export * from './discard-guard';
export * from './fields';
export * from './joi-form';
export * from './schemas';
