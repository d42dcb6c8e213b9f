export * from './focusReturn';
export * from './geometry';
export * from './pageRect';
export * from './pressTracker';
export * from './tapGuard';
export * from './touchRelay';
