export * from './geometry';
export * from './lastPress';
export * from './pageRect';
export * from './pressTracker';
export * from './touchRelay';
