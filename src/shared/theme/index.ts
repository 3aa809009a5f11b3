export * from './colours';
export * from './large-text';
export * from './navigation-theme';
export * from './themed-styles';
export * from './ThemeProvider';
export * from './tokens';
