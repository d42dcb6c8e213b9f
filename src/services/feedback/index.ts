export * from './haptics';
export * from './keyClick';
export * from './screenReader';
