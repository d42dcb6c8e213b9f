export * from './groupedTyping';
export * from './hardwareKeys';
