export * from './faces';
export * from './LookProvider';
export * from './palettes';
export * from './scales';
