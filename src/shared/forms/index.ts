export * from './discard-guard';
export * from './edited-record';
export * from './EditedRecordView';
export * from './fields';
export * from './focus';
export * from './FormSkeleton';
export * from './joi-form';
export * from './schemas';
