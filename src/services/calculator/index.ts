export * from './announcement';
export * from './calcState';
export * from './calculation';
export * from './expressionLine';
export * from './keyRules';
