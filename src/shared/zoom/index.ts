export * from './MeasuredFrame';
export * from './OverlayButton';
export * from './use-zoom';
export * from './ZoomedPhoto';
