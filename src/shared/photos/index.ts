export * from './PhotoBadge';
export * from './PhotoImage';
export * from './PhotoPlaceholder';
export * from './PhotoThumbnail';
export * from './use-delete-photos';
export * from './use-display-source';
export * from './use-library-import';
