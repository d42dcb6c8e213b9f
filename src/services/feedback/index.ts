export * from './haptics';
export * from './keyClick';
export { connectScreenReader, moveFocusTo } from './screenReader';
export * from './speech';
export { loadVoice } from './voice';
