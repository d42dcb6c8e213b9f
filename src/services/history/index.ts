export * from './entries';
export * from './entryLines';
export * from './entryText';
