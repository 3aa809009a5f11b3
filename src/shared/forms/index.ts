export * from './discard-guard';
export * from './edited-record';
export * from './fields';
export * from './joi-form';
export * from './schemas';
