export * from './admit';
export * from './control';
export * from './geometry';
export * from './highlight';
export * from './hostView';
export * from './keysInView';
export * from './recognise';
