export * from './displaySize';
export * from './keypadLayout';
export * from './textFit';
export * from './textWidth';
